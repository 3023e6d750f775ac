import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { openEmbedded } from "../../../apps/backend/src/db/embedded";
import { openPostgres } from "../../../apps/backend/src/db/postgres";
import { testClient } from "../../../apps/backend/src/testing/client";
import { createPostgresDatabase, migratedDump } from "../../../apps/backend/src/testing/database";
import { register } from "../../../packages/shared/src/contract/accounts";
import { freePort } from "../../../scripts/lib/free-port";

export const DATABASES = ["embedded", "postgres"] as const;

interface Conditions {
  /** The system fails any write past this point in a file, as it does on a full disk. */
  fileSizeLimitBytes?: number;
  nodeFlags?: string[];
  settings?: Record<string, string>;
}

const MAIN_FILE = fileURLToPath(new URL("../../../apps/backend/src/main.ts", import.meta.url));
const ULIMIT_BLOCK_BYTES = 512;
// Unlike a full disk, the limit also sends a signal, on which the lock's library would exit.
const IGNORE_LIMIT_SIGNAL = 'data:text/javascript,process.on("SIGXFSZ",()=>{})';

/** Skips the seconds that a first start takes. */
async function makeEmbedded(folder: string): Promise<void> {
  const database = await openEmbedded({ folder, from: await migratedDump() });
  // The log goes on at the start of a file, and so stays under a file size limit for a while.
  await database.query("select pg_switch_wal()");
  await database.close();
}

/**
 * An installation: a data folder, a database and an address, which outlast the real server and CLI
 * processes that run on them.
 */
export async function newSite(
  kind: (typeof DATABASES)[number],
  { isBlank = false, postgresUrl = process.env.TEST_DATABASE_URL } = {},
) {
  const dataDir = mkdtempSync(join(tmpdir(), "festival-site-"));
  const folder = join(dataDir, "database");
  const databaseUrl = kind === "postgres" ? await createPostgresDatabase(postgresUrl) : "";
  if (kind === "embedded" && !isBlank) await makeEmbedded(folder);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    ...{ HOST: "127.0.0.1", PORT: String(port), RATE_LIMITS: "off", LOG_LEVEL: "error" },
    ...{ DATA_DIR: dataDir, MEDIA_DIR: "", DATABASE_URL: databaseUrl },
    SIGNING_SECRET: databaseUrl && "a secret that only the tests use.",
  };
  const children: ChildProcess[] = [];
  const nobody = testClient(url);
  let people = 0;

  function launch(
    args: string[],
    { fileSizeLimitBytes, nodeFlags = [], settings }: Conditions = {},
  ) {
    const blocks = fileSizeLimitBytes ? fileSizeLimitBytes / ULIMIT_BLOCK_BYTES : "unlimited";
    const flags = ["--import", "tsx", "--import", IGNORE_LIMIT_SIGNAL, ...nodeFlags];
    const command = [process.execPath, ...flags, MAIN_FILE, ...args];
    const child = spawn("sh", ["-c", `ulimit -f ${blocks} && exec "$@"`, "sh", ...command], {
      env: { ...env, ...settings },
    });
    children.push(child);
    const output = { stdout: "", stderr: "" };
    for (const stream of ["stdout", "stderr"] as const) {
      child[stream].on("data", (chunk) => {
        output[stream] += chunk;
      });
    }
    const ended = once(child, "close").then(([code]) => ({ code, ...output }));
    function kill(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      return ended;
    }
    return { child, output, ended, kill };
  }

  const site = {
    url,
    dataDir,
    mediaDir: join(dataDir, "media"),
    nobody,
    launch,
    cli: (args: string[], conditions?: Conditions) => launch(args, conditions).ended,
    async serve(conditions?: Conditions) {
      const running = launch(["serve"], conditions);
      await Promise.race([once(running.child.stdout, "data"), running.ended]);
      if (running.output.stdout.includes(url)) return running;
      throw new Error(`The server did not start: ${running.output.stderr.slice(-2000)}`);
    },
    async signUp() {
      const handle = `person_${++people}`;
      const email = `${handle}@example.com`;
      const body = { handle, displayName: handle, password: "correct horse", email };
      const { user, accessToken } = await nobody.call(register, { body });
      return { ...user, token: accessToken, ...testClient(url, async () => accessToken) };
    },
    async signUpEditor() {
      const editor = await site.signUp();
      const { code, stderr } = await site.cli(["editor", "grant", editor.handle]);
      if (code !== 0) throw new Error(stderr);
      return editor;
    },
    /** Gives the file's path. */
    file(name: string, content: string | Uint8Array) {
      writeFileSync(join(dataDir, name), content);
      return join(dataDir, name);
    },
    /** On the embedded database, only while no process has it open. */
    async query(text: string) {
      const database = await (databaseUrl
        ? openPostgres(databaseUrl, 2)
        : openEmbedded({ folder }));
      return [...(await database.query(text).finally(() => database.close()))];
    },
    /** The size of the tables, which grows while a transaction is still open. */
    async tableBytes() {
      if (databaseUrl) {
        const [{ bytes }] = await site.query("select pg_database_size(current_database()) bytes");
        return Number(bytes);
      }
      const files = readdirSync(join(folder, "base"), { recursive: true }) as string[];
      const sizeOf = (name: string) =>
        statSync(join(folder, "base", name), { throwIfNoEntry: false })?.size ?? 0;
      return files.reduce((sum, name) => sum + sizeOf(name), 0);
    },
    async remove() {
      const running = children.filter(
        ({ exitCode, signalCode }) => (exitCode ?? signalCode) === null,
      );
      await Promise.all(running.map((child) => child.kill("SIGKILL") && once(child, "exit")));
      rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  return site;
}

export type Site = Awaited<ReturnType<typeof newSite>>;

export async function siteForTest(...options: Parameters<typeof newSite>): Promise<Site> {
  const site = await newSite(...options);
  onTestFinished(site.remove);
  return site;
}
