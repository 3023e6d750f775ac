import {
  countNewCards,
  getFeed,
  listFeedFestivals,
  markFeedRead,
} from "@festival/shared/contract/feed";
import { type Route, serve } from "../http/route";
import {
  countCardsAbove,
  festivalsInFeed,
  moveReadMarker,
  readFeed,
} from "../services/feed/read-feed";

export const feedRoutes: Route[] = [
  serve(getFeed, ({ viewer, query }, services) => readFeed(services, viewer.userId, query)),
  serve(countNewCards, async ({ viewer, query }, services) => ({
    count: await countCardsAbove(services, viewer.userId, query.after, query),
  })),
  serve(markFeedRead, ({ viewer, body }, { db }) =>
    moveReadMarker(db, viewer.userId, body.position),
  ),
  serve(listFeedFestivals, async ({ viewer }, services) => ({
    items: await festivalsInFeed(services, viewer.userId),
    nextCursor: null,
  })),
];
