import type { Artist, Festival } from "@festival/shared/contract/catalog";
import type { FoundArtist, FoundFestival } from "@festival/shared/contract/search";
import { createNameRanker } from "@festival/shared/names/finder";
import { CLOSENESS, meantHit, type Rankable } from "@festival/shared/names/rank";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { comingShows, type StoredCatalog } from "./stored-catalog";

export interface OfflineSources {
  catalog: StoredCatalog;
  /** Artists seen elsewhere in the app. */
  cachedArtists: readonly Artist[];
  isFollowing(artistId: string): boolean;
  isGoing(festivalId: string): boolean;
  friendsGoing(festivalId: string): number;
  now(): number;
}

type Item = Rankable & { festival?: Festival; artist?: Artist };

export interface OfflineResults {
  festivals: FoundFestival[];
  /** The first two editions of each series, for a section. */
  leadingFestivals: FoundFestival[];
  artists: FoundArtist[];
}

function itemsOf({ catalog, cachedArtists, ...viewer }: OfflineSources): Item[] {
  const festivals = catalog.festivals.map((festival): Item => {
    const { id, name, aliases, seriesId, isSample, city, venueName, startDate } = festival;
    const isPast = hasEnded(festival, viewer.now());
    const ties = (viewer.isGoing(id) ? CLOSENESS.mine : 0) + viewer.friendsGoing(id);
    const places = venueName ? [city, venueName] : [city];
    const year = startDate?.slice(0, 4) ?? null;
    const closeness = isPast ? 0 : ties;
    return { id, name, aliases, places, year, seriesId, isSample, isPast, closeness, festival };
  });
  const others = new Map(cachedArtists.map((artist) => [artist.id, artist]));
  for (const id of others.keys()) if (catalog.artists.has(id)) others.delete(id);
  const artists = [...catalog.artists.values(), ...others.values()].map((artist): Item => {
    const { id, name, aliases, isSample } = artist;
    const closeness = viewer.isFollowing(id) ? CLOSENESS.mine : 0;
    const popularity = catalog.showsByArtist.get(id)?.length ?? 0;
    return { id, name, aliases, isSample, closeness, popularity, artist };
  });
  return [...festivals, ...artists];
}

/** Searches downloaded festivals and cached artists, giving the rows that the server would. */
export function createOfflineSearch(
  sources: OfflineSources,
): (text: string, mostArtists: number) => OfflineResults {
  const { catalog, now } = sources;
  const rank = createNameRanker(itemsOf(sources));
  const festivalsOf = (artist: Artist): Festival[] => [
    ...new Set(comingShows(catalog, artist.id, now()).map(({ festival }) => festival)),
  ];

  const describeArtist = (artist: Artist): FoundArtist => ({
    ...artist,
    following: sources.isFollowing(artist.id),
    next: comingShows(catalog, artist.id, now())[0] ?? null,
    festivalCount: festivalsOf(artist).length,
  });

  return (text, mostArtists) => {
    const { best, moreEditions } = rank(text);
    const artistHits = best.filter(({ item }) => item.artist);
    const meant = meantHit(artistHits)?.item.artist;
    const featured = meant ? festivalsOf(meant) : [];
    const describeFestival = (festival: Festival): FoundFestival => ({
      ...festival,
      friendsGoing: hasEnded(festival, now()) ? 0 : sources.friendsGoing(festival.id),
      featuring: meant && featured.includes(festival) ? meant.name : null,
    });
    const named = (hits: typeof best) => hits.flatMap(({ item }) => item.festival ?? []);
    const literal = best.filter(({ match }) => match.typos === 0);
    const leading = new Set([...named(literal), ...featured, ...named(best)]);
    return {
      leadingFestivals: [...leading].map(describeFestival),
      festivals: [...new Set([...leading, ...named(moreEditions)])].map(describeFestival),
      artists: artistHits.slice(0, mostArtists).map(({ item }) => describeArtist(item.artist!)),
    };
  };
}
