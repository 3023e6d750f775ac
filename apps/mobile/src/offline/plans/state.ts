import type { Artist, Festival, FestivalSet, Stage } from "@festival/shared/contract/catalog";
import type {
  Attendance,
  Follow,
  PastEdition,
  Plans,
  ScheduleItem,
} from "@festival/shared/contract/plans";

export interface PlansState {
  /** By set id. */
  items: Record<string, ScheduleItem>;
  /** By festival id. */
  attendance: Record<string, Attendance>;
  /** By artist id. */
  follows: Record<string, Follow>;
  /** By `editionKey`. */
  pastEditions: Record<string, PastEdition>;
  festivals: Record<string, Festival>;
  stages: Record<string, Stage>;
  sets: Record<string, FestivalSet>;
  artists: Record<string, Artist>;
}

export const NO_PLANS: PlansState = {
  items: {},
  attendance: {},
  follows: {},
  pastEditions: {},
  festivals: {},
  stages: {},
  sets: {},
  artists: {},
};

const TABLES = Object.keys(NO_PLANS) as (keyof PlansState)[];

export const isWholeState = (state: PlansState): boolean => TABLES.every((table) => state[table]);

/** A copy whose tables can be changed. The records in them are shared, and never changed. */
export const draftOf = (state: PlansState): PlansState =>
  Object.fromEntries(TABLES.map((table) => [table, { ...state[table] }])) as unknown as PlansState;

export const editionKey = ({ seriesId, year }: Pick<PastEdition, "seriesId" | "year">): string =>
  `${seriesId}/${year}`;

const keyed = <Row>(rows: Row[], keyOf: (row: Row) => string): Record<string, Row> =>
  Object.fromEntries(rows.map((row) => [keyOf(row), row]));

const idOf = ({ id }: { id: string }): string => id;

export const stateOf = (plans: Plans): PlansState => ({
  items: keyed(plans.items, (item) => item.setId),
  attendance: keyed(plans.attendance, (each) => each.festivalId),
  follows: keyed(plans.follows, (follow) => follow.artistId),
  pastEditions: keyed(plans.pastEditions, editionKey),
  festivals: keyed(plans.festivals, idOf),
  stages: keyed(plans.stages, idOf),
  sets: keyed(plans.sets, idOf),
  artists: keyed(plans.artists, idOf),
});
