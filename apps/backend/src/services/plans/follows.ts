import type { Follow } from "@festival/shared/contract/plans";
import { toIso } from "@festival/shared/time/zone";
import { sql } from "drizzle-orm";
import { hotQuery } from "../../db/hot-query";
import { notFound } from "../../errors";
import type { Services } from "../../services";
import { FOLLOW_JSON } from "./record-json";
import { settleStamp } from "./stamps";

// As for schedule items: one statement reads, and one stores if the row is still as it was read.

const KEY = { userId: "uuid", artistId: "bigint" };

const readHeld = hotQuery(
  KEY,
  ({ userId, artistId }) => sql`
    select mine.* from artists left join lateral (
      select ${FOLLOW_JSON} as held, to_json(capped_stamps) as "cappedStamps"
      from artist_follows where user_id = ${userId} and artist_id = artists.id) mine on true
    where artists.id = ${artistId}`,
);

const storeUnlessChanged = hotQuery(
  {
    ...{ ...KEY, following: "boolean", updatedAt: "timestamptz", cappedStamps: "text[]" },
    ...{ now: "timestamptz", heldAt: "timestamptz", wasFollowing: "boolean" },
  },
  ({ userId, artistId, following, updatedAt, cappedStamps, now, heldAt, wasFollowing }) => sql`
    insert into artist_follows as held
      (user_id, artist_id, following, created_at, updated_at, capped_stamps)
    values (${userId}, ${artistId}, ${following}, ${now}, ${updatedAt}, ${cappedStamps})
    on conflict (user_id, artist_id) do update
    set following = excluded.following, updated_at = excluded.updated_at,
      capped_stamps = excluded.capped_stamps,
      created_at = case when held.following then held.created_at else excluded.created_at end
    where date_trunc('milliseconds', held.updated_at) = ${heldAt} and held.following = ${wasFollowing}
    returning 1`,
);

export async function writeFollow(
  { database, clock }: Services,
  userId: string,
  { artistId, following, updatedAt }: Follow,
): Promise<Follow> {
  const key = { userId, artistId };
  for (;;) {
    const [found] = await readHeld<{ held: Follow | null; cappedStamps: string[] }>(database, key);
    if (!found) throw notFound("Artist");
    const { held, cappedStamps } = found;
    const stamps = settleStamp(
      { updatedAt, removed: !following },
      held ? { ...held, cappedStamps, removed: !held.following } : undefined,
      clock.now(),
    );
    if (!stamps) return held!;
    const seen = { heldAt: held?.updatedAt, wasFollowing: held?.following };
    const row = { ...key, ...stamps, ...seen, following, now: toIso(clock.now()) };
    if ((await storeUnlessChanged(database, row)).length > 0) {
      return { artistId, following, updatedAt: stamps.updatedAt };
    }
  }
}
