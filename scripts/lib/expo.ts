import { type ChildProcess, type StdioOptions, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";
import { ROOT_DIR } from "./root";

export const MOBILE_DIR = join(ROOT_DIR, "apps/mobile");

type Env = Record<string, string>;

/** Starts Expo's command line in the app's folder, with no call to Expo's services. */
export function spawnExpo(args: string[], env: Env, stdio: StdioOptions): ChildProcess {
  const cli = createRequire(join(MOBILE_DIR, "package.json")).resolve("expo/bin/cli");
  return spawn(process.execPath, [cli, ...args], {
    cwd: MOBILE_DIR,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    stdio,
  });
}

/** Shows its output only if it fails. */
export async function runExpo(args: string[], env: Env = {}): Promise<void> {
  const expo = spawnExpo(args, { CI: "1", ...env }, "pipe");
  let output = "";
  for (const stream of [expo.stdout, expo.stderr]) stream!.on("data", (text) => (output += text));
  const [exitCode] = await once(expo, "close");
  if (exitCode !== 0) throw new Error(`expo ${args[0]} failed:\n${output}`);
}
