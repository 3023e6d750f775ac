import {
  countNewCards,
  getFeed,
  listFeedFestivals,
  markFeedRead,
} from "@festival/shared/contract/feed";
import { endFriendship, setMuted } from "@festival/shared/contract/friends";
import { getBadges } from "@festival/shared/contract/notices";
import { downloadFestival, putPastEdition } from "@festival/shared/contract/plans";
import { deletePost } from "@festival/shared/contract/posts";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { addQuietFriends, circleOn, kindsOf, slot } from "../testing/feed";
import { addFestival } from "../testing/fixtures";
import { actionsOn, cardsOf } from "../testing/social";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite();
const { attend, pick, post, stamp } = actionsOn(backend);

beforeEach(() => backend.clock.set("2027-01-10T12:00Z"));

async function readOn(user, page) {
  const cards = [...page.items];
  for (let cursor = page.nextCursor; cursor; ) {
    const next = await user.call(getFeed, { query: { cursor, limit: page.items.length } });
    if (next.nextCursor) expect(next.items).toHaveLength(page.items.length);
    cards.push(...next.items);
    cursor = next.nextCursor;
  }
  return cards;
}

describe("paging", () => {
  test("each surviving card appears once when cards come and go between pages", async () => {
    const { me, friend } = await circleOn(backend);
    const frozen = vi.spyOn(backend.clock, "now").mockReturnValue(backend.clock.now());
    const ids = [];
    for (let count = 0; count < 45; count++) ids.unshift((await post(friend, `Post ${count}`)).id);
    frozen.mockRestore();

    const first = await me.call(getFeed, { query: { limit: 20 } });
    for (const text of ["New", "Newer", "Newest"]) await post(friend, text);
    const [deleted] = ids.splice(30, 1);
    await friend.call(deletePost, { params: { id: deleted } });

    expect((await readOn(me, first)).map((card) => card.post.id)).toEqual(ids);
  });

  const moves = ["joins", "leaves", "returns", "leaves and returns"];
  test.each(moves.flatMap((move) => [0, 200].map((others) => [move, others])))(
    "a Going card appears once when a friend %s between pages, with %i other friends",
    async (move, others) => {
      const { me, friends } = await circleOn(backend, 2);
      await addQuietFriends(backend, me, others);
      const [early, late] = friends;
      const festival = await addFestival(backend);
      await attend(early, festival, "going");
      for (const text of ["A", "B", "C"]) await post(early, text);
      if (move !== "joins") await attend(late, festival, "going");
      if (move === "returns") await attend(late, festival, null);

      const first = await me.call(getFeed, { query: { limit: 2 } });
      if (move.startsWith("leaves")) await attend(late, festival, null);
      if (move !== "leaves") await attend(late, festival, "going");

      const kinds = (await readOn(me, first)).map((card) => card.kind);
      expect(kinds.sort()).toEqual(["going", "post", "post", "post"]);
    },
  );

  test("a page is full, and one query, however many rows are hidden or no longer true", async () => {
    const { me, friend } = await circleOn(backend);
    const stranger = await backend.signUp();
    for (const text of ["A", "B", "C", "D"]) await post(friend, text);
    for (let count = 0; count < 8; count++) {
      const festival = await addFestival(backend);
      await attend(friend, festival, "going");
      await attend(friend, festival, null);
      for (const text of ["1", "2", "3", "4"]) await post(stranger, text);
    }
    const query = vi.spyOn(backend.services.database, "query");
    const page = await me.call(getFeed, { query: { limit: 3 } });
    expect(query.mock.calls.filter(([text]) => !text.includes("sessions"))).toHaveLength(1);
    query.mockRestore();
    expect(page.items.map((card) => card.post.text)).toEqual(["D", "C", "B"]);
    expect(await readOn(me, page)).toHaveLength(4);
  });

  test("a cursor from elsewhere is refused", async () => {
    const answer = await (await backend.signUp()).send(getFeed, { query: { cursor: "1e9.x" } });
    expect(answer).toMatchObject({ status: 400, body: { field: "cursor" } });
  });
});

describe("plans", () => {
  test("a Going card is the same when strangers far outnumber my friends there", async () => {
    const { me, friends } = await circleOn(backend, 2);
    const festival = await addFestival(backend);
    await attend(friends[0], festival, "going");
    await attend(friends[1], festival, "interested");
    const cards = await cardsOf(me);
    expect(cards).toMatchObject([{ goingCount: 1, interestedCount: 1 }]);
    for (let count = 0; count < 12; count++)
      await attend(await backend.signUp(), festival, "going");
    expect(await cardsOf(me)).toEqual(cards);
  });

  test("a Going card is the same with over 200 friends, and moves for no one else", async () => {
    const { me, friends } = await circleOn(backend, 5);
    const [early, late, muted, former, undecided] = friends;
    const festival = await addFestival(backend);
    await attend(early, festival, "going");
    await post(early, "Before");
    await attend(late, festival, "interested");
    await post(early, "After");
    for (const other of [muted, former, undecided, await backend.signUp()]) {
      await attend(other, festival, "going");
    }
    await me.call(setMuted, { params: { id: muted.id }, body: { muted: true } });
    await former.call(endFriendship, { params: { id: former.friendshipId } });
    await attend(undecided, festival, null);
    const cards = await cardsOf(me);
    expect(cards).toMatchObject([
      { kind: "post" },
      { going: [{ id: early.id }], interested: [{ id: late.id }] },
      { kind: "post" },
    ]);
    await addQuietFriends(backend, me, 200);
    expect(await cardsOf(me)).toEqual(cards);
  });

  test("eight friends going make one card, which toggling never bumps", async () => {
    const { me, friends, friend } = await circleOn(backend, 8);
    const festival = await addFestival(backend);
    for (const each of friends) await attend(each, festival, "going");
    await post(friend, "Later");
    const before = await cardsOf(me);
    for (let count = 0; count < 5; count++) {
      await attend(friend, festival, null);
      await attend(friend, festival, "going");
    }
    expect(await cardsOf(me)).toEqual(before);
    expect(before.map((card) => card.kind)).toEqual(["post", "going"]);
    expect(before[1].going.map((person) => person.id)).toEqual(
      friends.map(({ id }) => id).reverse(),
    );

    await attend(friend, festival, "interested");
    expect((await cardsOf(me))[1]).toMatchObject({ goingCount: 7, interestedCount: 1 });
    for (const each of friends) await attend(each, festival, null);
    expect(await kindsOf(me)).toEqual(["post"]);
  });

  test("25 past festivals and 40 picks make one history card and one schedule card", async () => {
    const { me, friend } = await circleOn(backend);
    for (let year = 2002; year < 2026; year++) {
      const dates = { startDate: `${year}-07-02`, endDate: `${year}-07-04` };
      await attend(friend, await addFestival(backend, dates), "went");
    }
    const coming = await addFestival(backend, {
      sets: Array.from({ length: 40 }, (_, hour) => slot(hour)),
    });
    const params = { seriesId: coming.seriesId, year: 2026 };
    await friend.call(putPastEdition, { params, body: { went: true, updatedAt: stamp() } });
    for (const set of coming.sets) await pick(friend, set);
    await backend.runJobs();

    expect(await cardsOf(me)).toMatchObject([
      { kind: "schedule", setCount: 40 },
      { kind: "going", goingCount: 1 },
      {
        kind: "history",
        festivalCount: 25,
        festivals: [{ year: 2026 }, { year: 2025 }, { year: 2024 }],
      },
    ]);
    expect(await cardsOf(friend)).toEqual([]);
  });

  test("a schedule card counts matches and clashes, changes in place and goes with the last pick", async () => {
    const { me, friend } = await circleOn(backend);
    const festival = await addFestival(backend, {
      sets: [slot(0), slot(1), slot(2), slot(4), slot(2.5, "Tent")],
    });
    const [shared, backToBack, clashing, free, mine] = festival.sets;
    await pick(friend, shared);
    const [first] = await cardsOf(me, { kinds: ["schedule"] });
    for (const set of [free, clashing, backToBack]) await pick(friend, set);
    for (const set of [shared, mine]) await pick(me, set);

    const [card] = await cardsOf(me, { kinds: ["schedule"] });
    expect(card).toMatchObject({
      id: first.id,
      position: first.position,
      matchCount: 1,
      clashCount: 1,
    });
    expect(card.sets.map((set) => set.fit)).toEqual(["match", "free", "clash", "free"]);

    for (const set of festival.sets) await pick(friend, set, { removed: true });
    expect(await kindsOf(me)).toEqual(["going"]);
    await pick(friend, free);
    expect((await cardsOf(me))[0].position).toBe(first.position);
  });

  test("after unfriending, their cards and picks leave the feed and the download", async () => {
    const { me, friend } = await circleOn(backend);
    const festival = await addFestival(backend, { sets: [slot(0)] });
    await pick(friend, festival.sets[0]);
    await post(friend, "Hello");
    const download = (query) => me.call(downloadFestival, { params: { id: festival.id }, query });
    const { picksVersion, friendItems } = await download({});
    expect(friendItems).toHaveLength(1);
    expect(await kindsOf(me)).toEqual(["post", "schedule", "going"]);

    await friend.call(endFriendship, { params: { id: friend.friendshipId } });
    expect(await cardsOf(me)).toEqual([]);
    expect(await download({ picksVersion })).toMatchObject({ friendItems: [], friends: [] });
  });
});

describe("reading", () => {
  test("filters by kind and festival, and muting", async () => {
    const { me, friends } = await circleOn(backend, 2);
    const [loud, quiet] = friends;
    const [here, there] = [await addFestival(backend), await addFestival(backend)];
    await attend(quiet, here, "going");
    await attend(loud, here, "going");
    await post(loud, "Here", { festivalId: here.id });
    await post(loud, "There", { festivalId: there.id });
    expect(await kindsOf(me, { kinds: ["post"] })).toEqual(["post", "post"]);
    expect(await kindsOf(me, { festivalId: here.id })).toEqual(["post", "going"]);
    expect((await me.call(listFeedFestivals)).items.map(({ id }) => id)).toEqual([
      there.id,
      here.id,
    ]);

    await me.call(setMuted, { params: { id: loud.id }, body: { muted: true } });
    expect(await cardsOf(me)).toMatchObject([{ going: [{ id: quiet.id }] }]);
    await me.call(setMuted, { params: { id: loud.id }, body: { muted: false } });
    expect(await cardsOf(me)).toHaveLength(3);
  });

  test("the read marker only moves up, and new cards are counted without my own posts", async () => {
    const { me, friend } = await circleOn(backend);
    for (const text of ["One", "Two"]) await post(friend, text);
    const [newest, oldest] = await cardsOf(me);
    expect((await me.call(getBadges)).newCards).toBe(2);
    for (const { position } of [newest, oldest])
      await me.call(markFeedRead, { body: { position } });
    expect((await me.call(getFeed, { query: { kinds: ["news"] } })).readPosition).toBe(
      newest.position,
    );

    await me.call(markFeedRead, { body: { position: 1e12 } });
    await post(me, "Mine");
    await post(friend, "Three");
    expect((await me.call(getBadges)).newCards).toBe(1);
    expect(await me.call(countNewCards, { query: { after: oldest.position } })).toEqual({
      count: 2,
    });
  });
});
