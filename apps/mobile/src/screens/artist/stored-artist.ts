import type { Artist, FestivalSet, Stage } from "@festival/shared/contract/catalog";
import type { Appearance, getArtist } from "@festival/shared/contract/discover";
import type { OutputOf } from "@festival/shared/contract/endpoint";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { progressOf, wasSeen } from "@festival/shared/rules/sets";
import { pickedSets } from "../../offline/plans/selectors";
import type { OfflineStore } from "../../offline/store";

const onStage = (set: FestivalSet, stage: Stage | undefined) => ({
  ...set,
  stageName: stage?.name ?? "",
});

/** What the downloads and my plans say of an artist. Null if they do not know the artist. */
export async function readStoredArtist(
  { downloads, plans }: Pick<OfflineStore, "downloads" | "plans">,
  id: string,
  nowMs: number,
): Promise<OutputOf<typeof getArtist> | null> {
  const mine = plans.view.get();
  let artist: Artist | undefined = mine.artists[id];

  const coming: Appearance[] = [];
  for (const [festivalId, held] of Object.entries(downloads.copies.get())) {
    const { festival, lineup } = (held.isKept && (await downloads.read(festivalId))) || held;
    if (!festival || !lineup?.artistById.has(id)) continue;
    artist ??= lineup.artistById.get(id);
    const played = lineup.sets.filter(({ artistIds }) => artistIds.includes(id));
    const sets = played
      .filter((set) => progressOf(set, nowMs) !== "past")
      .map((set) => onStage(set, lineup.stageById.get(set.stageId)));
    const day = lineup.bookings.find(({ artistId }) => artistId === id)?.day ?? null;
    if (sets.length > 0 || (played.length === 0 && !hasEnded(festival, nowMs)))
      coming.push({ festival, day, sets });
  }
  coming.sort((a, b) => (a.festival.startDate ?? "9").localeCompare(b.festival.startDate ?? "9"));

  const seen = new Map<string, Appearance>();
  for (const { item, set, stage, festival } of pickedSets(mine)) {
    if (!set.artistIds.includes(id) || !wasSeen(set, item.attended, nowMs)) continue;
    const sets = [...(seen.get(festival.id)?.sets ?? []), onStage(set, stage)];
    seen.set(festival.id, { festival, day: null, sets });
  }
  return artist ? { artist, coming, seen: [...seen.values()].reverse() } : null;
}
