import { expect, it } from "vitest";
import { answerFriendship, requestFriendship } from "../../packages/shared/src/contract/friends";
import { getMyPlans } from "../../packages/shared/src/contract/plans";
import { LIMITS } from "../../packages/shared/src/limits";
import { cappedServer, refusal } from "./support/capped-server";

const server = cappedServer("postgres", 256);

it("a friend after the 5,000th", async () => {
  const { site, editor: me } = server;
  await site.query(`
    with person as (
      insert into users (email, handle, display_name, password_hash, created_at)
      select n || '@example.com', 'friend_' || n, 'Friend', '', now()
      from generate_series(2, ${LIMITS.friends}) n returning id),
    friendship as (
      insert into friendships (requester_id, addressee_id, status, created_at, responded_at)
      select '${me.id}', id, 'accepted', now(), now() from person returning *)
    insert into friend_links (user_id, friend_id, friendship_id)
    select requester_id, addressee_id, id from friendship
    union all select addressee_id, requester_id, id from friendship`);
  async function askedByAnother() {
    const other = await site.signUp();
    const { id } = await other.call(requestFriendship, { body: { addresseeId: me.id } });
    return { params: { id }, body: { status: "accepted" } };
  }
  await me.call(answerFriendship, await askedByAnother());

  const oneMore = await askedByAnother();
  const full = refusal(409, /5,000 friends/);
  expect(await server.within(50, () => me.send(answerFriendship, oneMore))).toMatchObject(full);
  const body = { addresseeId: (await site.signUp()).id };
  expect(await me.send(requestFriendship, { body })).toMatchObject(full);
  expect((await me.call(getMyPlans)).friends).toHaveLength(LIMITS.friends);
});
