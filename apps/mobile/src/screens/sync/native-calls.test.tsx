import * as Notifications from "expo-notifications";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { ANA, renderApp, resetPhone } from "../../testing/render-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => "file:///recap.jpg" }));

const MINUTE_MS = 60_000;

/** My plans, with one hour-long set that starts at `startMs`. */
function plansWithSetAt(startMs) {
  const at = (minutes) => new Date(startMs + minutes * MINUTE_MS).toISOString();
  const date = at(0).slice(0, 10);
  const mine = { userId: ANA.id, festivalId: "1", updatedAt: at(-999) };
  return {
    items: [{ ...mine, id: ANA.id, setId: "3", alertMinutes: 10, companions: [], removed: false }],
    attendance: [{ ...mine, status: "going" }],
    festivals: [
      {
        ...{ id: "1", name: "Nachtwerk", city: "Leipzig", country: "DE", genres: [] },
        ...{ startDate: date, endDate: date, startsAt: at(-60), endsAt: at(120) },
        ...{ timezone: "UTC", dayStartHour: 6, state: "timetable", lineupVersion: 1 },
      },
    ],
    stages: [{ id: "2", festivalId: "1", name: "Kiln", colorHex: "#A78BFA" }],
    sets: [
      {
        ...{ id: "3", festivalId: "1", stageId: "2", billing: "Oda Mint", artistIds: [] },
        ...{ startsAt: at(0), endsAt: at(60), cancelled: false },
      },
    ],
    ...{ follows: [], pastEditions: [], artists: [], friends: [] },
  };
}

beforeEach(() => resetPhone());

it("acceptance check 3: the system is given the alert, and a tap on it opens My Schedule", async () => {
  const startMs = Date.now() + 12 * MINUTE_MS;
  await renderApp("/search", { "GET /me/plans": plansWithSetAt(startMs) });
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());

  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request).toMatchObject({
    identifier: "set-3",
    content: { title: "Oda Mint starts in 10 min" },
    trigger: { type: "date", date: startMs - 10 * MINUTE_MS, channelId: "set-alerts" },
  });
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels.includes("set-alerts")).toBe(Platform.OS === "android");

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onTap({ notification: { request } }));
  expect(await screen.findByRole("tab", { name: "My Schedule", selected: true })).toBeOnTheScreen();
});

it("hands a recap's image to the share sheet", async () => {
  const plans = plansWithSetAt(Date.now() - 300 * MINUTE_MS);
  await renderApp(`/person/${ANA.id}/recap/1`, { "GET /me/plans": plans });
  fireEvent.press(await screen.findByRole("button", { name: "Share image" }));
  fireEvent.press(await screen.findByRole("button", { name: "Share" }));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      "file:///recap.jpg",
      expect.objectContaining({ mimeType: "image/jpeg", dialogTitle: "Nachtwerk recap" }),
    ),
  );
});
