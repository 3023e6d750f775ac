import { z } from "zod";
import { LIMITS } from "../limits";
import { artistSchema, festivalSchema, LINEUP_STATES, setSchema } from "./catalog";
import { endpoint } from "./endpoint";
import {
  catalogIdParams,
  commaList,
  pageOf,
  pageQuery,
  plainDate,
  queryFlag,
  queryNumber,
} from "./fields";
import { personSchema } from "./people";

export const FESTIVAL_SORTS = ["soonest", "nearest", "friends", "match"] as const;
export type FestivalSort = (typeof FESTIVAL_SORTS)[number];

/** Half the way round the Earth, rounded up. */
const LONGEST_RADIUS_KM = 20_040;

const latitude = queryNumber.min(-90).max(90);
const longitude = queryNumber.min(-180).max(180);
const typedText = z.string().trim().max(LIMITS.searchLength);
const countryCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, "Use two-letter country codes such as DE");
const yearAndMonth = z
  .string()
  .regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, "Use a month such as 2027-07");
const monthOfYear = z.string().regex(/^([1-9]|1[0-2])$/, "Use a month from 1 to 12");

/** Different filters all apply; within a list, any value matches. */
export const festivalFilterSchema = z
  .object({
    /** A family includes its members. */
    genres: commaList(typedText, 300),
    country: commaList(countryCode, 300),
    city: typedText,
    lat: latitude,
    lng: longitude,
    radiusKm: queryNumber.positive().max(LONGEST_RADIUS_KM),
    from: plainDate,
    to: plainDate,
    months: commaList(yearAndMonth, 36),
    /** Festivals whose dates are not announced, by the month that they are usually in. */
    usualMonths: commaList(monthOfYear, 12),
    when: z.enum(["upcoming", "past", "all"]),
    state: commaList(z.enum(LINEUP_STATES), LINEUP_STATES.length),
    friendsGoing: queryFlag,
    followedArtists: queryFlag,
    hideSamples: queryFlag,
  })
  .partial();
export type FestivalFilter = z.output<typeof festivalFilterSchema>;

/** Filters that are chosen, counted and removed together. */
export const FILTER_GROUPS = {
  location: ["country", "city", "lat", "lng", "radiusKm"],
  genres: ["genres"],
  dates: ["from", "to", "months", "usualMonths"],
  when: ["when"],
  state: ["state"],
  friendsGoing: ["friendsGoing"],
  followedArtists: ["followedArtists"],
  hideSamples: ["hideSamples"],
} as const satisfies Record<string, readonly (keyof FestivalFilter)[]>;
export type FilterGroup = keyof typeof FILTER_GROUPS;

const CIRCLE_FIELDS = ["lat", "lng", "radiusKm"] as const;

function checkFilter(filter: FestivalFilter, context: z.RefinementCtx): void {
  const missing = CIRCLE_FIELDS.filter((field) => filter[field] === undefined);
  if (missing[0] && missing.length < CIRCLE_FIELDS.length) {
    const message = "Give lat, lng and radiusKm together";
    context.addIssue({ code: "custom", path: [missing[0]], message });
  }
  if (filter.from && filter.to && filter.to < filter.from) {
    context.addIssue({ code: "custom", path: ["to"], message: "Must not be before from" });
  }
}

const listQuery = festivalFilterSchema
  .extend({
    ...pageQuery,
    sort: z.enum(FESTIVAL_SORTS).default("soonest"),
    /** Where `sort=nearest` measures from; otherwise it measures from `lat` and `lng`. */
    homeLat: latitude.optional(),
    homeLng: longitude.optional(),
    counts: queryFlag.optional(),
  })
  .superRefine((query, context) => {
    checkFilter(query, context);
    const hasHome = query.homeLat !== undefined;
    const lacksOrigin = query.sort === "nearest" && !hasHome && query.lat === undefined;
    if (lacksOrigin || hasHome !== (query.homeLng !== undefined)) {
      const path = [hasHome ? "homeLng" : "homeLat"];
      context.addIssue({ code: "custom", path, message: "Give homeLat and homeLng" });
    }
  });
export type FestivalListQuery = z.output<typeof listQuery>;

/** How many there are, and the names of the first few. */
const namesSchema = z.object({ count: z.int(), names: z.array(z.string()) });
export type Names = z.infer<typeof namesSchema>;

const festivalCardSchema = festivalSchema
  .extend({
    friendsGoing: z.object({ count: z.int(), people: z.array(personSchema) }),
    followedArtists: namesSchema,
  })
  .meta({ id: "FestivalCard" });
export type FestivalCard = z.infer<typeof festivalCardSchema>;

const tally = z.record(z.string(), z.int());

/** What each option would match, given the filters of all other groups. Zeros are left out. */
const festivalCountsSchema = z
  .object({
    genres: tally,
    countries: tally,
    months: tally,
    usualMonths: tally,
    states: tally,
    friendsGoing: z.int(),
    followedArtists: z.int(),
    samples: z.int(),
    /** The total if one group of filters were removed, by group. */
    without: tally,
    upcoming: z.int(),
    past: z.int(),
  })
  .meta({ id: "FestivalCounts" });
export type FestivalCounts = z.infer<typeof festivalCountsSchema>;

export const listFestivals = endpoint({
  method: "GET",
  path: "/festivals",
  summary: "Browse and filter festivals",
  access: "user",
  query: listQuery,
  response: pageOf(festivalCardSchema).extend({
    total: z.int(),
    counts: festivalCountsSchema.optional(),
  }),
});

export const listFestivalCities = endpoint({
  method: "GET",
  path: "/festival-cities",
  summary: "Cities with matching festivals, by the start of a word of their name",
  access: "user",
  query: festivalFilterSchema
    .extend({ q: typedText.default(""), limit: pageQuery.limit })
    .superRefine(checkFilter),
  response: pageOf(z.object({ city: z.string(), country: z.string(), count: z.int() })),
});

export const listFestivalPoints = endpoint({
  method: "GET",
  path: "/festival-points",
  summary: "Where matching festivals are, with neighbours merged into one point",
  access: "user",
  query: festivalFilterSchema.superRefine(checkFilter),
  response: pageOf(z.object({ lat: z.number(), lng: z.number(), count: z.int() })),
});

const recommendationSchema = z
  .object({
    festival: festivalSchema,
    score: z.int(),
    followedArtists: namesSchema,
    seenArtists: namesSchema,
    genres: z.array(z.string()),
  })
  .meta({ id: "Recommendation" });
export type Recommendation = z.infer<typeof recommendationSchema>;

export const listRecommendations = endpoint({
  method: "GET",
  path: "/recommendations",
  summary: "The ten coming festivals that best match my artists and genres",
  access: "user",
  response: pageOf(recommendationSchema),
});

const festivalDetailSchema = z.object({
  festival: festivalSchema,
  friends: z.array(
    z.object({ person: personSchema, status: z.enum(["going", "interested", "went"]) }),
  ),
  /** The other editions of the series, latest first. */
  editions: z.array(festivalSchema),
  /** Coming festivals that share the most artists. */
  similar: z.array(z.object({ festival: festivalSchema, sharedArtists: namesSchema })),
  /** Null when the server has no `PUBLIC_URL`; the app then links to the address that it calls. */
  publicUrl: z.string().nullable(),
});
export type FestivalDetail = z.infer<typeof festivalDetailSchema>;

export const getFestival = endpoint({
  method: "GET",
  path: "/festivals/:id",
  summary: "A festival, with my friends there, its other editions and similar festivals",
  access: "user",
  params: catalogIdParams,
  response: festivalDetailSchema,
});

const appearanceSchema = z
  .object({
    festival: festivalSchema,
    /** The announced day, for an artist with no set time yet. */
    day: plainDate.nullable(),
    sets: z.array(setSchema.extend({ stageName: z.string() })),
  })
  .meta({ id: "Appearance" });
export type Appearance = z.infer<typeof appearanceSchema>;

export const getArtist = endpoint({
  method: "GET",
  path: "/artists/:id",
  summary: "An artist, where they play next, and when I saw them",
  access: "user",
  params: catalogIdParams,
  response: z.object({
    artist: artistSchema,
    /** Soonest first. */
    coming: z.array(appearanceSchema),
    /** Latest first. */
    seen: z.array(appearanceSchema),
  }),
});

export const listKnownArtists = endpoint({
  method: "GET",
  path: "/artists",
  summary: "Well-known artists, those who share most of the given genres first",
  access: "user",
  query: z.object({
    genres: festivalFilterSchema.shape.genres,
    /** Sample artists in place of real ones. */
    samples: queryFlag.optional(),
    limit: pageQuery.limit,
  }),
  response: pageOf(artistSchema),
});
