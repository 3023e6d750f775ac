import { act, fireEvent, screen } from "expo-router/testing-library";
import { ANA, renderApp, resetPhone } from "../../testing/render-app";

const at = "2027-01-01T00:00:00.000Z";
const person = { ...ANA, id: "5d0c1f7e-2b7a-4f55-8a31-9c6e0d4b7a12", displayName: "Sam Okafor" };
const festival = {
  id: "1",
  name: "Nachtwerk",
  startDate: "2099-07-09",
  endDate: "2099-07-11",
  endsAt: "2099-07-11T22:00:00.000Z",
  timezone: "Europe/Berlin",
  dayStartHour: 6,
  city: "Leipzig",
  genres: ["techno"],
  state: "timetable",
};
const set = {
  id: "1",
  billing: "Oda Mint",
  startsAt: "2099-07-09T19:00:00.000Z",
  endsAt: "2099-07-09T20:00:00.000Z",
  colorHex: "#A78BFA",
  fit: "free",
};
const photo = { url: `/media/${person.id}`, width: 900, height: 600, placeholder: "L6PZfSi_.AyE" };
const post = {
  id: ANA.id,
  author: person,
  text: "Come find us",
  photos: [photo, photo],
  photoUrls: [photo.url],
  festival,
  createdAt: at,
  arrivedAt: at,
  reactionCount: 0,
  reacted: false,
  replyCount: 0,
};

const CARDS = [
  { kind: "post", post },
  { kind: "going", going: [person], goingCount: 4, interested: [], interestedCount: 0 },
  { kind: "schedule", sets: [set], setCount: 1, matchCount: 0, clashCount: 0 },
  { kind: "recap", setCount: 17, totalMinutes: 1140, topStageName: null },
  { kind: "history", festivalCount: 2, festivals: [{ name: "Hollow Oak", year: 2019 }] },
  { kind: "news", topic: "timetable", artistCount: 0, followedArtists: [], followedCount: 0 },
].map((card, index) => ({ id: card.kind, position: 9 - index, at, person, festival, ...card }));

it("draws every kind of card, and the photo viewer, with native views", async () => {
  await resetPhone();
  await renderApp("/feed", { "GET /feed": { items: CARDS, nextCursor: null, readPosition: 0 } });
  await act(() => jest.advanceTimersByTimeAsync(500));
  for (const sentence of [
    "Sam posted about Nachtwerk",
    "Sam and 3 others are going",
    "Sam planned 1 set at Nachtwerk",
    "Sam's recap of Nachtwerk",
    "Sam added 2 past festivals",
    "Set times are out",
  ]) {
    expect(screen.getByText(sentence)).toBeTruthy();
  }

  fireEvent.press(screen.getByRole("button", { name: "Open photo 2 of 2" }));
  expect(await screen.findByText("2 of 2")).toBeTruthy();
});
