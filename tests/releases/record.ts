// `npm run record-release` keeps what this version stores, for every later one to open.
import { deepStrictEqual } from "node:assert";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { backUp } from "../../apps/backend/src/services/backup/back-up";
import { startTestBackend } from "../../apps/backend/src/testing/backend";
import { version } from "../../package.json";
import { answerTo, folderFormatOf } from "./answers";
import { fill } from "./fill";

const folder = fileURLToPath(new URL(version, import.meta.url));
const backend = await startTestBackend();
const { database } = backend.services;
const readers = await fill(backend);
const nowMs = backend.clock.now();
backend.clock.now = () => nowMs;

const emptyTables = await database.query(
  `select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
     and pg_relation_size(oid) = 0 and relname <> 'rate_limits'`,
);
deepStrictEqual(emptyTables, [], `Add rows in fill.ts for ${JSON.stringify(emptyTables)}`);

const people = [];
for (const { user, paths } of readers) {
  const answers = {};
  for (const path of paths)
    answers[path] = await answerTo(backend.url + path, await user.accessToken());
  const { email, password, refreshToken } = user;
  people.push({ email, password, refreshToken, answers });
}

mkdirSync(folder, { recursive: true });
await backUp(backend.services, join(folder, "backup.tar.gz"));
const expected = { nowMs, folderFormat: await folderFormatOf(database), people };
writeFileSync(join(folder, "server.generated.json"), `${JSON.stringify(expected, null, 1)}\n`);
await backend.close();
console.log(`Wrote ${folder}`);
