import type { Writable } from "node:stream";
import type { Config } from "../config";
import type { Services } from "../services";

/**
 * What a command may use. While a server holds the embedded database, commands run inside that
 * server, so they never touch `process` or `console`. To fail, throw a Refusal or OperatorError.
 */
export interface CliContext {
  config: Config;
  /** Opens the database on first use. */
  services(): Promise<Services>;
  isInServer?: boolean;
  /** The folder that relative paths start from. */
  cwd: string;
  stdout: Writable;
  stderr: Writable & { isTTY?: boolean; columns?: number };
}
