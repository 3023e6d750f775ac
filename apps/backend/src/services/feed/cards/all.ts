import type { CardKind } from "@festival/shared/contract/feed";
import { type SQL, sql } from "drizzle-orm";
import type { CardType } from "./card-type";
import { goingCard } from "./going";
import { historyCard } from "./history";
import { newsCard } from "./news";
import { postCard } from "./post";
import { recapCard } from "./recap";
import { scheduleCard } from "./schedule";

export const CARD_TYPES: { [Kind in CardKind]: CardType<Kind, never> } = {
  post: postCard,
  going: goingCard,
  schedule: scheduleCard,
  recap: recapCard,
  history: historyCard,
  news: newsCard,
};

/** Evaluates the SQL that belongs to the kind of the row named `card`, and no other. */
export function byKind(pick: (type: (typeof CARD_TYPES)[CardKind]) => SQL): SQL {
  const branches = Object.entries(CARD_TYPES).map(
    ([kind, type]) => sql` when ${sql.raw(`'${kind}'`)} then ${pick(type)}`,
  );
  return sql`case card.kind ${sql.join(branches)} end`;
}
