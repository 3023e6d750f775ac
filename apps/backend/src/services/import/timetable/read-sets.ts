import { LIMITS } from "@festival/shared/limits";
import { festivalDayOf } from "@festival/shared/rules/festival-time";
import { HOUR_MS } from "@festival/shared/time/zone";
import type { FestivalRow } from "../../catalog/festivals";
import { TOO_MANY_SETS } from "../../catalog/sets";
import { groupBy, memoize } from "../../collections";
import { cancelledFlag, looseKey, mbidIn, requiredText } from "../cells";
import type { Row } from "../columns/map-rows";
import { countOf, type Findings, type Position } from "../findings";
import { tooLarge } from "../readers/sheet";
import type { SetTimeReader } from "../times/set-times";

/** What sets are compared by, whether stored or in a file. */
export interface Slot {
  billing: string;
  billingKey: string;
  /** A stage's id, once `matchStages` has found one. Before that, a key of its name. */
  stage: string;
  day: string;
  startMs: number;
  endMs: number;
}

export interface FileSet extends Slot, Position {
  stageName: string;
  isEndGuessed: boolean;
  cancelled: boolean;
  mbid?: string;
}

/** Panel discussions list all their speakers. */
const LONGEST_BILLING = 600;
const USUAL_SET_MS = HOUR_MS;
const LONGEST_GUESSED_SET_MS = 3 * HOUR_MS;

export const stageKey = (name: string): string => `named ${looseKey(name)}`;

/** A set with no end runs until the next on its stage, or for an hour before a long gap. */
function guessEnds(sets: FileSet[]): void {
  for (const onStage of groupBy(sets, ({ stage }) => stage).values()) {
    const starts = [...new Set(onStage.map(({ startMs }) => startMs))].sort((a, b) => a - b);
    const gaps = new Map(starts.map((start, at) => [start, (starts[at + 1] ?? Infinity) - start]));
    for (const set of onStage.filter(({ isEndGuessed }) => isEndGuessed)) {
      const gapMs = gaps.get(set.startMs)!;
      set.endMs = set.startMs + (gapMs <= LONGEST_GUESSED_SET_MS ? gapMs : USUAL_SET_MS);
    }
  }
}

export async function readSets(
  rows: Row<"timetable">[],
  festival: FestivalRow,
  times: SetTimeReader,
  findings: Findings,
): Promise<FileSet[]> {
  const keyOfStage = memoize(stageKey);
  const distinct = new Map<string, FileSet>();
  await findings.readEach(
    rows,
    ({ values }) => values.artist,
    ({ line, sheet, values }) => {
      const billing = requiredText(values.artist, "artist", LONGEST_BILLING);
      const stageName = requiredText(values.stage, "stage");
      const { startMs, endMs } = times.read(values);
      const set: FileSet = {
        line,
        sheet,
        billing,
        billingKey: looseKey(billing),
        stageName,
        stage: keyOfStage(stageName),
        day: festivalDayOf(startMs, festival),
        startMs,
        endMs: endMs ?? startMs,
        isEndGuessed: endMs === undefined,
        cancelled: cancelledFlag(values.cancelled) ?? false,
        mbid: mbidIn(values.mbid),
      };
      const identity = `${billing.toLowerCase()}|${set.stage}|${startMs}|${endMs}`;
      const first = distinct.get(identity);
      if (first) findings.skipRepeat(set, billing, first);
      else distinct.set(identity, set);
      if (distinct.size > LIMITS.setsPerFestival) throw tooLarge(TOO_MANY_SETS);
    },
  );

  const sets = [...distinct.values()];
  const endless = sets.filter(({ isEndGuessed }) => isEndGuessed).length;
  if (endless > 0) {
    guessEnds(sets);
    findings.notes.push(
      `No end is given for ${countOf(endless, "set")}. A new one runs until the next on its stage, or for an hour.`,
    );
  }
  if (times.movedPastMidnight > 0) {
    findings.notes.push(
      `${countOf(times.movedPastMidnight, "set")} in the small hours went in the night after the day given. If the file gives calendar dates, use --small-hours date.`,
    );
  }
  return sets;
}
