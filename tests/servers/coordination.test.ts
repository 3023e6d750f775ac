import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it, onTestFinished, vi } from "vitest";
import { openPostgres } from "../../apps/backend/src/db/postgres";
import { MIGRATIONS_DIR } from "../../apps/backend/src/paths";
import { transact } from "../../apps/backend/src/services";
import { deleteAccount } from "../../apps/backend/src/services/accounts/delete-account";
import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { actionsOn, cardsOf } from "../../apps/backend/src/testing/social";
import { getMyPlans } from "../../packages/shared/src/contract/plans";
import { hourlySets } from "../integration/support/planner-phone";
import { socialPhone } from "../integration/support/social-phone";
import {
  emptyDatabase,
  eventually,
  serverOn,
  serversForSuite,
  socketOn,
  through,
} from "./support/servers";

const [here, there] = serversForSuite(async (databaseUrl) => {
  const servers = await Promise.all(["here", "there"].map((name) => serverOn(databaseUrl, name)));
  for (const { clock } of servers) clock.set("2027-06-01T12:00Z");
  return servers;
});
const { pick, post } = actionsOn(here);
const query = (text, params?) => here.services.database.query(text, params);

async function twoFriends() {
  const [ana, sam] = [await here.signUp(), await here.signUp()];
  await befriend(here, ana, sam);
  return [ana, sam];
}

it("migrates an empty database once when four servers start at the same moment", async () => {
  const url = await emptyDatabase();
  const databases = await Promise.all(Array.from({ length: 4 }, () => openPostgres(url, 2)));
  onTestFinished(() => Promise.all(databases.map((database) => database.close())));
  const { entries } = JSON.parse(readFileSync(join(MIGRATIONS_DIR, "meta/_journal.json"), "utf8"));
  for (const database of databases) {
    expect(await database.query("select from drizzle.__drizzle_migrations")).toHaveLength(
      entries.length,
    );
  }
});

it("carries an event for 5,000 people, far past what one NOTIFY holds", async () => {
  const [first, last] = [await here.signUp(), await here.signUp()];
  const sockets = [await socketOn(there, first), await socketOn(there, last)];
  const userIds = [first.id, ...Array.from({ length: 4998 }, () => randomUUID()), last.id];
  const eventFrom = (userId) => ({ type: "friend.removed", userId });
  const received = [];
  onTestFinished(there.services.bus.subscribe((message) => received.push(message.to?.userIds)));

  // Both servers send at once, and neither's pieces may get among the other's.
  for (const [{ services }, userId] of [
    [here, first.id],
    [there, last.id],
  ]) {
    services.bus.publish({ kind: "socket", to: { userIds }, event: eventFrom(userId) });
  }
  for (const { events } of sockets) {
    await eventually(() => expect(events).toEqual([eventFrom(last.id), eventFrom(first.id)]));
  }
  expect(received).toEqual([userIds, userIds]);
});

it("heals a lost LISTEN connection, and the app catches up on what it missed", async () => {
  const [ana, sam] = await twoFriends();
  const { id, sets } = await addFestival(here, { sets: hourlySets(3) });
  await pick(sam, sets[0]);
  const phone = socialPhone(there, sam);
  const app = await phone.launch();
  const heard = [];
  app.socket.subscribe(({ type }) => heard.push(type));
  app.connect();
  await app.store.sync();
  await eventually(() => expect(heard).toContain("connected"));
  const anasPicks = () => app.store.downloads.copies.get()[id].friendPlans.friendItems;

  // Stored with no event, as if its NOTIFY had gone by while nobody listened.
  await query(
    `insert into schedule_items (user_id, set_id, festival_id, id, updated_at)
     values ($1, $2, $3, $4, '2027-06-01')`,
    [ana.id, sets[1].id, id, randomUUID()],
  );
  expect(anasPicks()).toEqual([]);
  const cut = await query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'there' and query like 'listen%'`);
  expect(cut).toHaveLength(1);
  await eventually(() => expect(anasPicks()).toHaveLength(1));

  await pick(ana, sets[2]);
  await eventually(() => expect(anasPicks()).toHaveLength(2));
  expect(phone.sockets).toHaveLength(2);
});

it.each([
  ["the NOTIFY", here, "pg_notify"],
  ["the look-up of who should hear", there, "friend_links"],
])("delivers an event although %s fails at first", async (_, server, statement) => {
  const [ana, sam] = await twoFriends();
  const { events } = await socketOn(there, sam);
  const { database } = server.services;
  const realQuery = database.query;
  let hasFailed = false;
  const spy = vi.spyOn(database, "query").mockImplementation((text, params) => {
    if (hasFailed || !text.includes(statement)) return realQuery(text, params);
    hasFailed = true;
    return realQuery("select pg_terminate_backend(pg_backend_pid())");
  });
  onTestFinished(() => spy.mockRestore());

  const { id } = await post(ana, "Hello");
  await eventually(() => expect(events).toEqual([{ type: "feed.post", postId: id }]));
  expect(hasFailed).toBe(true);
});

it("keeps no companion whose account the other server is deleting", async () => {
  const [ana, sam] = await twoFriends();
  const { sets } = await addFestival(here, { sets: hourlySets(2) });
  await pick(ana, sets[0], { companions: [sam.id] });
  await pick(ana, sets[1]);

  // The deletion has done all but commit when the writes, which still see Sam, arrive.
  let writes = [];
  await transact(there.services, async ({ db }) => {
    await deleteAccount({ ...there.services, db }, sam.id);
    writes = [pick(ana, sets[0], { note: "Loud" }), pick(ana, sets[1], { companions: [sam.id] })];
    const waiting = `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await eventually(async () =>
      expect(await there.services.database.query(waiting)).not.toHaveLength(0),
    );
  });
  const noCompanions = [{ companions: [] }, { companions: [] }];
  expect(await Promise.all(writes)).toMatchObject(noCompanions);
  expect((await ana.call(getMyPlans)).items).toMatchObject(noCompanions);
});

it("makes each recap once when both servers run their jobs together", async () => {
  const [ana, sam] = await twoFriends();
  const { id, sets } = await addFestival(here, { sets: hourlySets(1) });
  for (const person of [ana, sam]) await pick(person, sets[0]);
  for (const { clock } of [here, there]) clock.set("2027-07-06T12:00Z");
  const { events } = await socketOn(there, sam);

  await Promise.all([here, there, here, there].map((server) => server.runJobs()));
  const recaps = await cardsOf(through(there, sam), { kinds: "recap" });
  expect(recaps.filter(({ person }) => person.id === ana.id)).toHaveLength(1);
  const told = await query(
    "select user_id as id from notices where kind = 'recap.ready' and festival_id = $1",
    [id],
  );
  expect(told.map((row) => row.id).sort()).toEqual([ana.id, sam.id].sort());
  await eventually(() =>
    expect(events.filter(({ type }) => type === "notice.added")).toHaveLength(1),
  );
});
