import type { Badges } from "@festival/shared/contract/notices";
import { sql } from "drizzle-orm";
import { hotQuery } from "../../db/hot-query";
import type { Services } from "../../services";
import { countCardsAbove, readPositionOf } from "../feed/read-feed";
import { noticesOf } from "./read-notices";

const readWaiting = hotQuery(
  { viewer: "uuid" },
  ({ viewer }) => sql`
    select ${readPositionOf(viewer)} as "readPosition",
      (select count(*)::int from friendships
       where addressee_id = ${viewer} and status = 'pending') as "friendRequests",
      (select count(*)::int from ${noticesOf(viewer)} and not notice.read) as "unreadNotices"`,
);

export async function readBadges(services: Services, viewer: string): Promise<Badges> {
  const [waiting] = await readWaiting<Badges & { readPosition: string }>(services.database, {
    viewer,
  });
  const { readPosition, ...counts } = waiting!;
  return { ...counts, newCards: await countCardsAbove(services, viewer, Number(readPosition)) };
}
