import { z } from "zod";
import { endpoint } from "./endpoint";
import { festivalBriefSchema } from "./festival-brief";
import { catalogId, commaList, instant, pageOf, pageQuery, queryNumber } from "./fields";
import { personSchema } from "./people";
import { postSchema } from "./posts";

export const CARD_KINDS = ["post", "going", "schedule", "recap", "history", "news"] as const;
export type CardKind = (typeof CARD_KINDS)[number];

/** `artists`: more names joined a lineup that was already out. */
const NEWS_TOPICS = ["dates", "lineup", "artists", "timetable", "cancelled"] as const;
export type NewsTopic = (typeof NEWS_TOPICS)[number];

const card = <Kind extends CardKind>(kind: Kind) =>
  z.object({
    /** Stays the same when the card is updated or moves. */
    id: z.string(),
    kind: z.literal(kind),
    /** Newer cards have higher positions. */
    position: z.int(),
    at: instant,
  });

const postCard = card("post").extend({ post: postSchema });

const goingCard = card("going").extend({
  festival: festivalBriefSchema,
  /** The latest ten of each; the counts cover everyone. */
  going: z.array(personSchema),
  goingCount: z.int(),
  interested: z.array(personSchema),
  interestedCount: z.int(),
});

const plannedSetSchema = z.object({
  id: catalogId,
  billing: z.string(),
  startsAt: instant,
  endsAt: instant,
  /** The stage's. */
  colorHex: z.string(),
  /** `match`: I picked it too. `clash`: I did not, and it overlaps a pick of mine. */
  fit: z.enum(["match", "clash", "free"]),
});
export type PlannedSet = z.infer<typeof plannedSetSchema>;

const scheduleCard = card("schedule").extend({
  person: personSchema,
  festival: festivalBriefSchema,
  setCount: z.int(),
  matchCount: z.int(),
  clashCount: z.int(),
  /** By start time, and at most 100; the counts cover all. */
  sets: z.array(plannedSetSchema),
});

/** A friend's or my own. */
const recapCard = card("recap").extend({
  person: personSchema,
  festival: festivalBriefSchema,
  setCount: z.int(),
  totalMinutes: z.int(),
  topStageName: z.string().nullable(),
});

/** The past festivals that a friend added by hand. */
const historyCard = card("history").extend({
  person: personSchema,
  festivalCount: z.int(),
  /** The three most recent. */
  festivals: z.array(z.object({ name: z.string(), year: z.int() })),
});

const newsCard = card("news").extend({
  topic: z.enum(NEWS_TOPICS),
  festival: festivalBriefSchema,
  /** The size of the lineup, or for `artists` how many joined it. */
  artistCount: z.int(),
  /** The first five of those that I follow. */
  followedArtists: z.array(z.object({ id: catalogId, name: z.string() })),
  followedCount: z.int(),
});

const feedCardSchema = z
  .discriminatedUnion("kind", [postCard, goingCard, scheduleCard, recapCard, historyCard, newsCard])
  .meta({ id: "FeedCard" });
export type FeedCard = z.infer<typeof feedCardSchema>;
export type CardOf<Kind extends CardKind> = Extract<FeedCard, { kind: Kind }>;

const feedFilter = z.object({
  kinds: commaList(z.enum(CARD_KINDS)).optional(),
  festivalId: catalogId.optional(),
});
export type FeedFilter = z.infer<typeof feedFilter>;

/** Counts of new cards stop here. */
export const MOST_NEW_CARDS = 20;

export const getFeed = endpoint({
  method: "GET",
  path: "/feed",
  summary: "My feed, newest first",
  access: "user",
  query: feedFilter.extend(pageQuery),
  response: pageOf(feedCardSchema).extend({
    /** Cards above this position are unread. */
    readPosition: z.int(),
  }),
});

export const countNewCards = endpoint({
  method: "GET",
  path: "/feed/new",
  summary: "How many cards, other than my own posts, are above a position",
  access: "user",
  query: feedFilter.extend({ after: queryNumber.int().min(0) }),
  response: z.object({ count: z.int() }),
});

export const markFeedRead = endpoint({
  method: "PUT",
  path: "/feed/read",
  summary: "Move my read marker up to a position; it never moves back",
  access: "user",
  body: z.object({ position: z.int().min(0) }),
});

export const listFeedFestivals = endpoint({
  method: "GET",
  path: "/feed/festivals",
  summary: "The festivals of my recent cards, to filter the feed by",
  access: "user",
  response: pageOf(festivalBriefSchema),
});
