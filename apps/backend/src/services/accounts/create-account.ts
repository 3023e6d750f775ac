import { violatedConstraint } from "../../db/errors";
import { users } from "../../db/schema/accounts";
import { Refusal } from "../../errors";
import { type Services, transact } from "../../services";
import { welcomeToContacts } from "../contacts/being-found";
import { indexNames } from "../search/name-index";
import { hashPassword } from "./passwords";

interface NewAccount {
  email: string;
  password: string;
  displayName: string;
  handle: string;
}

const TAKEN: Record<string, { field: string; message: string }> = {
  users_handle_unique: { field: "handle", message: "That handle is taken" },
  users_email_unique: { field: "email", message: "That e-mail already has an account" },
};

/** Returns the new user's id. */
export async function createAccount(
  services: Services,
  { password, ...profile }: NewAccount,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  try {
    return await transact(services, async (work) => {
      const [user] = await work.db
        .insert(users)
        .values({ ...profile, passwordHash, createdAt: work.now })
        .returning({ id: users.id });
      await indexNames(work, "people", [user!.id]);
      await welcomeToContacts(work, services.secret, { id: user!.id, email: profile.email });
      return user!.id;
    });
  } catch (error) {
    const taken = TAKEN[violatedConstraint(error) ?? ""];
    throw taken ? new Refusal("conflict", taken.message, { field: taken.field }) : error;
  }
}
