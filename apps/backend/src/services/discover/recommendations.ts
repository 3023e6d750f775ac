import type { Festival } from "@festival/shared/contract/catalog";
import type { Names, Recommendation } from "@festival/shared/contract/discover";
import { toIso } from "@festival/shared/time/zone";
import { sql } from "drizzle-orm";
import { textOf } from "../../db/hot-query";
import type { Services } from "../../services";
import { wentBy } from "../friends/history";
import { FESTIVAL_COLUMNS, festivalsListedIn, playingAmong } from "./festival-sql";
import { withFamilies } from "./index/catalog-index";
import { intersect, listOf } from "./index/rows";
import { rowsAt } from "./matching";
import { firstInOrder, monthOf } from "./ordering";
import { readScene } from "./scene";
import { matchScores } from "./scores";
import { FOLLOWED_ARTISTS, SEEN_ARTISTS, SEEN_SETS } from "./viewer-sql";

const MOST_RECOMMENDATIONS = 10;

const HAS_FOLLOWS_OR_HISTORY = `exists (${FOLLOWED_ARTISTS}) or exists (${SEEN_SETS}) or exists (
  select from attendance join festivals festival on festival.id = festival_id
  where user_id = $1 and ${textOf(wentBy(sql.raw("$2::timestamptz")))})`;

const REASONS_SQL = `
  with seen_artists as materialized (${SEEN_ARTISTS}),
    wanted as (select $3::bigint[] as ids where ${HAS_FOLLOWS_OR_HISTORY})
  select ${FESTIVAL_COLUMNS}, ${playingAmong(FOLLOWED_ARTISTS)} as "followedArtists",
    ${playingAmong("table seen_artists")} as "seenArtists"
  from ${festivalsListedIn("(table wanted)")}`;

type Reasons = Festival & { followedArtists: Names; seenArtists: Names };

/** Empty for someone with no follows and no history, whatever genres they chose. */
export async function recommendFestivals(
  services: Services,
  userId: string,
): Promise<Recommendation[]> {
  const scene = await readScene(services, userId, { followed: true, seen: true });
  const { index, nowMs } = scene;
  const scores = matchScores(scene);
  const candidates = listOf(intersect([rowsAt(scene, "upcoming"), index.goingAhead]));
  const order = { rankOf: (row: number) => -scores[row]!, firstMonth: monthOf(nowMs) };
  const scoreById = new Map(
    firstInOrder(index, candidates, order, MOST_RECOMMENDATIONS)
      .filter(({ rank }) => rank < 0)
      .map(({ id, rank }) => [String(id), -rank]),
  );
  const found = await services.database.query<Reasons>(REASONS_SQL, [
    userId,
    toIso(nowMs),
    [...scoreById.keys()],
  ]);
  return found.map(({ followedArtists, seenArtists, ...festival }) => ({
    festival,
    score: scoreById.get(festival.id)!,
    followedArtists,
    seenArtists,
    genres: withFamilies(festival.genres).filter((genre) => scene.genres.includes(genre)),
  }));
}
