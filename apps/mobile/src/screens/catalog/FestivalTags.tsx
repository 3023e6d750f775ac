import type { Festival } from "@festival/shared/contract/catalog";
import { hasEnded, isOnNow } from "@festival/shared/rules/festival-time";
import { Tag } from "../../ui/Tag";

type StateFestival = Pick<Festival, "state" | "cancelled" | "startsAt" | "endsAt">;

const STATE_LABELS = {
  undated: "Dates not announced",
  dates: null,
  lineup: "Lineup out",
  timetable: "Set times",
} as const;

/** The one thing most worth knowing about where a festival stands, if there is any. */
export function StateTag({ festival, nowMs }: { festival: StateFestival; nowMs: number }) {
  if (festival.cancelled) return <Tag label="Cancelled" variant="danger" />;
  if (isOnNow(festival, nowMs)) return <Tag label="On now" variant="solid" />;
  const label = hasEnded(festival, nowMs) ? "Ended" : STATE_LABELS[festival.state];
  return label && <Tag label={label} />;
}

/** Marks a generated festival, artist or person. Draws nothing for a real one. */
export function SampleTag({ of }: { of: { isSample: boolean } }) {
  return of.isSample ? <Tag label="Sample" /> : null;
}
