import type { Festival, FestivalSet } from "@festival/shared/contract/catalog";
import { festivalDayOf } from "@festival/shared/rules/festival-time";
import { useCallback, useMemo, useRef, useState } from "react";
import { useApi } from "../../api/use-api";
import type { Lineup } from "../../offline/downloads/lineup";
import { openingDay, setsByDay } from "../timeline/days";
import type { GridFocus } from "../timeline/grid-focus";

export interface TimetableLink {
  day?: string;
  set?: string;
}

interface View {
  day: string;
  focus: GridFocus;
}

/** Which day of a timetable is open, and where on it. */
export function useTimetableView(festival: Festival, lineup: Lineup, link: TimetableLink) {
  const { now } = useApi();
  const { timezone, dayStartHour } = festival;
  const byDay = useMemo(
    () => setsByDay(lineup.sets, { timezone, dayStartHour }),
    [lineup, timezone, dayStartHour],
  );
  const days = [...byDay.keys()];
  const today = festivalDayOf(now(), festival);
  const stageInView = useRef<string>(undefined);

  const viewOfSet = (set: FestivalSet): View => ({
    day: festivalDayOf(set.startsAt, festival),
    focus: { setId: set.id },
  });
  const viewOfDay = (day: string, columnId?: string): View => ({
    day,
    focus: { columnId, atMs: day === today ? now() : undefined },
  });

  const [view, setView] = useState(() => {
    const set = link.set ? lineup.setById.get(link.set) : undefined;
    if (set) return viewOfSet(set);
    return viewOfDay(days.find((day) => day === link.day) ?? openingDay(days, days, today)!);
  });
  // An edit to the lineup can empty the open day.
  const day = byDay.has(view.day) ? view.day : days[0]!;

  return {
    days,
    day,
    isOnToday: byDay.has(today),
    sets: byDay.get(day)!,
    focus: view.focus,
    showSet: (set: FestivalSet) => setView(viewOfSet(set)),
    showDay: (next: string) => setView(viewOfDay(next, stageInView.current)),
    showNow: () => setView(viewOfDay(today, stageInView.current)),
    showStage(stageId: string) {
      const plays = (on: string) => byDay.get(on)!.some((set) => set.stageId === stageId);
      const stageDay = [day, ...days.filter((on) => on > day), ...days].find(plays);
      if (stageDay) setView(viewOfDay(stageDay, stageId));
    },
    noteStageInView: useCallback((stageId: string) => {
      stageInView.current = stageId;
    }, []),
  };
}
