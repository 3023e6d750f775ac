import type { CardOf } from "@festival/shared/contract/feed";
import { type SQL, sql } from "drizzle-orm";
import { historyOf, LATEST_FIRST } from "../../friends/history";
import { ACTOR, ACTOR_JSON, type CardType } from "./card-type";

const MOST_NAMED = 3;

const addedByHand = (now: SQL): SQL => sql`${historyOf(ACTOR, now)} entry where added_manually`;

export const historyCard: CardType<"history", Pick<CardOf<"history">, "person" | "festivals">> = {
  isTrue: ({ now }) => sql`exists (select from ${addedByHand(now)})`,
  facts: ({ now }) => sql`json_build_object('person', ${ACTOR_JSON}, 'festivals', array(
    select json_build_object('name', name, 'year', year) from ${addedByHand(now)}
    order by ${LATEST_FIRST}))`,
  present: ({ person, festivals }) => ({
    id: `history:${person.id}`,
    person,
    festivalCount: festivals.length,
    festivals: festivals.slice(0, MOST_NAMED),
  }),
};
