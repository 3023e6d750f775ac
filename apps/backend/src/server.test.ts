import { execFile } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { register } from "@festival/shared/contract/accounts";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { spawnServer } from "../../../scripts/lib/server-process";
import { runThroughServer } from "./cli/through-server";
import { readConfig } from "./config";
import { openEmbedded } from "./db/embedded";
import { testClient } from "./testing/client";

const MAIN_FILE = fileURLToPath(new URL("main.ts", import.meta.url));

describe.skipIf(process.env.TEST_DATABASE_URL)("the embedded database on disk", () => {
  const dataDir = fs.mkdtempSync(join(tmpdir(), "festival-test-"));
  const folder = join(dataDir, "database");
  const env = { DATA_DIR: dataDir, DATABASE_URL: "", LOG_LEVEL: "error" };
  afterAll(() => fs.rmSync(dataDir, { recursive: true, force: true }));

  const cli = (...args: string[]) =>
    promisify(execFile)(process.execPath, ["--import", "tsx", MAIN_FILE, ...args], {
      env: { ...process.env, ...env },
    });

  it("syncs a commit to disk before it answers", async () => {
    const database = await openEmbedded({ folder });
    onTestFinished(() => database.close());
    const fsync = vi.spyOn(fs, "fsyncSync");
    onTestFinished(() => fsync.mockRestore());

    await database.query("begin");
    await database.query("insert into series (name) values ('Fernside')");
    fsync.mockClear();
    await database.query("commit");
    expect(fsync).toHaveBeenCalled();
  });

  it("belongs to one server, which runs CLI commands and frees it on SIGTERM", async () => {
    const server = await spawnServer(env);
    onTestFinished(async () => void (await server.stop("SIGKILL")));
    await expect(openEmbedded({ folder })).rejects.toThrow(`another process (${server.pid})`);

    const body = { handle: "oda", displayName: "Oda", email: "oda@example.com" };
    await testClient(server.url).call(register, { body: { ...body, password: "correct horse" } });
    const [granted, refused] = await Promise.all([
      cli("editor", "grant", "@Oda"),
      cli("editor", "grant", "nobody").catch((error) => error),
    ]);
    expect(granted.stdout).toBe("@oda is now an editor.\n");
    expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining("Nobody has") });

    const copy = join(dataDir, "copy");
    fs.cpSync(join(dataDir, "cli-key.json"), join(copy, "cli-key.json"));
    const config = readConfig({ DATA_DIR: copy });
    const { stdout, stderr } = process;
    expect(
      await runThroughServer(["--help"], { config, cwd: copy, stdout, stderr }),
    ).toBeUndefined();

    const backup = join(dataDir, "backup.tar.gz");
    expect((await cli("backup", backup)).stdout).toContain(`Wrote ${backup}`);
    await expect(cli("restore", backup, "--replace")).rejects.toThrow("Stop it first");

    expect(await server.stop("SIGTERM")).toBe(0);
    expect(fs.readdirSync(dataDir).filter((name) => /lock|holder|key/.test(name))).toEqual([]);
    const database = await openEmbedded({ folder });
    onTestFinished(() => database.close());
    expect(await database.query("select is_editor from users")).toEqual([{ is_editor: true }]);
  });
});
