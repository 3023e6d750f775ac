import { listSearchIdeas, type SearchKind, search } from "@festival/shared/contract/search";
import { TYPED_NAMES } from "@festival/shared/names/typed-names";
import { eq } from "drizzle-orm";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { users } from "../db/schema/accounts";
import { artists } from "../db/schema/catalog";
import { artistFollows, attendance } from "../db/schema/plans";
import { searchWriters } from "../db/schema/search";
import { blocks, friendships } from "../db/schema/social";
import { Refusal } from "../errors";
import { transact } from "../services";
import { spend } from "../services/rate-limits";
import { guideOf } from "../services/search/guide";
import { indexNames } from "../services/search/name-index";
import type { TestUser } from "../testing/backend";
import { addArtist, addFestival, befriend } from "../testing/fixtures";
import { backendForSuite } from "../testing/suite";

const NOW = "2027-01-06T12:00:00.000Z";
const backend = backendForSuite({ now: NOW, env: { RATE_LIMITS: "on" } });
let me: TestUser;

beforeAll(async () => {
  me = await backend.signUp("viewer");
});

const find = (q: string, type?: SearchKind) => me.call(search, { query: { q, type } });
const artistNames = async (q: string) => (await find(q)).artists.map(({ name }) => name);
const festivalNames = async (q: string) => (await find(q)).festivals.map(({ name }) => name);
const handles = async (q: string) => (await find(q)).people.map(({ handle }) => handle);

const addArtists = (names: string[], popularity = 0) =>
  transact(backend.services, async (work) => {
    const rows = names.map((name) => ({ name, nameKey: name, popularity, updatedAt: NOW }));
    const added = await work.db.insert(artists).values(rows).returning();
    await indexNames(work, "artists", idsOf(added));
    return added;
  });

const addPeople = (namesByHandle: Record<string, string>) =>
  transact(backend.services, async (work) => {
    const rows = Object.entries(namesByHandle).map(([handle, displayName]) => ({
      handle,
      displayName,
      email: `${handle}@example.com`,
      avatarUrl: `/media/${handle}`,
      createdAt: NOW,
    }));
    const added = await work.db.insert(users).values(rows).returning();
    await indexNames(work, "people", idsOf(added));
    return added;
  });

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
const numbered = (count: number, name: (n: number) => string) =>
  Array.from({ length: count }, (_, n) => name(n));

const go = (user: { id: string }, festival: { id: string }) =>
  backend.services.db
    .insert(attendance)
    .values({ userId: user.id, festivalId: festival.id, status: "going", updatedAt: NOW });

const follow = (user: { id: string }, artist: { id: string }) =>
  backend.services.db.insert(artistFollows).values({
    userId: user.id,
    artistId: artist.id,
    following: true,
    createdAt: NOW,
    updatedAt: NOW,
  });

test("acceptance check 9: two letters fill every section, and one letter runs no query", async () => {
  await addFestival(backend, { name: "Blue Quay Jazz", lineup: ["Jade Fontaine"] });
  await backend.signUp("jamiek", "Jamie K");

  expect(await find("ja")).toMatchObject({
    festivals: [{ name: "Blue Quay Jazz" }],
    artists: [{ name: "Jade Fontaine" }],
    people: [{ handle: "jamiek" }],
  });

  const statements = vi.spyOn(backend.services.database, "query");
  expect(await find(" j ")).toEqual({ festivals: [], artists: [], people: [], nextCursor: null });
  expect(statements.mock.calls.filter(([text]) => text.includes("search_keys"))).toEqual([]);
  statements.mockRestore();
});

describe("matching", () => {
  beforeAll(async () => {
    await addArtists([
      ...new Set(TYPED_NAMES.map(([, name]) => name)),
      "The Theory",
      "Miami Horror",
    ]);
  });

  test.each(TYPED_NAMES)("%s finds %s first", async (typed, name) => {
    expect((await artistNames(typed))[0]).toBe(name);
  });

  test.each(["%%", "__", "\\\\", "':*", "a & !b | (", "🎪🎪", "x".repeat(100), "q ".repeat(50)])(
    "%s is only text, and matches nothing",
    async (typed) => {
      expect(await find(typed)).toMatchObject({ festivals: [], artists: [], people: [] });
    },
  );

  test("text past the limit is refused", async () => {
    expect((await me.send(search, { query: { q: "x".repeat(101) } })).status).toBe(400);
  });

  test("a festival is found by alias, city, venue, and a word of its name with its city", async () => {
    const fields = { aliases: ["WGT"], city: "Leipzig", venueName: "Alte Ziegelei" };
    await addFestival(backend, { name: "Nachtwerk Sommer", ...fields });
    for (const typed of ["wgt", "leipzig", "ziegelei", "leipzig nachtwerk", "liepzig"]) {
      expect(await festivalNames(typed), typed).toEqual(["Nachtwerk Sommer"]);
    }
  });

  test("a change of name is searchable as soon as it commits, also with a typo", async () => {
    const { id } = await addArtist(backend, "Oldname Quartet");
    expect(await artistNames("oldname")).toEqual(["Oldname Quartet"]);
    await transact(backend.services, async (work) => {
      await work.db.update(artists).set({ name: "Freshly Minted" }).where(eq(artists.id, id));
      await indexNames(work, "artists", [id]);
    });
    expect(await artistNames("frehsly")).toEqual(["Freshly Minted"]);
    expect(await artistNames("freshly")).toEqual(["Freshly Minted"]);
    expect(await artistNames("oldname")).toEqual([]);
  });

  test("names are found after the log of their writers has been compacted", async () => {
    await addArtists(["Umber Tide"]);
    await addArtists(["Umber Vale"]);
    await backend.runJobs();
    expect(await backend.services.db.$count(searchWriters)).toBe(1);
    expect(await artistNames("umber")).toEqual(["Umber Tide", "Umber Vale"]);
  });

  test("transaction ids from another cluster, as in a restored backup, hide no name", async () => {
    const { database } = backend.services;
    await database.query(`insert into search_writers
      select (pg_current_xact_id()::text::bigint + n)::text::xid8 from generate_series(1, 20) n`);
    expect(await artistNames("yarrow")).toEqual([]);
    await addArtists(["Yarrow Choir"]);
    expect(await artistNames("yarrow")).toEqual(["Yarrow Choir"]);
  });

  test("a catch-up that fails is tried again, without reading every key", async () => {
    await addArtists(["Vesper Lane"]);
    const statements = vi.spyOn(backend.services.database, "query");
    onTestFinished(() => statements.mockRestore());
    statements.mockRejectedValueOnce(new Error("busy"));
    await expect(guideOf(backend.services).catchUp()).rejects.toThrow("busy");
    expect(await artistNames("vesper")).toEqual(["Vesper Lane"]);
    expect(statements.mock.calls.filter(([text]) => text.includes("string_agg"))).toEqual([]);
  });

  test("searches that wait for every key to be read hold up no other request", async () => {
    await addArtists(["Wren Harbour"]);
    const { database, config } = backend.services;
    const statements = vi.spyOn(database, "query");
    onTestFinished(() => statements.mockRestore());
    let fail: (error: Error) => void;
    statements.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
    guideOf(backend.services).load();
    const waits = vi.spyOn(guideOf(backend.services), "known");
    const searches = Array.from({ length: config.maxOpenRequests }, () => find("wren", "artists"));
    const ended = Promise.allSettled(searches);
    await expect.poll(() => waits.mock.calls.length).toBe(searches.length);

    expect((await me.send(listSearchIdeas)).status).toBe(200);
    fail(new Refusal("unavailable", "busy"));
    await ended;
    expect(await artistNames("wren")).toEqual(["Wren Harbour"]);
  });
});

describe("ranking", () => {
  test("exact comes before prefix, then later word, however popular", async () => {
    await addArtists(["Low"]);
    await addArtists(["All Time Low", "Lower Dens", "Slowdive"], 900);
    expect(await artistNames("low")).toEqual(["Low", "Lower Dens", "All Time Low"]);
  });

  test("in a crowd, an artist whom I follow is first and the best known next, typo or not", async () => {
    await addArtists(numbered(120, (n) => `Kestrel A${n}`));
    await addArtists(["Kestrel Yonder"], 500);
    const [mine] = await addArtists(["Kestrel Zenith Orchestra"]);
    await follow(me, mine!);
    for (const typed of ["ke", "kestrel", "ketsrel"]) {
      const [first, second] = (await find(typed)).artists;
      expect([first, second], typed).toMatchObject([
        { name: "Kestrel Zenith Orchestra", following: true },
        { name: "Kestrel Yonder", following: false },
      ]);
    }
  });

  test("an artist whom I follow is first in a crowd found by words in any order", async () => {
    await addArtists(
      numbered(45, (n) => `Velvet Copper Lantern ${n}`),
      500,
    );
    const [mine] = await addArtists(["Velvet Copper Lantern Society"]);
    await follow(me, mine!);
    expect((await artistNames("lantern velvet copper"))[0]).toBe(mine!.name);
  });

  test("festivals: mine, my friends', real, sample, and past ones last", async () => {
    const [friend] = await addPeople({ fern: "Fern" });
    await befriend(backend, me, friend!);
    const past = { startDate: "2026-07-02", endDate: "2026-07-04" };
    await addFestival(backend, { name: "Dune Past", popularity: 99, ...past });
    await addFestival(backend, { name: "Dune Real" });
    await go(friend!, await addFestival(backend, { name: "Dune of Friends", isSample: true }));
    await go(me, await addFestival(backend, { name: "Dune of My Own", isSample: true }));
    await addFestival(backend, { name: "Dune Fake", isSample: true, popularity: 99 });

    expect((await find("dune")).festivals).toMatchObject([
      { name: "Dune of My Own", friendsGoing: 0 },
      { name: "Dune of Friends", friendsGoing: 1 },
      { name: "Dune Real" },
      { name: "Dune Past" },
      { name: "Dune Fake" },
    ]);
  });

  test("one series does not fill a section, and a year finds that edition", async () => {
    let seriesId: string | undefined;
    for (let year = 2013; year <= 2027; year++) {
      const dates = { startDate: `${year}-06-25`, endDate: `${year}-06-29` };
      ({ seriesId } = await addFestival(backend, {
        name: "Glastonbury Festival",
        seriesId,
        ...dates,
      }));
    }
    await addFestival(backend, { name: "Glastonbury Abbey Extravaganza", isSample: true });
    const years = async (typed: string, type?: SearchKind) =>
      (await find(typed, type)).festivals.map(({ startDate }) => startDate!.slice(0, 7));

    expect(await years("glastonbury")).toEqual(["2027-06", "2026-06", "2027-07"]);
    expect(await years("glastonbury", "festivals")).toHaveLength(16);
    expect((await years("glastonbury 2015"))[0]).toBe("2015-06");
    expect((await years("2025 glasto"))[0]).toBe("2025-06");
  });

  test("popularity follows new followers once the job has run", async () => {
    const [, longer] = await addArtists(["Quill One", "Quill Number Two"]);
    for (const fan of await addPeople({ fan_a: "Fan", fan_b: "Fan" })) await follow(fan, longer!);
    await backend.runJobs();
    expect(await artistNames("quill")).toEqual(["Quill Number Two", "Quill One"]);
  });
});

describe("people", () => {
  test("among 200 named Sam, my friend is first, then those with mutual friends", async () => {
    await addPeople(
      Object.fromEntries(numbered(197, (n) => `s${n}_x`).map((each) => [each, "Sam"])),
    );
    const [friend, twoMutual, oneMutual, bridge] = await addPeople({
      zfriend: "Sam Zielinski",
      ztwo: "Sam Yilmaz-Winslow",
      zone: "Sam Xu",
      bridge: "Bridget",
      sam_k: "Kay",
      samk: "Sam K",
    });
    for (const person of [friend!, bridge!]) {
      await befriend(backend, me, person);
      await befriend(backend, person, twoMutual!);
    }
    await befriend(backend, bridge!, oneMutual!);

    expect((await find("sam")).people.slice(0, 3)).toMatchObject([
      { handle: "zfriend", relationship: "friend", avatarUrl: "/media/zfriend" },
      { handle: "ztwo", relationship: "none", mutualCount: 2, avatarUrl: null },
      { handle: "zone", mutualCount: 1 },
    ]);
    expect((await handles("@sam_k"))[0]).toBe("sam_k");
    expect((await handles("@samk"))[0]).toBe("samk");
  });

  test("paging reaches every match once", async () => {
    await addPeople(
      Object.fromEntries(numbered(130, (n) => `p${n}_x`).map((each, n) => [each, `Wren ${n}`])),
    );
    const seen: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await me.call(search, { query: { q: "wren", type: "people", cursor } });
      seen.push(...idsOf(page.people));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(seen).toHaveLength(130);
    expect(new Set(seen).size).toBe(130);
  });

  test("a block hides either side, and an e-mail address finds nobody", async () => {
    const [blocked, blocker] = await addPeople({ orla_a: "Orla", orla_b: "Orla", orla_c: "Orla" });
    await backend.services.db.insert(blocks).values([
      { blockerId: me.id, blockedId: blocked!.id, createdAt: NOW },
      { blockerId: blocker!.id, blockedId: me.id, createdAt: NOW },
    ]);
    expect(await handles("orla")).toEqual(["orla_c"]);
    expect(await handles("@orla_a")).toEqual([]);
    expect(await handles("orla_c@example.com")).toEqual([]);
    expect((await backend.nobody.send(search, { query: { q: "orla" } })).status).toBe(401);
  });

  test("a row gives the friend state, and plans only of a friend", async () => {
    const [friend, asked, asking] = await addPeople({ ivo_a: "Ivo", ivo_b: "Ivo", ivo_c: "Ivo" });
    await befriend(backend, me, friend!);
    await backend.services.db.insert(friendships).values([
      { requesterId: me.id, addresseeId: asked!.id, status: "pending", createdAt: NOW },
      { requesterId: asking!.id, addresseeId: me.id, status: "pending", createdAt: NOW },
    ]);
    const festival = await addFestival(backend, { name: "Fjordlyd" });
    for (const person of [me, friend!, asked!]) await go(person, festival);

    const { people } = await find("ivo");
    expect(people.toSorted((a, b) => a.handle.localeCompare(b.handle))).toMatchObject([
      { relationship: "friend", alsoAt: "Fjordlyd" },
      { relationship: "requested", alsoAt: null },
      { relationship: "incoming", alsoAt: null },
    ]);
  });

  test("searching for people is rate-limited, and the catalog stays searchable", async () => {
    const collector = await backend.signUp();
    const statusOf = async (type?: SearchKind) =>
      (await collector.send(search, { query: { q: "orla", type } })).status;
    expect(await statusOf("people")).toBe(200);
    for (let used = 1; used < 300; used++)
      await spend(backend.services, "peopleSearch", collector.id);
    expect([await statusOf("people"), await statusOf(), await statusOf("artists")]).toEqual([
      429, 429, 200,
    ]);
    expect(await handles("orla")).toEqual(["orla_c"]);
  });

  test("a handle that is a misspelt band does not hide the band", async () => {
    await addArtists(["Metallica"]);
    await addPeople({ metalica: "Fan" });
    expect(await artistNames("metalica")).toEqual(["Metallica"]);
  });
});

test("an artist's row gives the next set, and the festivals that they play are listed", async () => {
  const set = (startsAt: string, cancelled = false) => ({
    artist: "Oda Mint",
    stage: "Kiln",
    startsAt: `${startsAt}:00:00Z`,
    endsAt: `${startsAt}:50:00Z`,
    cancelled,
  });
  const august = { startDate: "2027-08-05", endDate: "2027-08-07" };
  const lastYear = { startDate: "2026-08-05", endDate: "2026-08-07" };
  await addFestival(backend, { name: "Hollow Oak", lineup: ["Oda Mint"], ...august });
  await addFestival(backend, { name: "Bygone", lineup: ["Oda Mint"], ...lastYear });
  await addFestival(backend, {
    name: "Winterlicht",
    sets: [set("2027-07-02T12", true), set("2027-07-04T20"), set("2027-07-03T20")],
  });

  const found = await find("oda mint");
  expect(found.artists).toMatchObject([
    {
      festivalCount: 2,
      next: {
        festival: { name: "Winterlicht" },
        set: { startsAt: "2027-07-03T20:00:00.000Z", stageName: "Kiln" },
      },
    },
  ]);
  expect(found.festivals).toMatchObject([
    { name: "Winterlicht", featuring: "Oda Mint" },
    { name: "Hollow Oak", featuring: "Oda Mint" },
  ]);
  expect((await find("oda mint", "festivals")).festivals).toEqual(found.festivals);
});

test("before typing, my circle's festivals are offered with artists whom I do not follow", async () => {
  const newcomer = await backend.signUp();
  const festival = await addFestival(backend, { name: "Idea Fields", lineup: ["Known", "Novel"] });
  await go(newcomer, festival);
  await follow(newcomer, festival.artists[0]!);
  const ideas = await newcomer.call(listSearchIdeas);
  expect(ideas.festivals[0]!.name).toBe("Idea Fields");
  expect(ideas.artists.map(({ name }) => name)).toContain("Novel");
  expect(ideas.artists.map(({ name }) => name)).not.toContain("Known");
});
