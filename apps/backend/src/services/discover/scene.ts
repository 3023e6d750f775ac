import { toIso } from "@festival/shared/time/zone";
import type { Services } from "../../services";
import { REVISION_SQL } from "../catalog/revision";
import type { CatalogIndex } from "./index/catalog-index";
import { heldIndex, indexAt } from "./index/current-index";
import { FOLLOWED_ARTISTS, FRIENDS_GOING, SEEN_ARTISTS } from "./viewer-sql";

const festivalsBooking = (artists: string): string =>
  `select festival_id from bookings where artist_id = any(array(${artists}))`;

const TIE_SQL = {
  friends: FRIENDS_GOING,
  followed: festivalsBooking(FOLLOWED_ARTISTS),
  seen: festivalsBooking(SEEN_ARTISTS),
};
type Tie = keyof typeof TIE_SQL;
const TIES = Object.keys(TIE_SQL) as Tie[];

/** The catalog as one person sees it at one moment. */
export interface Scene {
  index: CatalogIndex;
  nowMs: number;
  genres: string[];
  /** A festival's row, once for each friend going, artist followed, or artist seen. */
  ties: Record<Tie, number[]>;
}

/** The catalog as this server last saw it, for someone with no ties. It may be out of date. */
export function guessScene(services: Services, nowMs: number): Scene | undefined {
  const index = heldIndex(services);
  return index && { index, nowMs, genres: [], ties: { friends: [], followed: [], seen: [] } };
}

/** Reads the catalog's revision along with the viewer's ties, so a stale index never answers. */
export async function readScene(
  services: Services,
  userId: string,
  needs: Partial<Record<Tie, boolean>>,
  nowMs = services.clock.now(),
): Promise<Scene> {
  const columns = TIES.filter((tie) => needs[tie]).map(
    (tie) => `, (select json_agg(festival_id) from (${TIE_SQL[tie]}) tie) as ${tie}`,
  );
  const [viewer] = await services.database.query<
    { revision: number; genres: string[] | null } & Partial<Record<Tie, number[] | null>>
  >(
    `select ${REVISION_SQL} as revision, (select genres from users where id = $1) as genres
      ${columns.join("")}`,
    needs.seen ? [userId, toIso(nowMs)] : [userId],
  );
  const index = await indexAt(services, viewer!.revision);
  const rowsOf = (tie: Tie): number[] =>
    (viewer![tie] ?? []).map((id) => index.rowById.get(id)).filter((row) => row !== undefined);
  return {
    index,
    nowMs,
    genres: viewer!.genres ?? [],
    ties: { friends: rowsOf("friends"), followed: rowsOf("followed"), seen: rowsOf("seen") },
  };
}
