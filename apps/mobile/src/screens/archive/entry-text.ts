import type { ArchiveEntry } from "@festival/shared/contract/archive";
import type { Festival } from "@festival/shared/contract/catalog";
import { festivalDayOf } from "@festival/shared/rules/festival-time";
import { formatDay, formatTimeRange } from "@festival/shared/time/format";
import { peopleText } from "../people/people-text";

/** "Fri 9 · 21:00–22:30 · Kiln" */
export const whenAndWhereText = ({ set, stage }: ArchiveEntry, festival: Festival): string =>
  [
    formatDay(festivalDayOf(set.startsAt, festival)),
    formatTimeRange(set, festival.timezone),
    stage.name,
  ].join(" · ");

export const companionsText = ({ companions }: ArchiveEntry): string | null =>
  companions.length > 0 ? `With ${peopleText(companions, companions.length)}` : null;
