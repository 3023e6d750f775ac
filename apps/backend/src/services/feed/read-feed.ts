import type { OutputOf } from "@festival/shared/contract/endpoint";
import {
  type CardKind,
  type FeedCard,
  type FeedFilter,
  type getFeed,
  MOST_NEW_CARDS,
} from "@festival/shared/contract/feed";
import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import { type SQL, sql } from "drizzle-orm";
import type { Db } from "../../db/database";
import { hotQuery } from "../../db/hot-query";
import type { Services } from "../../services";
import { numbersInCursor, type PageQuery, pageFrom } from "../paging";
import { cardQuery } from "./card-query";
import { byKind, CARD_TYPES } from "./cards/all";
import { FESTIVAL_JSON } from "./cards/card-type";

/** How many cards are looked through for festivals to filter by. */
const RECENT_CARDS = 200;

export const readPositionOf = (viewer: SQL): SQL =>
  sql`coalesce((select position from feed_reads where user_id = ${viewer}), 0)`;

interface CardRow {
  kind: CardKind;
  position: string;
  at: string;
  facts: never;
  head: string;
  readPosition: string;
}

const readCards = cardQuery<CardRow>(
  (reading, isWithinPage) => sql`card.kind, card.position, card.at,
    case when ${isWithinPage} then ${byKind((type) => type.facts(reading))} end as facts,
    ${reading.head} as head, ${readPositionOf(reading.viewer)} as "readPosition"`,
);

const readMarker = hotQuery(
  { viewer: "uuid" },
  ({ viewer }) => sql`select ${readPositionOf(viewer)} as "readPosition"`,
);

export async function readFeed(
  services: Services,
  viewer: string,
  { cursor, limit, ...filter }: PageQuery & FeedFilter,
): Promise<OutputOf<typeof getFeed>> {
  const [head, before] = cursor ? numbersInCursor(cursor, 2) : [];
  const nowMs = services.clock.now();
  const rows = await readCards(
    services,
    { ...filter, viewer, head, before, limit: limit + 1 },
    nowMs,
  );
  const { items, nextCursor } = pageFrom(rows, limit, (last) => `${last.head}.${last.position}`);
  const [marker] =
    rows.length > 0 ? rows : await readMarker<CardRow>(services.database, { viewer });
  return {
    items: items.map(
      ({ kind, position, at, facts }) =>
        ({
          kind,
          position: Number(position),
          at,
          ...CARD_TYPES[kind].present(facts, nowMs),
        }) as FeedCard,
    ),
    nextCursor,
    readPosition: Number(marker!.readPosition),
  };
}

const findCards = cardQuery(() => sql`1`);

export async function countCardsAbove(
  services: Services,
  viewer: string,
  after: number,
  filter: FeedFilter = {},
): Promise<number> {
  const range = { ...filter, viewer, after, limit: MOST_NEW_CARDS, withoutOwnPosts: true };
  return (await findCards(services, range)).length;
}

const readFestivals = cardQuery<{ festival: FestivalBrief | null }>(
  () => sql`${FESTIVAL_JSON} as festival`,
);

export async function festivalsInFeed(
  services: Services,
  viewer: string,
): Promise<FestivalBrief[]> {
  const rows = await readFestivals(services, { viewer, limit: RECENT_CARDS });
  const festivals = rows.flatMap((row) => row.festival ?? []);
  return [...new Map(festivals.map((festival) => [festival.id, festival])).values()];
}

/** Never past the newest card, or a wrong position would hide all that come later. */
export async function moveReadMarker(db: Db, viewerId: string, position: number): Promise<void> {
  await db.execute(sql`
    insert into feed_reads (user_id, position)
    select ${viewerId}, least(${position}::bigint, last_value - (not is_called)::int) from feed_positions
    on conflict (user_id) do update set position = greatest(feed_reads.position, excluded.position)`);
}
