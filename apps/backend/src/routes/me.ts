import { changePassword, deleteMe, getMe, updateMe } from "@festival/shared/contract/accounts";
import { type Route, serve } from "../http/route";
import { deleteAccount } from "../services/accounts/delete-account";
import { confirmPassword, replacePassword } from "../services/accounts/passwords";
import { readAccount } from "../services/accounts/profile";
import { updateProfile } from "../services/accounts/update-profile";

export const meRoutes: Route[] = [
  serve(getMe, ({ viewer }, services) => readAccount(services, viewer.userId)),
  serve(updateMe, ({ viewer, body }, services) => updateProfile(services, viewer.userId, body)),
  serve(changePassword, ({ viewer, body }, services) => replacePassword(services, viewer, body)),
  serve(deleteMe, async ({ viewer, body }, services) => {
    await confirmPassword(services, viewer.userId, { password: body.password, field: "password" });
    await deleteAccount(services, viewer.userId);
  }),
];
