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

/** Gives someone this many more friends, who do nothing. */
export async function addQuietFriends(backend: TestBackend, me: TestUser, count: number) {
  await backend.services.database.query(
    `with people as (
       insert into users (email, handle, display_name, created_at)
       select handle || '@example.com', handle, handle, $3::timestamptz
       from generate_series(1, $2::int) place, left(md5($1::uuid::text || place), 20) handle
       returning id),
     made as (
       insert into friendships (requester_id, addressee_id, status, created_at, responded_at)
       select $1, id, 'accepted', $3, $3 from people returning *)
     insert into friend_links (user_id, friend_id, friendship_id)
     select requester_id, addressee_id, id from made
     union all select addressee_id, requester_id, id from made`,
    [me.id, count, backend.clock.iso()],
  );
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
