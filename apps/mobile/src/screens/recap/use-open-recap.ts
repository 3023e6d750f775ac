import type { Festival } from "@festival/shared/contract/catalog";
import { recapFigures } from "@festival/shared/rules/recap";
import { router } from "expo-router";
import { useAttendance, usePicks } from "../../offline/react/use-plans";
import { useAccount } from "../../session/use-account";

/** Opens my recap of this festival. Undefined while there is none. */
export function useOpenRecap(festival: Festival, nowMs: number): (() => void) | undefined {
  const me = useAccount();
  const seen = usePicks(festival.id).map(({ set, item }) => ({ set, attended: item.attended }));
  const hasRecap = useAttendance(festival.id) === "went" && recapFigures(festival, seen, nowMs);
  return hasRecap ? () => router.push(`/person/${me.id}/recap/${festival.id}`) : undefined;
}
