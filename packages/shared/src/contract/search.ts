import { z } from "zod";
import { LIMITS } from "../limits";
import { artistSchema, festivalSchema } from "./catalog";
import { endpoint } from "./endpoint";
import { festivalBriefSchema } from "./festival-brief";
import {
  catalogId,
  catalogIdParams,
  instant,
  pageOf,
  pageQuery,
  plainDate,
  queryNumber,
  uuid,
} from "./fields";
import { personSchema } from "./people";
import { relationshipSchema } from "./users";

export const SEARCH_KINDS = ["festivals", "artists", "people"] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export const SECTION_SIZE = 5;

const foundFestivalSchema = festivalBriefSchema
  .extend({
    ...festivalSchema.pick({ seriesId: true, venueName: true, aliases: true }).shape,
    friendsGoing: z.int(),
    /** Set when it is listed because the artist who was searched for plays there. */
    featuring: z.string().nullable(),
  })
  .meta({ id: "FoundFestival" });
export type FoundFestival = z.infer<typeof foundFestivalSchema>;

const nextShowSchema = z.object({
  festival: festivalSchema.pick({ id: true, name: true, timezone: true, dayStartHour: true }),
  /** The announced day, for an artist with no set time yet. */
  day: plainDate.nullable(),
  set: z.object({ id: catalogId, startsAt: instant, stageName: z.string() }).nullable(),
});
export type NextShow = z.infer<typeof nextShowSchema>;

const foundArtistSchema = artistSchema
  .extend({
    following: z.boolean(),
    next: nextShowSchema.nullable(),
    /** Coming festivals that they play. */
    festivalCount: z.int(),
  })
  .meta({ id: "FoundArtist" });
export type FoundArtist = z.infer<typeof foundArtistSchema>;

const foundPersonSchema = personSchema
  .extend({
    relationship: relationshipSchema,
    /** Of the friendship or the pending request. */
    friendshipId: uuid.nullable(),
    mutualCount: z.int(),
    /** For a friend, the next festival that we are both going to. */
    alsoAt: z.string().nullable(),
  })
  .meta({ id: "FoundPerson" });
export type FoundPerson = z.infer<typeof foundPersonSchema>;

const searchResultsSchema = z.object({
  festivals: z.array(foundFestivalSchema),
  artists: z.array(foundArtistSchema),
  people: z.array(foundPersonSchema),
  /** With `type`, the way to the next page. */
  nextCursor: z.string().nullable(),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;
export type Found<Kind extends SearchKind> = SearchResults[Kind][number];

export const search = endpoint({
  method: "GET",
  path: "/search",
  summary: "Festivals, artists and people, best first; under two characters finds nothing",
  access: "user",
  query: z.object({
    q: z.string().max(LIMITS.searchLength, `Use at most ${LIMITS.searchLength} characters`),
    /** Without it, the first five of each kind. */
    type: z.enum(SEARCH_KINDS, "Use festivals, artists or people").optional(),
    cursor: z
      .string()
      .regex(/^\d{1,4}$/, "Not a valid cursor")
      .optional(),
    limit: queryNumber.int().min(1).max(LIMITS.pageSize).default(20),
  }),
  response: searchResultsSchema,
});

export const listSearchIdeas = endpoint({
  method: "GET",
  path: "/search/ideas",
  summary: "What to offer before anything is typed: coming festivals, and artists who play mine",
  access: "user",
  response: searchResultsSchema.pick({ festivals: true, artists: true }),
});

const optionalText = (most: number) =>
  z.string().trim().max(most, `Use at most ${most} characters`);

export const festivalSuggestionForm = z.object({
  name: optionalText(LIMITS.searchLength).min(2, "Enter the festival's name"),
  place: optionalText(100).default(""),
  /** Dates, a website, or whatever else helps an editor to find it. */
  details: optionalText(500).default(""),
});

export const suggestFestival = endpoint({
  method: "POST",
  path: "/festival-suggestions",
  summary: "Tell the editors of a festival that is missing; a repeat replaces my earlier one",
  access: "user",
  body: festivalSuggestionForm,
});

const festivalSuggestionSchema = z
  .object({
    id: catalogId,
    name: z.string(),
    place: z.string(),
    details: z.string(),
    handle: z.string(),
    createdAt: instant,
  })
  .meta({ id: "FestivalSuggestion" });
export type FestivalSuggestion = z.infer<typeof festivalSuggestionSchema>;

export const listFestivalSuggestions = endpoint({
  method: "GET",
  path: "/festival-suggestions",
  summary: "Festivals that people have suggested, newest first",
  access: "editor",
  query: z.object({ cursor: catalogId.optional(), limit: pageQuery.limit }),
  response: pageOf(festivalSuggestionSchema),
});

export const closeFestivalSuggestion = endpoint({
  method: "DELETE",
  path: "/festival-suggestions/:id",
  summary: "Take a suggestion off the list",
  access: "editor",
  params: catalogIdParams,
});
