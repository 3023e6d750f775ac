import { createHash } from "node:crypto";
import type { Database } from "../../apps/backend/src/db/database";

// These describe a request or a cache, not what is stored.
const PASSING_FIELDS = ["nextCursor", "picksVersion", "profileUrl"];

/** What a GET answers: its JSON, or a photo's hash. */
export async function answerTo(url: string, accessToken: string): Promise<unknown> {
  const response = await fetch(url, { headers: { authorization: `Bearer ${accessToken}` } });
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${bytes}`);
  if (!response.headers.get("content-type")?.includes("json")) {
    return { sha256: createHash("sha256").update(bytes).digest("hex") };
  }
  return JSON.parse(String(bytes), (key, value) =>
    PASSING_FIELDS.includes(key) ? undefined : value,
  );
}

/** PostgreSQL opens a data folder only if all of these match its own. */
export async function folderFormatOf(database: Database): Promise<unknown> {
  const [format] = await database.query(
    `select current_setting('server_version_num')::int / 10000 as major, pg_control_version,
       catalog_version_no, max_data_alignment, database_block_size, blocks_per_segment,
       wal_block_size, max_identifier_length, max_toast_chunk_size, float8_pass_by_value
     from pg_control_system(), pg_control_init()`,
  );
  return format;
}
