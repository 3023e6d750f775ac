import type { Artist } from "@festival/shared/contract/catalog";
import type { Page } from "@festival/shared/contract/fields";
import { findGenre, withFamilyMembers } from "@festival/shared/genres";
import type { Services } from "../../services";

/** Keeps the work the same in a catalog of millions. */
const BEST_KNOWN_CONSIDERED = 3000;

const ARTISTS_SQL = `
  select id, name, mbid, genres, aliases, is_sample as "isSample" from (
    select * from artists where popularity > 0 and is_sample = $1
    order by popularity desc limit ${BEST_KNOWN_CONSIDERED}
  ) known
  where cardinality($2::text[]) = 0 or genres && $3::text[]
  order by (select count(*) from unnest(genres) genre where genre = any($2::text[])) desc,
    popularity desc, known.id
  limit $4`;

export async function readKnownArtists(
  { database }: Services,
  { genres = [], samples = false, limit }: { genres?: string[]; samples?: boolean; limit: number },
): Promise<Page<Artist>> {
  const wanted = genres.map((genre) => findGenre(genre) ?? genre);
  const values = [samples, wanted, withFamilyMembers(wanted), limit];
  return { items: await database.query<Artist>(ARTISTS_SQL, values), nextCursor: null };
}
