import type { FestivalSet } from "@festival/shared/contract/catalog";
import { byStartTime } from "@festival/shared/rules/sets";
import type { FriendAtFestival } from "../../offline/downloads/friend-plans";
import type { ColumnSets } from "../timeline/grid-layout";

export const MOST_COMPARED = 5;
/** As many as fit beside my own column on a phone. */
const COMPARED_AT_FIRST = 2;

/** Those asked for who are friends here; with none, those who share the most sets with me. */
export function friendsToCompare(
  friends: readonly FriendAtFestival[],
  wantedIds: readonly string[],
  mySetIds: ReadonlySet<string>,
): FriendAtFestival[] {
  const wanted = [...new Set(wantedIds)].flatMap(
    (id) => friends.find(({ person }) => person.id === id) ?? [],
  );
  if (wanted.length > 0) return wanted.slice(0, MOST_COMPARED);
  const shared = ({ setIds }: FriendAtFestival) => setIds.filter((id) => mySetIds.has(id)).length;
  return friends
    .filter(({ setIds }) => setIds.length > 0)
    .sort((a, b) => shared(b) - shared(a))
    .slice(0, COMPARED_AT_FIRST);
}

export function columnOf(
  id: string,
  setIds: Iterable<string>,
  setById: ReadonlyMap<string, FestivalSet>,
): ColumnSets {
  const sets = [...setIds].flatMap((setId) => setById.get(setId) ?? []);
  return { id, sets: sets.sort((a, b) => byStartTime(a, b) || Number(a.id) - Number(b.id)) };
}

/** The sets that are in more than one column and still on. */
export function sharedSetIds(columns: readonly ColumnSets[]): Set<string> {
  const seen = new Set<string>();
  const shared = new Set<string>();
  for (const { id, cancelled } of columns.flatMap(({ sets }) => sets)) {
    if (seen.has(id) && !cancelled) shared.add(id);
    seen.add(id);
  }
  return shared;
}
