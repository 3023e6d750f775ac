import { changePassword, getMe } from "@festival/shared/contract/accounts";
import { type Route, serve } from "../http/route";
import { replacePassword } from "../services/accounts/passwords";
import { readAccount } from "../services/accounts/profile";

export const meRoutes: Route[] = [
  serve(getMe, ({ viewer }, services) => readAccount(services, viewer.userId)),
  serve(changePassword, ({ viewer, body }, services) => replacePassword(services, viewer, body)),
];
