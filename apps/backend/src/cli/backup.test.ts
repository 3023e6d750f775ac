import { randomBytes } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PassThrough } from "node:stream";
import { gunzipSync, gzipSync } from "node:zlib";
import { getMe, login, refresh } from "@festival/shared/contract/accounts";
import { getMyPlans } from "@festival/shared/contract/plans";
import { deletePost, getPhoto, getPost, type Post } from "@festival/shared/contract/posts";
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { readConfig } from "../config";
import { openEmbedded } from "../db/embedded";
import { lockFolder } from "../db/folder-lock";
import { checkBackupFile, writeBackupFile } from "../services/backup/backup-file";
import { addSampleWorld } from "../services/world/sample-world";
import { startTestBackend, type TestUser } from "../testing/backend";
import { testClient } from "../testing/client";
import { fingerprintOf } from "../testing/fingerprint";
import { addFestival } from "../testing/fixtures";
import { actionsOn, photoParams, uploadPicture } from "../testing/social";
import { backendForSuite } from "../testing/suite";
import { runCommand } from "./program";

describe.skipIf(process.env.TEST_DATABASE_URL)("backup and restore", () => {
  const backend = backendForSuite({ now: "2027-06-01T12:00:00Z" });
  const cwd = fs.mkdtempSync(join(tmpdir(), "festival-test-"));
  const inCwd = (...names) => join(cwd, ...names);
  afterAll(() => fs.rmSync(cwd, { recursive: true }));

  async function run(args, context) {
    const output = new PassThrough({ encoding: "utf8" });
    const exitCode = await runCommand(args, { cwd, stdout: output, stderr: output, ...context });
    return { exitCode, output: output.read() };
  }
  const inServer = (...args) =>
    run(args, {
      config: backend.services.config,
      services: async () => backend.services,
      isInServer: true,
    });
  const withEnv = (env, ...args) => run(args, { config: readConfig(env) });
  const refusal = (text) => ({ exitCode: 1, output: expect.stringContaining(text) });

  const OLD_PHOTO = "00000000-0000-8000-8000-000000000000-full.jpg";
  function folderWithData(name) {
    const files = ["database/PG_VERSION", "secret", `media/${OLD_PHOTO}`, "media/notes.txt"];
    for (const file of files) {
      fs.mkdirSync(inCwd(name, file, ".."), { recursive: true });
      fs.writeFileSync(inCwd(name, file), "old");
    }
    const listing = () => fs.readdirSync(inCwd(name), { recursive: true }).sort();
    const before = listing();
    const expectUntouched = () => {
      expect(listing()).toEqual(before);
      for (const file of files) expect(fs.readFileSync(inCwd(name, file), "utf8")).toBe("old");
    };
    return { env: { DATA_DIR: inCwd(name) }, expectUntouched };
  }

  let ana: TestUser;
  let post: Post;
  let festival: Awaited<ReturnType<typeof addFestival>>;
  beforeAll(async () => {
    ana = await backend.signUp("ana");
    const times = { startsAt: "2027-07-02T18:00:00Z", endsAt: "2027-07-02T19:00:00Z" };
    festival = await addFestival(backend, { sets: [{ artist: "Øyvind & the Ünits", ...times }] });
    const actions = actionsOn(backend);
    await actions.pick(ana, festival.sets[0], { note: 'Left of the "desk" \\ \n🎪' });
    post = await actions.post(ana, "Gates", { photoUrls: [await uploadPicture(ana)] });
    expect(await inServer("backup", "good.tar.gz")).toMatchObject({ exitCode: 0 });
  });

  it("brings back sign-ins, picks, posts and photos, in place of the data that was there", async () => {
    expect(fs.statSync(inCwd("good.tar.gz")).mode & 0o077).toBe(0);
    const { env } = folderWithData("replaced");
    expect(await withEnv(env, "restore", "good.tar.gz", "--replace")).toMatchObject({
      exitCode: 0,
    });
    expect(fs.readdirSync(env.DATA_DIR).sort()).toEqual(["database", "media", "secret"]);
    const media = fs.readdirSync(inCwd("replaced/media"));
    expect([media.includes(OLD_PHOTO), media.includes("notes.txt")]).toEqual([false, true]);

    const restored = await startTestBackend({
      now: backend.clock.now(),
      env: { ...env, SIGNING_SECRET: "" },
      database: await openEmbedded({ folder: inCwd("replaced/database") }),
    });
    onTestFinished(() => restored.close());
    // Her old token works only if her session and the secret both came back.
    const anaThere = testClient(restored.url, ana.accessToken);
    for (const [endpoint, input] of [
      [getMe],
      [getMyPlans],
      [getPost, { params: { id: post.id } }],
      [getPhoto, photoParams(post.photoUrls[0])],
    ]) {
      expect(await anaThere.call(endpoint, input)).toEqual(await ana.call(endpoint, input));
    }
    await restored.nobody.call(refresh, { body: { refreshToken: ana.refreshToken } });
    await restored.nobody.call(login, { body: { email: ana.email, password: ana.password } });
    expect(Number((await addFestival(restored)).id)).toBeGreaterThan(Number(festival.id));
  });

  it("lists the photos as they stood when the rows were read", async () => {
    const actions = actionsOn(backend);
    const leaving = await actions.post(ana, "Oops", { photoUrls: [await uploadPicture(ana)] });
    const { db } = backend.services;
    let arriving = "";
    vi.spyOn(db, "transaction").mockImplementationOnce(async (task) => {
      await ana.call(deletePost, { params: { id: leaving.id } });
      arriving = await uploadPicture(ana);
      return db.transaction(task);
    });
    await inServer("backup", "busy.tar.gz");
    const { media } = await checkBackupFile(inCwd("busy.tar.gz"));
    expect(new Set(media.map((name) => `/media/${name.slice(0, 36)}`))).toEqual(
      new Set([post.photoUrls[0], arriving]),
    );
  });

  it("keeps an earlier file unless told otherwise, and when a backup fails", async () => {
    fs.writeFileSync(inCwd("earlier"), "earlier");
    expect(await inServer("backup", "earlier")).toEqual(refusal("--replace"));
    const unreadable = Object.assign(new Error("EIO: i/o error, read"), { syscall: "read" });
    vi.spyOn(backend.services.media, "read").mockRejectedValueOnce(unreadable);
    expect(await inServer("backup", "earlier", "--replace")).toEqual(refusal("EIO"));
    expect(await inServer("backup", "no/such/folder")).toEqual(refusal("No backup was written"));
    expect(fs.readFileSync(inCwd("earlier"), "utf8")).toBe("earlier");
    expect(fs.readdirSync(cwd).filter((name) => name.includes("partial"))).toEqual([]);
  });

  it("fails cleanly when the disk fills in the middle of an entry", async () => {
    const contents = await checkBackupFile(inCwd("good.tar.gz"));
    const write = vi.spyOn(fs.WriteStream.prototype, "_write");
    write.mockImplementation((_chunk, _encoding, done) =>
      setTimeout(done, 50, new Error("ENOSPC")),
    );
    onTestFinished(() => write.mockRestore());
    const writing = writeBackupFile(inCwd("full"), contents, async (file) => {
      for (;;) await file.media(OLD_PHOTO, randomBytes(1e6));
    });
    await expect(writing).rejects.toThrow("ENOSPC");
    expect(fs.readdirSync(cwd).filter((name) => name.startsWith("full"))).toEqual([]);
  });

  it("makes no backup of a folder that has no database", async () => {
    expect(await withEnv({ DATA_DIR: inCwd("typo") }, "backup", "x")).toEqual(
      refusal("no database"),
    );
    expect(fs.existsSync(inCwd("typo"))).toBe(false);
  });

  it("refuses a file that is not a whole backup of this release or an earlier one", async () => {
    const { env, expectUntouched } = folderWithData("kept");
    const good = fs.readFileSync(inCwd("good.tar.gz"));
    const flipped = (at) => Buffer.from(good).fill(good[at] ^ 1, at, at + 1);
    const edited = (from, to) =>
      gzipSync(Buffer.from(gunzipSync(good).toString("latin1").replace(from, to), "latin1"));
    for (const [bytes, message] of [
      [good.subarray(0, good.length / 2), "cut short"],
      [good.subarray(0, -1), "cut short"],
      [flipped(good.length >> 1), "damaged"],
      [flipped(good.length - 6), "damaged"],
      ["", "cut short"],
      ["name,city\nFernside,Utrecht\n", "not a Music Festival Schedule backup"],
      [edited("festival-schedule", "something-else-of"), "not a Music Festival Schedule backup"],
      [edited('"version":1', '"version":2'), "newer release"],
      [edited('"migration":1', '"migration":9'), "newer release"],
    ]) {
      fs.writeFileSync(inCwd("bad"), bytes);
      expect(await withEnv(env, "restore", "bad", "--replace")).toEqual(refusal(message));
    }
    const contents = await checkBackupFile(inCwd("good.tar.gz"));
    await writeBackupFile(inCwd("bad"), contents, async (file) => {
      await file.media("../secret", Buffer.from("new"));
      return contents;
    });
    expect(await withEnv(env, "restore", "bad", "--replace")).toEqual(refusal("damaged"));
    for (const media of [["../../secret"], [OLD_PHOTO]]) {
      await writeBackupFile(inCwd("bad"), contents, async () => ({ sequences: {}, media }));
      expect(await withEnv(env, "restore", "bad", "--replace")).toEqual(refusal("damaged"));
    }
    expect(await withEnv(env, "restore", "missing")).toEqual(refusal("There is no file"));
    expectUntouched();
  });

  it("refuses existing data, another secret, and a database that is in use", async () => {
    const { env, expectUntouched } = folderWithData("in-use");
    const restore = ["restore", "good.tar.gz", "--replace"];
    expect(await withEnv(env, "restore", "good.tar.gz")).toEqual(refusal("Add --replace"));
    expect(await withEnv({ ...env, SIGNING_SECRET: "x".repeat(32) }, ...restore)).toEqual(
      refusal("SIGNING_SECRET"),
    );
    expect(await inServer(...restore)).toEqual(refusal("Stop it first"));
    const unlock = await lockFolder(inCwd("in-use/database"));
    expect(await withEnv(env, ...restore)).toEqual(refusal("open in another process"));
    await unlock();
    expectUntouched();
  });

  it("puts the old data back when the last step fails", async () => {
    const { env, expectUntouched } = folderWithData("rolled-back");
    const { renameSync } = fs;
    const rename = vi.spyOn(fs, "renameSync").mockImplementation((from, to) => {
      if (from !== inCwd("rolled-back/restoring-data/database")) return renameSync(from, to);
      throw Object.assign(new Error("ENOSPC: no space left on device"), { syscall: "rename" });
    });
    onTestFinished(() => rename.mockRestore());
    expect(await withEnv(env, "restore", "good.tar.gz", "--replace")).toEqual(refusal("ENOSPC"));
    expectUntouched();
  });

  it("brings back every row of the sample world, and goes on numbering where it left off", async () => {
    await addSampleWorld(backend.services, { festivals: 40, artists: 200, people: 20 });
    await inServer("backup", "world.tar.gz");
    await withEnv({ DATA_DIR: inCwd("world") }, "restore", "world.tar.gz");
    const restored = await openEmbedded({ folder: inCwd("world/database") });
    onTestFinished(() => restored.close());

    const nextIds = (database) =>
      database.query(`select sequencename, nextval(sequencename::text) from pg_sequences
        where schemaname = 'public' order by 1`);
    for (const read of [fingerprintOf, nextIds]) {
      expect(await read(restored)).toEqual(await read(backend.services.database));
    }
  });

  it.each(["backup", "restore"])("%s points to pg_dump when DATABASE_URL is set", async (name) => {
    const env = { DATABASE_URL: "postgres://127.0.0.1:1/none" };
    expect(await withEnv(env, name, "good.tar.gz")).toEqual(refusal("pg_dump"));
  });
});
