import { getRecap } from "@festival/shared/contract/archive";
import { beforeEach, expect, test } from "vitest";
import { circleOn, kindsOf, noticesOf, slot } from "../testing/feed";
import { addFestival } from "../testing/fixtures";
import { actionsOn, cardsOf } from "../testing/social";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite();
const { attend, pick } = actionsOn(backend);

beforeEach(() => backend.clock.set("2027-01-10T12:00Z"));

test("the end of a festival turns plans into one recap, which follows the archive", async () => {
  const { me, friend } = await circleOn(backend);
  const festival = await addFestival(backend, { sets: [slot(0), slot(0.5, "Tent"), slot(3)] });
  for (const set of festival.sets) await pick(friend, set);
  backend.clock.set("2027-07-04T21:59Z");
  await backend.runJobs();
  expect(await kindsOf(me)).toEqual(["schedule", "going"]);

  backend.clock.set("2027-07-04T22:00Z");
  expect(await cardsOf(me)).toEqual([]);
  await backend.runJobs();
  const [card, ...others] = await cardsOf(me);
  expect(others).toEqual([]);
  expect(card).toMatchObject({
    kind: "recap",
    setCount: 3,
    totalMinutes: 150,
    topStageName: "Main",
  });
  expect(await cardsOf(friend)).toEqual([card]);

  for (const set of festival.sets) await pick(friend, set, { removed: true });
  expect(await cardsOf(me)).toEqual([]);
  await pick(friend, festival.sets[1]);
  await backend.runJobs();
  expect(await cardsOf(me)).toMatchObject([
    { position: card.position, setCount: 1, topStageName: "Tent" },
  ]);
  expect(await noticesOf(friend)).toMatchObject([{ kind: "recap.ready" }]);

  await attend(friend, festival, null);
  const params = { id: friend.id, festivalId: festival.id };
  expect((await me.send(getRecap, { params })).status).toBe(404);
  expect(await cardsOf(me)).toEqual([]);
});

test.each([
  ["picks that find a signal days later make a card", "2027-07-07", 1],
  ["old history makes no card", "2027-09-01", 0],
])("%s", async (_, day, count) => {
  const { me, friend } = await circleOn(backend);
  const festival = await addFestival(backend, { sets: [slot(0)] });
  backend.clock.set(day);
  await pick(friend, festival.sets[0]);
  await backend.runJobs();
  expect(await cardsOf(me, { kinds: ["recap"] })).toHaveLength(count);
});
