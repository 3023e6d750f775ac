import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { ROOT_DIR } from "./root";

const MAIN_FILE = `${ROOT_DIR}apps/backend/src/main.ts`;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves with the exit code once it has gone. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The address that a starting server prints, or undefined if its output ends first. */
export async function addressOf(output: Readable): Promise<string | undefined> {
  for await (const line of createInterface({ input: output })) {
    const url = /http:\/\/[\d.]+:\d+/.exec(line)?.[0];
    if (!url) continue;
    output.resume();
    return url;
  }
}

/** Starts a server on a free loopback port, for tests and benchmarks. */
export async function spawnServer(
  env: Record<string, string>,
  entryAndArgs = [MAIN_FILE, "serve"],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", ...entryAndArgs], {
    cwd: ROOT_DIR,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const kill = (): void => void child.kill("SIGKILL");
  process.once("exit", kill);
  const exited = once(child, "exit").finally(() => process.off("exit", kill));

  const url = await addressOf(child.stdout);
  if (!url) throw new Error(`The server exited with code ${(await exited)[0]} before it was ready`);
  return {
    url,
    pid: child.pid!,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
