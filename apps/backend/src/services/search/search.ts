import {
  SEARCH_KINDS,
  SECTION_SIZE,
  type SearchKind,
  type SearchResults,
} from "@festival/shared/contract/search";
import type { NameQuery } from "@festival/shared/names/query";
import { meantHit } from "@festival/shared/names/rank";
import type { CandidateHit } from "./candidates";
import { findNames, type Rankings } from "./find-names";
import {
  asArtistRow,
  type BookedArtist,
  readBookedArtists,
  readFestivalRows,
  readPersonRows,
} from "./rows";
import type { Searcher } from "./searcher";

// Keys read from each index: for five of each kind, for a first page, and for all later ones.
const SECTION_REACH = 10;
const FIRST_PAGE_REACH = 40;
const FULL_REACH = 500;
const FIRST_PAGE_SIZE = 20;

export const NO_RESULTS: SearchResults = {
  festivals: [],
  artists: [],
  people: [],
  nextCursor: null,
};

const idsOf = (hits: CandidateHit[] = []): string[] => hits.map(({ item }) => item.id);

/** Ranked ids, ready to be shown. */
export interface Shortlist {
  festivals: string[];
  /** Festivals that match only with a typo. They follow those that the meant artist plays. */
  doubtfulFestivals: string[];
  artists: string[];
  people: string[];
  meantArtistId: string | undefined;
}

function shortlistOf(rankings: Rankings): Shortlist {
  const festivals = rankings.get("festivals")?.best ?? [];
  return {
    festivals: idsOf(festivals.filter(({ match }) => match.typos === 0)),
    doubtfulFestivals: idsOf(festivals.filter(({ match }) => match.typos > 0)),
    artists: idsOf(rankings.get("artists")?.best),
    people: idsOf(rankings.get("people")?.best),
    meantArtistId: meantHit(rankings.get("artists")?.best ?? [])?.item.id,
  };
}

const festivalIdsOf = (list: Shortlist, artist: BookedArtist | undefined): string[] => [
  ...new Set([...list.festivals, ...(artist?.festivalIds ?? []), ...list.doubtfulFestivals]),
];

async function festivalsFeaturing(searcher: Searcher, ids: string[], artist?: BookedArtist) {
  const festivals = await readFestivalRows(searcher, ids);
  for (const festival of festivals) {
    if (artist?.festivalIds.includes(festival.id)) festival.featuring = artist.name;
  }
  return festivals;
}

/** The first few of each kind, with what their rows show. */
export async function describeSections(
  searcher: Searcher,
  list: Shortlist,
): Promise<SearchResults> {
  const first = (ids: string[]): string[] => ids.slice(0, SECTION_SIZE);
  const booked = readBookedArtists(searcher, first(list.artists));
  const meant = list.meantArtistId ? booked.then(([artist]) => artist) : Promise.resolve(undefined);
  const [festivals, artists, people] = await Promise.all([
    meant.then((artist) =>
      festivalsFeaturing(searcher, first(festivalIdsOf(list, artist)), artist),
    ),
    booked,
    readPersonRows(searcher, first(list.people)),
  ]);
  return { festivals, artists: artists.map(asArtistRow), people, nextCursor: null };
}

export async function searchAll(searcher: Searcher, query: NameQuery): Promise<SearchResults> {
  const kinds = query.isHandle ? (["people"] as const) : SEARCH_KINDS;
  const rankings = await findNames(searcher, query, { kinds, reach: SECTION_REACH });
  return describeSections(searcher, shortlistOf(rankings));
}

async function listKind(searcher: Searcher, query: NameQuery, kind: SearchKind, reach: number) {
  const alongside = kind === "festivals" ? (["artists"] as const) : [];
  const rankings = await findNames(searcher, query, { kinds: [kind], alongside, reach });
  const list = shortlistOf(rankings);
  if (kind !== "festivals") return { ids: list[kind], artist: undefined };
  const [artist] = await readBookedArtists(
    searcher,
    list.meantArtistId ? [list.meantArtistId] : [],
  );
  const ids = [...festivalIdsOf(list, artist), ...idsOf(rankings.get(kind)?.moreEditions)];
  return { ids: [...new Set(ids)], artist };
}

export async function searchKind(
  searcher: Searcher,
  query: NameQuery,
  { kind, offset, limit }: { kind: SearchKind; offset: number; limit: number },
): Promise<SearchResults> {
  const end = offset + limit;
  const near = await listKind(searcher, query, kind, FIRST_PAGE_REACH);
  let { ids } = near;
  if (end > FIRST_PAGE_SIZE) {
    // The first page stays as it was ranked, so that no name repeats or is skipped after it.
    const far = await listKind(searcher, query, kind, FULL_REACH);
    ids = [...new Set([...ids.slice(0, FIRST_PAGE_SIZE), ...far.ids])];
  }
  const page = ids.slice(offset, end);
  const results = { ...NO_RESULTS, nextCursor: end < ids.length ? String(end) : null };
  if (kind === "people") return { ...results, people: await readPersonRows(searcher, page) };
  if (kind === "festivals") {
    return { ...results, festivals: await festivalsFeaturing(searcher, page, near.artist) };
  }
  const artists = (await readBookedArtists(searcher, page)).map(asArtistRow);
  return { ...results, artists };
}
