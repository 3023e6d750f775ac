import type { Command } from "commander";
import { eq, or } from "drizzle-orm";
import { users } from "../db/schema/accounts";
import { OperatorError } from "../errors";
import type { Services } from "../services";
import { issueResetCode } from "../services/accounts/passwords";
import type { CliContext } from "./context";

const WHO = ["<who>", "an e-mail address or handle"] as const;

async function findUser({ db }: Services, who: string): Promise<typeof users.$inferSelect> {
  const typed = who.trim().toLowerCase();
  const [user] = await db
    .select()
    .from(users)
    .where(or(eq(users.email, typed), eq(users.handle, typed.replace(/^@/, ""))));
  if (!user) throw new OperatorError(`Nobody has the e-mail or handle "${who}".`);
  return user;
}

export function addAccountCommands(program: Command, context: CliContext): void {
  const setEditor = (isEditor: boolean) => async (who: string) => {
    const services = await context.services();
    const user = await findUser(services, who);
    await services.db.update(users).set({ isEditor }).where(eq(users.id, user.id));
    context.stdout.write(`@${user.handle} is ${isEditor ? "now" : "no longer"} an editor.\n`);
  };
  const editor = program.command("editor").description("Choose who can edit the catalog");
  editor
    .command("grant")
    .argument(...WHO)
    .action(setEditor(true));
  editor
    .command("revoke")
    .argument(...WHO)
    .action(setEditor(false));

  program
    .command("reset-code")
    .description("Issue a one-time code that resets a forgotten password")
    .argument(...WHO)
    .action(async (who: string) => {
      const services = await context.services();
      const user = await findUser(services, who);
      const code = await issueResetCode(services, user.id);
      context.stdout.write(`Code for ${user.email}, good once within 24 hours: ${code}\n`);
    });
}
