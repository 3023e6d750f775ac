import type { CardKind, CardOf } from "@festival/shared/contract/feed";
import { type SQL, sql } from "drizzle-orm";
import { FESTIVAL_BRIEF } from "../../catalog/festival-brief";
import { isToCome } from "../../friends/history";
import { personJson } from "../../friends/visibility";

/** The parameters of a feed query that a card's SQL may use. */
export interface Reading {
  viewer: SQL;
  now: SQL;
  /** The newest position when the reader opened the first page. */
  head: SQL;
}

/**
 * One kind of card. Its SQL sees the row `card` (position, actor_id, festival_id, post_id),
 * `sources` (the ids of the friends who are in the feed) and their `friend_count` in `bounds`.
 */
export interface CardType<Kind extends CardKind, Facts> {
  /** Whether the row makes a card for this reader at this moment. */
  isTrue(reading: Reading): SQL;
  /** JSON, read only for the cards on the page. */
  facts(reading: Reading): SQL;
  present(facts: Facts, nowMs: number): Omit<CardOf<Kind>, "kind" | "position" | "at">;
}

export const ACTOR = sql`card.actor_id`;

export const ACTOR_JSON = sql`(
  select ${personJson("actor", "a friend")} from users actor where actor.id = ${ACTOR})`;

/** `is true` keeps this one lookup in a hash table, where the planner might otherwise join. */
export const isSource = (user: SQL): SQL => sql`(${user} in (select id from sources)) is true`;

/** Evaluates `value` with the card's festival as the row `festival`. */
export const ofFestival = (value: SQL): SQL =>
  sql`(select ${value} from festivals festival where festival.id = card.festival_id)`;

export const FESTIVAL_JSON = ofFestival(FESTIVAL_BRIEF);

/** Plans stop being worth a card once their festival is over or called off. */
export const isStillOn = (now: SQL): SQL =>
  ofFestival(sql`${isToCome(now)} and not festival.cancelled`);
