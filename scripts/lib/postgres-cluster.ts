import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { freePort } from "./free-port";

/** A throwaway PostgreSQL on loopback, for tests and benchmarks. */
export interface PostgresCluster {
  url: string;
  folder: string;
  /** "immediate" is a crash: the next start replays the log. */
  stop(mode?: "fast" | "immediate"): void;
  start(): void;
  remove(): void;
}

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** From POSTGRES_BIN, Debian's folder (which is not on PATH), or PATH. */
function program(name: string): string {
  if (process.env.POSTGRES_BIN) return join(process.env.POSTGRES_BIN, name);
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  return (
    versions.map((version) => join(DEBIAN_VERSIONS, version, "bin", name)).find(existsSync) ?? name
  );
}

// PostgreSQL refuses to run as root.
const NOBODY = 65_534;
const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

/** `template` is the folder of a stopped cluster to start from a copy of. */
export async function startPostgresCluster(
  settings: Record<string, string> = {},
  template?: string,
): Promise<PostgresCluster> {
  const folder = mkdtempSync(join(tmpdir(), "festival-postgres-"));
  if (template) cpSync(template, folder, { recursive: true });
  if (owner) execFileSync("chown", ["-R", `${owner.uid}:${owner.gid}`, folder]);
  const run = (name: string, ...args: string[]): void =>
    void execFileSync(program(name), ["-D", folder, ...args], {
      ...owner,
      cwd: folder,
      stdio: "pipe",
    });

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: folder,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    folder,
    start: () => run("pg_ctl", "-l", join(folder, "log"), "-o", options.join(" "), "start"),
    stop: (mode = "fast") => run("pg_ctl", "-m", mode, "stop"),
    remove() {
      process.off("exit", cluster.remove);
      if (existsSync(join(folder, "postmaster.pid"))) cluster.stop("immediate");
      rmSync(folder, { recursive: true, force: true });
    },
  };
  if (!template)
    run("initdb", "-U", "postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync");
  cluster.start();
  process.once("exit", cluster.remove);
  return cluster;
}
