import type { SearchKind } from "@festival/shared/contract/search";
import { type SQL, sql } from "drizzle-orm";

// A standing packs the impersonal half of the ranking into one number that an index can sort by.
// From the top bit: sample, past, unpopularity (12 bits), name length (7), distance in years (7).
const SAMPLE_BIT = 27;
const PAST_BIT = 26;
const POPULARITY_BIT = 14;
const LENGTH_BIT = 7;
const MOST_POPULAR = 2 ** 12 - 1;

function standingOf({ name = "name", points = "0", isPast = sql`false`, years = sql`0` }): SQL {
  const raw = (value: string | number) => sql.raw(String(value));
  // A logarithm, so that the thousandth follower does not rewrite the index.
  const popularity = `round(20 * ln(1 + greatest(${points}, 0)::float8))::int`;
  return sql`((is_sample::int << ${raw(SAMPLE_BIT)})
    + ((${isPast})::int << ${raw(PAST_BIT)})
    + (${raw(`${MOST_POPULAR} - ${popularity}`)} << ${raw(POPULARITY_BIT)})
    + (least(length(${raw(name)}), 127) << ${raw(LENGTH_BIT)})
    + least(${years}, 127))`;
}

export const readStanding = (standing: number): { isSample: boolean; popularity: number } => ({
  isSample: standing >> SAMPLE_BIT === 1,
  popularity: MOST_POPULAR - ((standing >> POPULARITY_BIT) & MOST_POPULAR),
});

/** A standing's top 16 bits. */
export const COARSE_STANDING = `(standing >> ${SAMPLE_BIT + 1 - 16})`;

/** The standing of the row that the statement calls `source`. */
export function standingSql(kind: SearchKind, now: string): SQL {
  if (kind === "people") return standingOf({ name: "display_name" });
  if (kind === "artists") {
    return standingOf({
      points: `popularity + (select count(*) from bookings where artist_id = source.id)
        + (select count(*) from artist_follows where artist_id = source.id and following)`,
    });
  }
  return standingOf({
    points: `popularity
      + (select count(*) from attendance where festival_id = source.id and status is not null)`,
    isPast: sql`coalesce(ends_at <= ${now}::timestamptz, false)`,
    years: sql`abs(start_date - ${now}::timestamptz::date) / 365`,
  });
}
