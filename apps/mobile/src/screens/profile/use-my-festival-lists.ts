import type { HistoryEntry, Profile } from "@festival/shared/contract/users";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { useNow } from "../../api/use-now";
import { useMyFestivals, usePastEditions, usePlanActions } from "../../offline/react/use-plans";
import { showToast } from "../../ui/toast";

/** My coming and past festivals, from this phone's plans, so that an edit shows at once and offline. */
export function useMyFestivalLists(profile: Profile | undefined) {
  const nowMs = useNow();
  const festivals = useMyFestivals();
  const editions = usePastEditions();
  const { setAttendance, setPastEdition } = usePlanActions();

  const upcoming = festivals.flatMap(({ festival, status }) =>
    status && status !== "went" && !hasEnded(festival, nowMs) ? { festival, status } : [],
  );
  const listed = festivals
    .filter(({ status }) => status === "went")
    .reverse()
    .map(({ festival }) => ({
      id: festival.id,
      name: festival.name,
      year: Number(festival.startDate?.slice(0, 4)),
      festival,
      hasRecap:
        profile?.history?.some(({ id, hasRecap }) => id === festival.id && hasRecap) ?? false,
      setWent: (went: boolean) => setAttendance(festival, went ? "went" : null),
    }));
  const unlisted = editions.map((edition) => ({
    id: `${edition.seriesId}-${edition.year}`,
    name: edition.name,
    year: edition.year,
    festival: null,
    hasRecap: false,
    setWent: (went: boolean) => setPastEdition(edition, went),
  }));
  const history = [...listed, ...unlisted].sort((a, b) => b.year - a.year);

  async function remove({ id }: HistoryEntry): Promise<void> {
    const { name, setWent } = history.find((entry) => entry.id === id)!;
    const action = { label: "Undo", onPress: () => setWent(true) };
    if (await setWent(false)) showToast(`Removed ${name}`, { action });
  }

  return { upcoming, history, remove };
}
