import { expect, it, vi } from "vitest";
import { backendForSuite } from "../../apps/backend/src/testing/suite";
import { createConnection } from "../../apps/mobile/src/api/connection";
import { watchReachability } from "../../apps/mobile/src/api/watch-reachability";
import { createSession } from "../../apps/mobile/src/session/session";
import { axiosAdapter, type Interference } from "../../apps/mobile/src/testing/link";
import { phoneStorage } from "../../apps/mobile/src/testing/phone-storage";
import {
  changePassword,
  getMe,
  login,
  refresh,
  register,
} from "../../packages/shared/src/contract/accounts";
import { DAY_MS } from "../../packages/shared/src/time/zone";

const backend = backendForSuite();

const NO_SIGNAL: Interference = () => Promise.reject(new Error("No signal"));
const GOOD_SIGNAL: Interference = (_url, send) => send();

function newPhone() {
  const storage = phoneStorage();
  const keychain = { tokens: undefined };
  const vault = {
    load: async () => keychain.tokens,
    save: async (tokens) => void Object.assign(keychain, { tokens }),
    clear: async () => void Object.assign(keychain, { tokens: undefined }),
  };
  const phone = {
    storage,
    keychain,
    link: GOOD_SIGNAL,
    urls: [],
    async launch() {
      const adapter = axiosAdapter((url, send) => {
        phone.urls.push(url);
        return phone.link(url, send);
      });
      const connection = createConnection({ baseUrl: backend.url, adapter });
      const session = createSession({ connection, storage, vault });
      await session.start();
      async function signIn({ email, password }) {
        await session.signIn(await session.guest.call(login, { body: { email, password } }));
        return session.state.get().user;
      }
      return { connection, session, signIn, state: session.state.get };
    },
  };
  return phone;
}

async function signedInPhone() {
  const person = await backend.signUp();
  const phone = newPhone();
  const app = await phone.launch();
  return { person, phone, app, user: await app.signIn(person) };
}

it("stays signed in when the reply to a refresh is lost, and refreshes once for five calls", async () => {
  const { person, phone, app, user } = await signedInPhone();
  backend.clock.advance(DAY_MS);
  phone.link = async (url, send) => {
    const reply = await send();
    return url === refresh.path ? NO_SIGNAL() : reply;
  };
  await expect(user.api.call(getMe)).rejects.toMatchObject({ reason: "unreachable" });
  expect(app.state().status).toBe("signed-in");

  Object.assign(phone, { link: GOOD_SIGNAL, urls: [] });
  const { api } = (await phone.launch()).state().user;
  const answers = await Promise.all(Array.from({ length: 5 }, () => api.call(getMe)));
  expect(answers.map(({ id }) => id)).toEqual(Array(5).fill(person.id));
  expect(phone.urls.filter((url) => url === refresh.path)).toHaveLength(1);
});

it("starts signed in with no call to the server, on the clock that it last learned", async () => {
  backend.clock.advance(40 * DAY_MS);
  const { person, phone } = await signedInPhone();
  Object.assign(phone, { link: NO_SIGNAL, urls: [] });

  const { user } = (await phone.launch()).state();
  expect(user.profile.get().account.handle).toBe(person.handle);
  expect(Math.abs(user.api.now() - backend.clock.now())).toBeLessThan(5_000);
  expect(phone.urls).toEqual([]);
});

const ours = { "x-server-time": String(Date.now()) };

it.each([
  ["a captive portal's page", { status: 200, headers: {}, data: "<html>" }, "unreachable"],
  ["a captive portal's 401", { status: 401, headers: {}, data: "<html>" }, "unreachable"],
  ["a proxy's 502", { status: 502, headers: {}, data: "Bad gateway" }, "unreachable"],
  ["an answer cut short", { status: 200, headers: ours, data: '{"id":"' }, "unreachable"],
  [
    "our 429",
    { status: 429, headers: ours, data: { code: "rate_limited", message: "Wait" } },
    "busy",
  ],
  ["our 500", { status: 500, headers: ours, data: { code: "internal", message: "Sorry" } }, "busy"],
])("treats %s as a reason to retry, never to sign out", async (_name, reply, reason) => {
  const { phone, app, user } = await signedInPhone();
  phone.link = async () => ({ ...reply });
  const retryLater = { name: "RetryLaterError", reason };
  await expect(user.api.call(getMe)).rejects.toMatchObject(retryLater);
  await expect(user.api.accessToken(user.api.currentAccessToken())).rejects.toMatchObject(
    retryLater,
  );
  expect(app.state().status).toBe("signed-in");
  expect(user.api.reachable.get()).toBe(reason === "busy");
});

it("reports a refusal with the field at fault", async () => {
  const { handle } = await backend.signUp();
  const { session } = await newPhone().launch();
  const body = { handle, displayName: "Two", email: "two@example.com", password: "correct horse" };
  await expect(session.guest.call(register, { body })).rejects.toMatchObject({
    name: "RefusedError",
    status: 409,
    field: "handle",
  });
});

it("notices by itself that the server is back", async () => {
  const { phone, app, user } = await signedInPhone();
  const watch = watchReachability(app.connection);
  phone.link = NO_SIGNAL;
  await expect(user.api.call(getMe)).rejects.toThrow("Can't reach the server");
  phone.link = GOOD_SIGNAL;
  await vi.waitUntil(user.api.reachable.get, { timeout: 10_000 });
  watch.stop();
});

it("shows a second person nothing of the first, whose data waits after the server signs them out", async () => {
  const { person: ana, phone, app, user: first } = await signedInPhone();
  first.reads.setQueryData(["feed"], "Ana's feed");
  await vi.waitUntil(
    async () => (await phone.storage.getItem(`user/${ana.id}/reads`))?.includes("Ana's"),
    10_000,
  );

  const body = { currentPassword: ana.password, newPassword: "another horse" };
  await ana.call(changePassword, { body });
  await expect(first.api.call(getMe)).rejects.toMatchObject({ reason: "signed-out" });
  expect(app.state()).toEqual({ status: "signed-out", expiredEmail: ana.email });

  const sam = await backend.signUp();
  const second = await app.signIn(sam);
  expect(second.reads.getQueryCache().getAll()).toEqual([]);
  phone.urls = [];
  await expect(first.api.call(getMe)).rejects.toMatchObject({ reason: "signed-out" });
  expect(phone.urls).toEqual([]);
  expect((await second.api.call(getMe)).id).toBe(sam.id);

  await second.signOut();
  const back = await app.signIn({ email: ana.email, password: body.newPassword });
  expect(back.reads.getQueryData(["feed"])).toBe("Ana's feed");
});

it.each([
  ["signing out", (user) => user.signOut()],
  ["deleting the account", (user, person) => user.deleteAccount(person.password)],
])("%s erases the person from the phone and ends their tokens", async (_name, leave) => {
  const { person, phone, app, user } = await signedInPhone();
  const { refreshToken } = phone.keychain.tokens;
  const erase = vi.fn();
  user.signOutTasks.add({ erase });
  user.reads.setQueryData(["feed"], "first");
  user.reads.setQueryData(["feed"], "not yet saved");

  await leave(user, person);
  await new Promise((resolve) => setTimeout(resolve, 700));
  expect(app.state()).toEqual({ status: "signed-out" });
  expect(erase).toHaveBeenCalledOnce();
  expect(phone.keychain.tokens).toBeUndefined();
  expect((await phone.storage.getAllKeys()).filter((key) => /^user|^session/.test(key))).toEqual(
    [],
  );
  await expect
    .poll(async () => (await backend.nobody.send(refresh, { body: { refreshToken } })).status)
    .toBe(401);
});

it("signs in and renews with storage full, and is remembered once there is room", async () => {
  const person = await backend.signUp();
  const phone = newPhone();
  const full = vi.spyOn(phone.storage, "setItem").mockRejectedValue(new Error("No space"));
  const user = await (await phone.launch()).signIn(person);
  backend.clock.advance(DAY_MS);
  await user.reads.fetchQuery({ queryKey: ["me"], queryFn: () => user.api.call(getMe) });
  await user.setAccount({ ...user.profile.get().account, displayName: "Renamed" });
  await expect.poll(() => full.mock.calls.some(([key]) => key.endsWith("/reads"))).toBe(true);
  expect(user.reads.getQueryData(["me"])).toMatchObject({ id: person.id });

  full.mockRestore();
  backend.clock.advance(DAY_MS);
  await user.api.call(getMe);
  phone.link = NO_SIGNAL;
  expect((await phone.launch()).state().status).toBe("signed-in");
});

it("asks for a sign-in when the session is damaged, and keeps what waits for it", async () => {
  const { person, phone } = await signedInPhone();
  const draftKey = `user/${person.id}/post-draft`;
  await phone.storage.setItem(draftKey, "Typed");
  for (const key of ["session", "clock-offset"]) await phone.storage.setItem(key, '{"versi');
  const app = await phone.launch();
  expect(app.state().status).toBe("signed-out");
  await (await app.signIn(person)).api.call(getMe);
  expect(await phone.storage.getItem(draftKey)).toBe("Typed");
});
