import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE } from "@festival/shared/contract/events";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { observable } from "../lib/observable";
import { createSocket } from "./socket";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = vi.advanceTimersByTimeAsync;

async function dialled() {
  let tokenNumber = 1;
  const api = {
    baseUrl: "https://festival.test",
    now: () => Date.now(),
    reachable: observable(true),
    currentAccessToken: () => `token ${tokenNumber}`,
    async accessToken(rejected) {
      if (rejected === api.currentAccessToken()) tokenNumber += 1;
      return api.currentAccessToken();
    },
  };
  const lines = [];
  const socket = createSocket(api, (url) => {
    const line = {
      url,
      tokens: [],
      close: vi.fn(),
      send: (text) => line.tokens.push(JSON.parse(text).token),
      say: (type) => line.onmessage({ data: JSON.stringify({ type }) }),
      accept() {
        line.onopen();
        line.say("ready");
      },
    };
    lines.push(line);
    return line;
  });
  const events = [];
  socket.subscribe((event) => events.push(event));
  const stop = socket.start();
  await pass(0);
  lines[0].accept();
  return { api, socket, lines, events, stop };
}

it("stays open while heartbeats come, and dials again when they stop", async () => {
  const { api, lines, events } = await dialled();
  await api.accessToken("token 1");
  for (let beat = 0; beat < 4; beat++) {
    await pass(HEARTBEAT_INTERVAL_MS);
    lines[0].say("heartbeat");
  }
  expect(lines).toMatchObject([{ url: "wss://festival.test/ws", tokens: ["token 1", "token 2"] }]);

  await pass(2 * HEARTBEAT_INTERVAL_MS + 1000);
  expect(lines[0].close).toHaveBeenCalled();
  lines[1].accept();
  expect(events).toEqual([
    { type: "connected", isFirst: true },
    { type: "connected", isFirst: false },
  ]);
});

it("renews a rejected token, and waits longer after each failure", async () => {
  const { lines } = await dialled();
  lines[0].onclose({ code: SOCKET_CLOSE.unauthorized });
  await pass(1000);
  lines[1].onopen();
  expect(lines[1].tokens).toEqual(["token 2"]);

  for (const waitMs of [2000, 4000, 8000]) {
    const count = lines.length;
    lines.at(-1).onclose({ code: 1006 });
    await pass(waitMs / 2 - 1);
    expect(lines).toHaveLength(count);
    await pass(waitMs / 2 + 1);
    expect(lines).toHaveLength(count + 1);
  }
});

it("gives way to my other devices until the app is opened, and stays shut once stopped", async () => {
  const { socket, lines, stop } = await dialled();
  lines[0].onclose({ code: SOCKET_CLOSE.replaced });
  await pass(600_000);
  expect(lines).toHaveLength(1);
  socket.wake();
  await pass(0);
  expect(lines).toHaveLength(2);

  stop();
  await pass(600_000);
  expect(lines).toHaveLength(2);
});
