import type { Command } from "commander";
import type { CliContext } from "./context";

const WHO = ["<who>", "an e-mail address or handle"] as const;

const administration = () => import("../services/accounts/administration");

export function addAccountCommands(program: Command, context: CliContext): void {
  const makeEditor = (isEditor: boolean) => async (who: string) => {
    const { setEditor } = await administration();
    const handle = await setEditor(await context.services(), who, isEditor);
    context.stdout.write(`@${handle} is ${isEditor ? "now" : "no longer"} an editor.\n`);
  };
  const editor = program.command("editor").description("Choose who can edit the catalog");
  editor
    .command("grant")
    .argument(...WHO)
    .action(makeEditor(true));
  editor
    .command("revoke")
    .argument(...WHO)
    .action(makeEditor(false));

  program
    .command("reset-code")
    .description("Issue a one-time code that resets a forgotten password")
    .argument(...WHO)
    .action(async (who: string) => {
      const { resetCodeFor } = await administration();
      const { email, code } = await resetCodeFor(await context.services(), who);
      context.stdout.write(`Code for ${email}, good once within 24 hours: ${code}\n`);
    });
}
