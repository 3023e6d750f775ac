import { selectionAsync } from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { renderApp, resetPhone } from "../../testing/render-app";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => {}) }));

const festival = {
  id: "1",
  name: "Nachtwerk",
  startDate: "2099-07-10",
  endDate: "2099-07-11",
  startsAt: "2099-07-09T22:00:00.000Z",
  endsAt: "2099-07-11T22:00:00.000Z",
  timezone: "Europe/Amsterdam",
  dayStartHour: 6,
  city: "Amsterdam",
  country: "NL",
  genres: [],
  lineupVersion: 1,
};
const set = (id, billing, stageId, from, to) => ({
  ...{ id, billing, stageId, festivalId: "1", artistIds: [], cancelled: false },
  startsAt: `2099-07-10T${from}:00.000Z`,
  endsAt: `2099-07-10T${to}:00.000Z`,
});
const download = {
  festival,
  stages: [
    { id: "1", festivalId: "1", name: "Kiln", colorHex: "#A78BFA" },
    { id: "2", festivalId: "1", name: "Dock", colorHex: "#4CA7E8" },
  ],
  sets: [
    set("1", "Oda Mint", "1", "19:00", "22:00"),
    set("2", "Tessellate", "2", "20:00", "21:00"),
  ],
  artists: [],
  bookings: [],
  picksVersion: "1",
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(300));
async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

it("toggles sets with a haptic tick, and shows them on My Schedule with no signal", async () => {
  await resetPhone();
  await renderApp("/festival/1/lineup", { "GET /festivals/1/download": download });
  await settle();

  await press(/^Oda Mint, 21:00–00:00, Kiln/);
  await press(/^Tessellate, /);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
  expect(screen.getAllByRole("button", { name: /, clash/, selected: true })).toHaveLength(2);
  await press(/^Tessellate, /);
  expect(screen.queryByText("Clash")).toBeNull();

  await press("My Schedule");
  expect(screen).toHavePathname("/schedule");
  expect(screen.getByText("Kiln · 21:00–00:00")).toBeOnTheScreen();
  expect(screen.queryByText("Tessellate")).toBeNull();
});
