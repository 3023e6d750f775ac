import type { FeedFilter } from "@festival/shared/contract/feed";
import { listNotices } from "@festival/shared/contract/notices";
import { HOUR_MS, toIso, toMs } from "@festival/shared/time/zone";
import type { TestBackend, TestUser } from "./backend";
import { befriend } from "./fixtures";
import { cardsOf } from "./social";

/** Someone new, with this many new friends. */
export async function circleOn(backend: TestBackend, size = 1) {
  const me = await backend.signUp();
  const friends = [];
  for (let count = 0; count < size; count++) {
    const friend = await backend.signUp();
    friends.push({ ...friend, friendshipId: await befriend(backend, me, friend) });
  }
  return { me, friends, friend: friends[0] };
}

/** A set that starts this many hours into the festival's first evening. */
export function slot(hour: number, stage = "Main") {
  const startsAt = toMs("2027-07-02T12:00Z") + hour * HOUR_MS;
  return {
    artist: `Act ${hour}`,
    stage,
    startsAt: toIso(startsAt),
    endsAt: toIso(startsAt + HOUR_MS),
  };
}

export const kindsOf = async (user: TestUser, filter?: FeedFilter) =>
  (await cardsOf(user, filter)).map((card) => card.kind);

export const noticesOf = async (user: TestUser) =>
  (await user.call(listNotices, { query: {} })).items;
