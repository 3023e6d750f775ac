import type { Artist, Festival, FestivalSet } from "@festival/shared/contract/catalog";
import type { Lineup } from "../../offline/downloads/lineup";

/** A set, or a booking with no set time yet, at a downloaded festival. */
export interface StoredShow {
  festival: Festival;
  day: string | null;
  set: (FestivalSet & { stageName: string }) | null;
}

/** What the downloads hold, arranged for search. */
export interface StoredCatalog {
  festivals: Festival[];
  artists: Map<string, Artist>;
  /** Soonest first. */
  showsByArtist: Map<string, StoredShow[]>;
}

export function arrangeDownloads(
  downloads: readonly { festival: Festival; lineup: Lineup | null }[],
): StoredCatalog {
  const startOf = ({ festival }: (typeof downloads)[number]): string => festival.startsAt ?? "~";
  const soonestFirst = [...downloads].sort((a, b) => (startOf(a) < startOf(b) ? -1 : 1));
  const artists = new Map<string, Artist>();
  const showsByArtist = new Map<string, StoredShow[]>();
  const addShow = (artistId: string, show: StoredShow): void => {
    const shows = showsByArtist.get(artistId);
    if (shows) shows.push(show);
    else showsByArtist.set(artistId, [show]);
  };

  for (const { festival, lineup } of soonestFirst) {
    if (!lineup) continue;
    for (const artist of lineup.artists) artists.set(artist.id, artist);
    if (festival.cancelled) continue;
    for (const set of lineup.sets) {
      if (set.cancelled) continue;
      const stageName = lineup.stageById.get(set.stageId)?.name ?? "";
      const show = { festival, day: null, set: { ...set, stageName } };
      for (const artistId of set.artistIds) addShow(artistId, show);
    }
    for (const { artistId, day } of lineup.bookings) {
      const hasSet = showsByArtist.get(artistId)?.at(-1)?.festival === festival;
      if (!hasSet) addShow(artistId, { festival, day, set: null });
    }
  }
  return { festivals: soonestFirst.map(({ festival }) => festival), artists, showsByArtist };
}

export function comingShows(catalog: StoredCatalog, artistId: string, nowMs: number): StoredShow[] {
  return (catalog.showsByArtist.get(artistId) ?? []).filter(({ festival, set }) => {
    const endsAt = set?.endsAt ?? festival.endsAt;
    return !endsAt || Date.parse(endsAt) > nowMs;
  });
}
