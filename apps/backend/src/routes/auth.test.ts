import {
  changePassword,
  getMe,
  login,
  logout,
  refresh,
  register,
  resetPassword,
} from "@festival/shared/contract/accounts";
import { DAY_MS, HOUR_MS } from "@festival/shared/time/zone";
import { describe, expect, it } from "vitest";
import { issueResetCode } from "../services/accounts/passwords";
import { testClient } from "../testing/client";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite({ env: { RATE_LIMITS: "on" } });
const holding = (accessToken) => testClient(backend.url, async () => accessToken);
const signIn = ({ email, password }) => backend.nobody.send(login, { body: { email, password } });

describe("registering", () => {
  const form = { email: "x@example.com", password: "long enough", displayName: "X", handle: "xxx" };

  it("takes an e-mail and handle as people type them", async () => {
    const typed = { email: " Ana@Example.COM ", handle: " @Ana_K ", displayName: " Ana  K " };
    const { user } = await backend.nobody.call(register, { body: { ...form, ...typed } });
    expect(user).toMatchObject({ email: "ana@example.com", handle: "ana_k", displayName: "Ana K" });
    expect((await signIn({ ...form, email: "ANA@example.com " })).status).toBe(200);
  });

  it.each([
    ["handle", { handle: "@Taken_handle" }],
    ["email", { email: "Taken_email@example.com" }],
  ])("answers 409 and names a duplicate %s", async (field, duplicate) => {
    await backend.signUp(`taken_${field}`);
    const answer = await backend.nobody.send(register, { body: { ...form, ...duplicate } });
    expect(answer).toMatchObject({ status: 409, body: { code: "conflict", field } });
  });

  it.each([
    ["handle", "no spaces"],
    ["email", "nowhere"],
    ["password", "short"],
    ["displayName", "nul\0"],
  ])("names a bad %s", async (field, value) => {
    const answer = await backend.nobody.send(register, { body: { ...form, [field]: value } });
    expect(answer).toMatchObject({ status: 400, body: { field } });
  });
});

describe("sessions", () => {
  it("expires an access token, and lets a refresh be repeated", async () => {
    const user = await backend.signUp();
    const old = holding(await user.accessToken());
    await old.call(getMe);
    backend.clock.advance(HOUR_MS);
    expect((await old.send(getMe)).status).toBe(401);

    const body = { refreshToken: user.refreshToken };
    await backend.nobody.call(refresh, { body });
    const { accessToken } = await backend.nobody.call(refresh, { body });
    expect(await holding(accessToken).call(getMe)).toMatchObject({ id: user.id });
  });

  it("ends both tokens at sign-out", async () => {
    const user = await backend.signUp();
    const client = holding(await user.accessToken());
    await client.call(getMe);
    const body = { refreshToken: user.refreshToken };
    await backend.nobody.call(logout, { body });
    expect((await client.send(getMe)).status).toBe(401);
    expect((await backend.nobody.send(refresh, { body })).status).toBe(401);
  });

  it("keeps the web's refresh token in an HttpOnly cookie that needs the app's header", async () => {
    const { email, password } = await backend.signUp();
    const post = (path, headers, body = {}) =>
      fetch(backend.url + path, { method: "POST", headers, body: JSON.stringify(body) });
    const web = { "x-token-transport": "cookie" };
    const response = await post("/auth/login", web, { email, password });
    expect((await response.json()).refreshToken).toBeNull();
    const cookie = response.headers.get("set-cookie");
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect((await post("/auth/refresh", { ...web, cookie })).status).toBe(200);
    expect((await post("/auth/refresh", { cookie })).status).toBe(401);
  });
});

describe("passwords", () => {
  it("slows guessing on one account without locking out its neighbours", async () => {
    const [victim, neighbour] = [await backend.signUp(), await backend.signUp()];
    for (let guess = 0; guess < 10; guess++) {
      expect((await signIn({ ...victim, password: "wrong" })).status).toBe(401);
    }
    const limited = await signIn(victim);
    expect(limited.status).toBe(429);
    expect(Number(limited.headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await signIn(neighbour)).status).toBe(200);
  });

  it("signs out other devices on a change", async () => {
    const user = await backend.signUp();
    const otherDevice = holding((await signIn(user)).body.accessToken);
    const newPassword = "a newer one";
    const wrong = await user.send(changePassword, { body: { currentPassword: "no", newPassword } });
    expect(wrong).toMatchObject({ status: 403, body: { field: "currentPassword" } });

    await user.call(changePassword, { body: { currentPassword: user.password, newPassword } });
    expect((await user.send(getMe)).status).toBe(200);
    expect((await otherDevice.send(getMe)).status).toBe(401);
    expect((await signIn({ ...user, password: newPassword })).status).toBe(200);
  });

  it("resets with a code once, for its owner, within a day", async () => {
    const [user, other] = [await backend.signUp(), await backend.signUp()];
    const reset = async (email, code) =>
      (
        await backend.nobody.send(resetPassword, {
          body: { email, code, password: "brand new one" },
        })
      ).status;
    const stale = await issueResetCode(backend.services, user.id);
    backend.clock.advance(DAY_MS + 1);
    expect(await reset(user.email, stale)).toBe(403);

    const code = await issueResetCode(backend.services, user.id);
    expect(await reset(other.email, code)).toBe(403);
    expect(await reset(user.email, ` ${code.toLowerCase()} `)).toBe(200);
    expect(await reset(user.email, code)).toBe(403);
    expect((await user.send(getMe)).status).toBe(401);
  });
});
