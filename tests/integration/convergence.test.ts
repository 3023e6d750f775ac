import { setTimeout as pause } from "node:timers/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addFestival } from "../../apps/backend/src/testing/fixtures";
import { backendForSuite } from "../../apps/backend/src/testing/suite";
import { stateOf } from "../../apps/mobile/src/offline/plans/state";
import { ALERT_MINUTES, getMyPlans } from "../../packages/shared/src/contract/plans";
import { hourlySets, plannerPhone } from "./support/planner-phone";
import { GOOD_SIGNAL, NO_SIGNAL } from "./support/social-phone";

const backend = backendForSuite({ now: "2027-06-01T12:00Z" });

const step = fc.record({
  phone: fc.nat(1),
  action: fc.constantFrom("alert", "unpick", "note", "follow", "attend", "sync", "restart"),
  target: fc.nat(2),
  minutes: fc.constantFrom(...ALERT_MINUTES),
  status: fc.constantFrom("going", "interested", null),
  following: fc.boolean(),
});
const fate = fc.constantFrom("fine", "lost", "unanswered", "repeated", "late", "slow");

/** Gives each call the next of `fates`. Calls that arrive late are kept in `stragglers`. */
function badLink(fates, stragglers) {
  let calls = 0;
  return async (url, send) => {
    if (url.startsWith("/auth")) return send();
    const next = fates[calls++ % fates.length];
    if (next === "repeated" || next === "late") stragglers.push(send);
    if (next === "lost" || next === "late") return NO_SIGNAL(url, send);
    const response = await send();
    if (next === "slow") await pause(15);
    return next === "unanswered" ? NO_SIGNAL(url, send) : response;
  };
}

const valuesOf = (table, read) =>
  Object.fromEntries(
    Object.entries(table).flatMap(([id, row]) => (read(row) ? [[id, read(row)]] : [])),
  );

test("two devices on a bad link end up with whatever was done last", async () => {
  const festival = await addFestival(backend, { sets: hourlySets(3) });
  const other = await addFestival(backend);
  const summaryOf = ({ items, follows, attendance }) => ({
    alerts: valuesOf(items, (item) => !item.removed && `${item.alertMinutes}`),
    follows: valuesOf(follows, (follow) => follow.following),
    status: attendance[other.id]?.status ?? null,
  });

  async function run(steps, fates) {
    const user = await backend.signUp();
    const phones = [plannerPhone(backend, user), plannerPhone(backend, user)];
    const stragglers = [];
    const model = { alerts: {}, follows: {}, status: null };
    const lastNotes = {};
    for (const phone of phones) {
      await phone.launch();
      phone.link = badLink(fates, stragglers);
    }

    for (const [at, { action, target, minutes, status, following, ...rest }] of steps.entries()) {
      backend.clock.advance(1000);
      const phone = phones[rest.phone];
      const { actions, plans, sync } = phone.store;
      const { id: setId } = festival.sets[target];
      const artist = festival.artists[target];
      const seen = summaryOf(plans.view.get()).alerts[setId];
      if (action === "alert") {
        model.alerts[setId] = `${minutes}`;
        await actions.setAlert(festival.id, setId, minutes);
      } else if (action === "unpick" && seen) {
        model.alerts[setId] = undefined;
        await actions.unpick(festival.id, [setId]);
      } else if (action === "note") {
        // A note leaves the alert as the server has it, which depends on what got there first.
        model.alerts[setId] = seen ? expect.any(String) : "15";
        lastNotes[setId] = `Note ${at}`;
        await actions.editArchive(festival.id, [setId], { note: lastNotes[setId] });
      } else if (action === "follow") {
        model.follows[artist.id] = following || undefined;
        await actions.setFollowing(artist, following);
      } else if (action === "attend") {
        model.status = status;
        await actions.setAttendance(other, status);
      } else if (action === "sync") {
        await Promise.all([sync(), stragglers.pop()?.()]);
      } else if (action === "restart") {
        await phone.launch();
      }
    }

    for (const phone of phones) phone.link = GOOD_SIGNAL;
    for (const { store } of phones) await store.sync();
    await Promise.all(stragglers.map((send) => send()));
    for (const { store } of phones) expect(await store.sync()).toBe(true);

    const server = stateOf(await user.call(getMyPlans));
    expect(summaryOf(server)).toEqual(model);
    for (const { store } of phones) expect(store.plans.view.get()).toEqual(server);

    const stored = await backend.services.database.query(
      "select note from schedule_items where user_id = $1",
      [user.id],
    );
    const offeredBack = phones.flatMap(({ store }) => store.problems.all.get());
    expect([
      ...stored.map(({ note }) => note),
      ...offeredBack.map(({ note }) => note.text),
    ]).toEqual(expect.arrayContaining(Object.values(lastNotes)));
    for (const phone of phones) phone.quit();
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 30 }),
      fc.array(fate, { minLength: 7, maxLength: 20 }),
      run,
    ),
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
});
