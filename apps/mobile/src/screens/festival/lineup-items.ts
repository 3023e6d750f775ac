import type { Artist, FestivalSet, Stage } from "@festival/shared/contract/catalog";
import { type FestivalClock, festivalDayOf } from "@festival/shared/rules/festival-time";
import type { Lineup } from "../../offline/downloads/lineup";
import { byName, countText } from "../catalog/festival-text";

/** Stands in for the day of artists who have none yet. It sorts after every date. */
export const NO_DAY = "none";

export type Act = { key: string; day: string } & (
  | { kind: "set"; set: FestivalSet; stage: Stage | undefined }
  | { kind: "artist"; artist: Artist }
);

export type LineupItem = Act | { kind: "stage"; key: string; name: string; hue?: string };

/** Every set in time order, then every artist who is announced with no set, by name. */
export function actsOf(lineup: Lineup, clock: FestivalClock): Act[] {
  const timed = new Set(lineup.sets.flatMap(({ artistIds }) => artistIds));
  const sets = lineup.sets.map((set): Act => {
    const day = festivalDayOf(set.startsAt, clock);
    return {
      kind: "set",
      key: `set ${set.id}`,
      day,
      set,
      stage: lineup.stageById.get(set.stageId),
    };
  });
  const announced = lineup.bookings
    .flatMap(({ artistId, day }) => {
      const artist = !timed.has(artistId) && lineup.artistById.get(artistId);
      return artist
        ? { kind: "artist" as const, key: `artist ${artistId}`, day: day ?? NO_DAY, artist }
        : [];
    })
    .sort((a, b) => byName(a.artist, b.artist));
  return [...sets, ...announced];
}

export const daysOf = (acts: readonly Act[]): string[] =>
  [...new Set(acts.map(({ day }) => day))].sort();

export const isByAnyOf = (act: Act, artistIds: ReadonlySet<string>): boolean =>
  act.kind === "set"
    ? act.set.artistIds.some((id) => artistIds.has(id))
    : artistIds.has(act.artist.id);

/** One day's sets under their stages, in the festival's order of stages. */
export function itemsOfDay(
  acts: readonly Act[],
  stages: readonly Stage[],
  day: string,
): LineupItem[] {
  const byStage = new Map(stages.map(({ id }): [string, Act[]] => [id, []]));
  const untimed: Act[] = [];
  for (const act of acts) {
    if (act.day === day) (act.kind === "set" ? byStage.get(act.set.stageId) : untimed)?.push(act);
  }
  const timed = stages.flatMap(({ id, name, colorHex }): LineupItem[] => {
    const sets = byStage.get(id)!;
    return sets.length > 0
      ? [{ kind: "stage", key: `stage ${id}`, name, hue: colorHex }, ...sets]
      : [];
  });
  const divider: LineupItem[] =
    timed.length > 0 && untimed.length > 0
      ? [{ kind: "stage", key: "untimed", name: "No set time yet" }]
      : [];
  return [...timed, ...divider, ...untimed];
}

/** "183 sets · 6 stages", or "40 artists" before there are set times. */
export function lineupSizeText({ sets, bookings }: Lineup): string | undefined {
  if (sets.length === 0)
    return bookings.length > 0 ? countText(bookings.length, "artist") : undefined;
  const stageCount = new Set(sets.map(({ stageId }) => stageId)).size;
  return `${countText(sets.length, "set")} · ${countText(stageCount, "stage")}`;
}
