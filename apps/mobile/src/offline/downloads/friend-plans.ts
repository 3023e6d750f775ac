import type { Person } from "@festival/shared/contract/people";
import type { AttendanceStatus, FriendPlans } from "@festival/shared/contract/plans";

export interface FriendAtFestival {
  person: Person;
  status: AttendanceStatus | null;
  setIds: string[];
}

export interface FestivalFriends {
  /** Friends with a status or picks here, by name. */
  all: FriendAtFestival[];
  bySetId: ReadonlyMap<string, Person[]>;
}

export const NO_FRIEND_PLANS: FriendPlans = { friends: [], friendItems: [], friendAttendance: [] };

export const hasFriendPlans = <Source extends Partial<FriendPlans>>(
  source: Source,
): source is Source & FriendPlans =>
  [source.friends, source.friendItems, source.friendAttendance].every(Array.isArray);

export function onlyFriends(plans: FriendPlans, isFriend: (id: string) => boolean): FriendPlans {
  return {
    friends: plans.friends.filter(({ id }) => isFriend(id)),
    friendItems: plans.friendItems.filter(({ userId }) => isFriend(userId)),
    friendAttendance: plans.friendAttendance.filter(({ userId }) => isFriend(userId)),
  };
}

const indexed = new WeakMap<FriendPlans, FestivalFriends>();

/** The same plans always give the same object, so screens can depend on it. */
export function indexFriends(plans: FriendPlans): FestivalFriends {
  const known = indexed.get(plans);
  if (known) return known;

  const all = plans.friends
    .map((person): FriendAtFestival => ({ person, status: null, setIds: [] }))
    .sort((a, b) => a.person.displayName.localeCompare(b.person.displayName));
  const byUserId = new Map(all.map((friend) => [friend.person.id, friend]));
  for (const { userId, status } of plans.friendAttendance) {
    const friend = byUserId.get(userId);
    if (friend) friend.status = status;
  }
  for (const { userId, setId } of plans.friendItems) byUserId.get(userId)?.setIds.push(setId);

  const bySetId = new Map<string, Person[]>();
  for (const { person, setIds } of all) {
    for (const setId of setIds) {
      if (!bySetId.get(setId)?.push(person)) bySetId.set(setId, [person]);
    }
  }
  const friends = { all, bySetId };
  indexed.set(plans, friends);
  return friends;
}
