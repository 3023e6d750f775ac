import { act, fireEvent, screen } from "expo-router/testing-library";
import { ANA, renderApp, resetPhone } from "../../testing/render-app";

const jade = {
  id: "3",
  name: "Jade Fontaine",
  mbid: null,
  genres: ["techno"],
  aliases: [],
  isSample: false,
  following: false,
  next: null,
  festivalCount: 0,
};
// Any call left unanswered would put the app offline.
const answers = {
  "GET /me": ANA,
  "GET /me/plans": {
    ...{ items: [], attendance: [], follows: [], pastEditions: [], friends: [] },
    ...{ festivals: [], stages: [], sets: [], artists: [] },
  },
  "GET /me/badges": {},
  "GET /feed": { items: [], nextCursor: null, readPosition: 0 },
  "GET /search": { festivals: [], artists: [jade], people: [], nextCursor: null },
  "GET /search/ideas": { festivals: [], artists: [] },
};

beforeEach(() => resetPhone());

it("searches from the second letter, marks the match and remembers the search", async () => {
  const calls = await renderApp("/search?type=artists", answers);
  const field = await screen.findByPlaceholderText("Artist or band");
  const type = async (text) => {
    fireEvent.changeText(field, text);
    for (let step = 0; step < 3; step++) await act(() => jest.advanceTimersByTimeAsync(100));
  };

  await type("j");
  expect(calls.map(({ name }) => name)).not.toContain("GET /search");
  await type("ja");
  expect(await screen.findByTestId("matched")).toHaveTextContent("Ja");
  expect(screen.getByRole("button", { name: "Follow Jade Fontaine" })).toBeOnTheScreen();

  fireEvent(field, "submitEditing");
  await type("");
  expect(await screen.findByRole("button", { name: "Remove ja" })).toBeOnTheScreen();
});
