import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Share } from "react-native";
import { renderApp, resetPhone } from "../../testing/render-app";

const festival = {
  id: "7",
  name: "Nachtwerk",
  startDate: "2099-07-09",
  endDate: "2099-07-11",
  startsAt: "2099-07-08T22:00:00.000Z",
  endsAt: "2099-07-11T22:00:00.000Z",
  timezone: "Europe/Berlin",
  dayStartHour: 6,
  city: "Leipzig",
  country: "DE",
  lat: 51.34,
  lng: 12.37,
  genres: ["techno"],
  state: "dates",
  source: "test",
  sourcedAt: "2027-01-01T00:00:00.000Z",
  friendsGoing: { count: 0, people: [] },
  followedArtists: { count: 2, names: ["Oda Mint", "Kilo Vera"] },
};
const answers = {
  "GET /festivals": { items: [festival], total: 1, nextCursor: null },
  "GET /festivals/7": {
    festival,
    friends: [],
    editions: [],
    similar: [],
    publicUrl: "https://festivals.example",
  },
};
const button = (name) => screen.findByRole("button", { name });

beforeEach(() => resetPhone());

it("opens a festival from its card, and hands its public link to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderApp("/?sort=match", answers);
  fireEvent.press(await screen.findByText("2 artists you follow"));
  await screen.findByText(/^9–11 July 2099/);
  await waitFor(async () => {
    fireEvent.press(await button("Share"));
    expect(JSON.stringify(share.mock.lastCall)).toContain(
      "https://festivals.example/app/festival/7",
    );
  });
});
