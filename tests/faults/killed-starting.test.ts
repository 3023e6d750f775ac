import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it } from "vitest";
import { getMe } from "../../packages/shared/src/contract/accounts";
import { siteForTest } from "./support/site";

it("starts after kill -9 while the embedded database was first being made", async () => {
  const site = await siteForTest("embedded", { isBlank: true });
  const first = site.launch(["serve"]);
  const hasVersionFile = () =>
    readdirSync(site.dataDir).some((name) => existsSync(join(site.dataDir, name, "PG_VERSION")));
  await expect.poll(hasVersionFile, { interval: 1 }).toBe(true);
  expect((await first.kill()).stdout).toBe("");

  await site.serve();
  await (await site.signUp()).call(getMe);
});

it("is not blocked by files that a killed server left empty or out of date", async () => {
  const site = await siteForTest("embedded");
  await (await site.serve()).kill();
  const secret = join(site.dataDir, "secret");
  for (const file of [secret, join(site.dataDir, "cli-key.json")]) writeFileSync(file, "");
  if (process.platform === "linux") {
    // Its process id now belongs to another program, as it often does in a restarted container.
    const file = join(site.dataDir, "database.holder.json");
    const holder = JSON.parse(readFileSync(file, "utf8"));
    writeFileSync(file, JSON.stringify({ ...holder, pid: process.pid }));
  }

  expect((await site.cli(["editor", "grant", "oda"])).stderr).toContain("Nobody has");
  expect(readFileSync(secret, "utf8")).toHaveLength(64);
});
