import { SOCKET_CLOSE } from "@festival/shared/contract/events";
import {
  answerFriendship,
  endFriendship,
  requestFriendship,
} from "@festival/shared/contract/friends";
import { beforeAll, expect, test } from "vitest";
import { actionsOn, openSocket } from "../../testing/social";
import { backendForSuite } from "../../testing/suite";
import { ROUTES } from "../all";
import { FRIENDS, ROWS, SELF, UNBLOCKED } from "./rows";
import { ROLES, type Scene, setScene } from "./scene";

const backend = backendForSuite();
const endpoints = new Map(
  ROUTES.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

let scene: Scene;
beforeAll(async () => {
  scene = await setScene(backend);
});

test("every route has a row", () => {
  expect(new Set(ROWS.map((row) => row.route))).toEqual(new Set(endpoints.keys()));
});

test("no row allows more than the rules do", () => {
  const allowed = { name: UNBLOCKED, friendsOnly: FRIENDS, own: SELF };
  for (const { route, shows = {} } of ROWS) {
    for (const [kind, roles] of Object.entries(shows)) {
      expect(allowed[kind], route).toEqual(expect.arrayContaining(roles));
    }
  }
});

test("the owner's socket events reach their own devices and their friend, and no one else", async () => {
  const { owner, people, coming } = scene;
  const { pick, post } = actionsOn(backend);
  expect(await (await openSocket(backend, "")).closed).toBe(SOCKET_CLOSE.unauthorized);
  const sockets = await Promise.all(
    Object.entries(people).map(async ([role, person]) => ({
      role,
      ...(await openSocket(backend, await person.accessToken())),
    })),
  );
  // Everyone is going, so everyone hears this, and by then has heard all that came before.
  const lineupChanged = async (lineupVersion) => {
    const event = { type: "lineup.changed", festivalId: coming.id, lineupVersion };
    backend.services.bus.publish({ kind: "socket", to: { festivalId: coming.id }, event });
    for (const { events } of sockets) await expect.poll(() => events).toContainEqual(event);
    return sockets.map(({ role, events }) => ({ role, text: JSON.stringify(events.splice(0)) }));
  };
  const whoHeard = (heard, text) =>
    heard.filter((each) => each.text.includes(text)).map(({ role }) => role);
  await lineupChanged(2);

  await pick(owner, coming.sets[1]);
  const posted = await post(owner, "Another post");
  const heard = await lineupChanged(3);
  expect([whoHeard(heard, owner.id), whoHeard(heard, posted.id)]).toEqual([FRIENDS, FRIENDS]);

  await pick(owner, coming.sets[1], { alertMinutes: 5, note: "Not their business" });
  expect(whoHeard(await lineupChanged(4), owner.id)).toEqual(SELF);

  const passerBy = await backend.signUp();
  const { id } = await passerBy.call(requestFriendship, { body: { addresseeId: owner.id } });
  await owner.call(answerFriendship, { params: { id }, body: { status: "accepted" } });
  await passerBy.call(endFriendship, { params: { id } });
  const overheard = await lineupChanged(5);
  for (const text of [passerBy.id, "friend.", "notice.added"]) {
    expect(whoHeard(overheard, text), text).toEqual(SELF);
  }
});

test.each(ROWS)("$route", async ({ route, input, status, shows, tells }) => {
  const answers = {};
  // Those with the least right go first, so that they meet the thing before its owner deletes it.
  for (const role of ROLES.toReversed()) {
    const answer = await scene.callers[role].send(endpoints.get(route), input?.(scene));
    answers[role] = { status: answer.status, text: JSON.stringify(answer.body) };
  }
  const byRole = (value) => Object.fromEntries(ROLES.map((role) => [role, value(role)]));
  expect(byRole((role) => answers[role].status)).toEqual(
    byRole((role) => status[role] ?? (role === "nobody" ? 401 : status.others)),
  );

  const whoFinds = (texts) =>
    ROLES.filter((role) => texts.some((text) => answers[role].text.includes(text)));
  const found = Object.entries(scene.traces).map(([kind, texts]) => [kind, whoFinds(texts)]);
  expect(Object.fromEntries(found)).toEqual({ name: [], friendsOnly: [], own: [], ...shows });
  if (tells) expect(whoFinds([tells[0]])).toEqual(tells[1]);
});
