import { join } from "node:path";
import { expect, it } from "vitest";
import { siteForTest } from "./support/site";

const stopsWith = (line: RegExp) => ({ code: 1, stdout: "", stderr: expect.stringMatching(line) });

// As while a database's container is stopped.
const NO_NAME_RESOLVES = `data:text/javascript,import dns from "node:dns";
  dns.lookup = (...args) => process.nextTick(args.at(-1), Object.assign(new Error(), { code: "ENOTFOUND" }))`;

it.for([
  ["DATA_DIR", "embedded"],
  ["MEDIA_DIR", "postgres"],
] as const)("does not start on a %s that cannot be used", async ([setting, kind]) => {
  const site = await siteForTest(kind, { isBlank: true });
  const settings = { [setting]: join(site.file("a-file", ""), "inside") };
  expect(await site.cli(["serve"], { settings })).toMatchObject(
    stopsWith(/^Cannot use .*inside.* \(ENOTDIR\).*\n$/),
  );
});

it.for([
  [{ pathname: "/mistyped" }, /^PostgreSQL refused: database "mistyped" does not exist.*\n$/],
  [{ username: "mistyped" }, /^PostgreSQL refused: role "mistyped" does not exist.*\n$/],
  [{ hostname: "localhost" }, /^The database is not available \(ENOTFOUND\).*\n$/],
] as const)("names what is wrong with a DATABASE_URL of %j", async ([change, line]) => {
  const site = await siteForTest("postgres");
  const { href } = Object.assign(new URL(process.env.TEST_DATABASE_URL), change);
  const nodeFlags = ["--import", NO_NAME_RESOLVES];
  expect(await site.cli(["serve"], { settings: { DATABASE_URL: href }, nodeFlags })).toMatchObject(
    stopsWith(line),
  );
});
