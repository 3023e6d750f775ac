import { TYPED_NAMES } from "@festival/shared/names/typed-names";
import { expect, test } from "vitest";
import { createOfflineSearch } from "./offline-search";
import { arrangeDownloads } from "./stored-catalog";

const artist = (name) => ({ id: name, name, aliases: [] });

const download = (name, names = []) => ({
  festival: { id: name, name, aliases: [], city: "Leipzig", startsAt: null, endsAt: null },
  lineup: {
    artists: names.map(artist),
    sets: [],
    bookings: names.map((artistId) => ({ artistId, day: null })),
  },
});

const find = createOfflineSearch({
  catalog: arrangeDownloads([
    download("Nachtwerk", [...new Set(TYPED_NAMES.map(([, name]) => name)), "Low", "Kestrel"]),
    download("Kestral Days"),
  ]),
  cachedArtists: ["Lower Dens", "Lowland Hum", "Slowdive", "Low"].map(artist),
  isFollowing: (id) => id === "Lowland Hum",
  isGoing: () => false,
  friendsGoing: () => 0,
  now: () => 0,
});
const artistNames = (text) => find(text, 5).artists.map(({ name }) => name);

test.each(TYPED_NAMES)("offline, %s finds %s first", (typed, name) => {
  expect(artistNames(typed)[0]).toBe(name);
});

test("downloaded and cached artists are listed once: exact, then followed, then the rest", () => {
  expect(artistNames("low")).toEqual(["Low", "Lowland Hum", "Lower Dens"]);
});

test("the festivals that an artist plays come before one that matches by a typo", () => {
  expect(find("kestrl", 5).festivals).toMatchObject([
    { name: "Nachtwerk", featuring: "Kestrel" },
    { name: "Kestral Days", featuring: null },
  ]);
});
