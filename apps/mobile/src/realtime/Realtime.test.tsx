import * as Notifications from "expo-notifications";
import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { ANA, renderApp, resetPhone } from "../testing/render-app";

const REQUEST = {
  id: "7",
  kind: "friend.request",
  createdAt: "2027-01-01T00:00:00.000Z",
  read: false,
  person: { ...ANA, id: "5d0c1f7e-2b7a-4f55-8a31-9c6e0d4b7a12", displayName: "Sam" },
};

async function connectWithRequestWaiting({ granted }) {
  jest.clearAllMocks();
  await resetPhone();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });
  const calls = await renderApp("/feed", {
    "PUT /me/devices": undefined,
    "GET /notices": { items: [REQUEST], nextCursor: null },
  });
  await act(() => jest.advanceTimersByTimeAsync(2000));
  const socket = WebSocket.mock.instances.at(-1);
  await act(async () => {
    socket.onopen();
    socket.onmessage({ data: JSON.stringify({ type: "ready" }) });
    await jest.advanceTimersByTimeAsync(100);
  });
  return { calls, socket };
}

it("records the device and turns a notice into a local notification", async () => {
  const { calls, socket } = await connectWithRequestWaiting({ granted: true });
  expect(socket.send).toHaveBeenCalledWith(JSON.stringify({ type: "auth", token: "access" }));
  expect(calls.find(({ name }) => name === "PUT /me/devices").body).toEqual({
    pushToken: expect.stringMatching(/^local:/),
    platform: Platform.OS,
  });
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        identifier: "notice-7",
        content: { title: "Sam wants to be friends", data: { href: "/friends?tab=requests" } },
        trigger: Platform.OS === "android" ? { channelId: "notices" } : null,
      },
    ],
  ]);
});

it("shows the notice in the app when notifications are denied", async () => {
  await connectWithRequestWaiting({ granted: false });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(screen.getByText("Sam wants to be friends")).toBeTruthy();
});
