import { createHash } from "node:crypto";
import { describe, expect, it } from "vitest";
import { artists as artistsTable } from "../../apps/backend/src/db/schema/catalog";
import { transact } from "../../apps/backend/src/services";
import { issueResetCode } from "../../apps/backend/src/services/accounts/passwords";
import { indexNames } from "../../apps/backend/src/services/search/name-index";
import { testClient } from "../../apps/backend/src/testing/client";
import { addArtist, addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import {
  actionsOn,
  cardsOf,
  photoParams,
  uploadPicture,
} from "../../apps/backend/src/testing/social";
import {
  deleteMe,
  getMe,
  login,
  logout,
  refresh,
  resetPassword,
  updateMe,
} from "../../packages/shared/src/contract/accounts";
import { replaceContacts } from "../../packages/shared/src/contract/contacts";
import { getFestival, listFestivals } from "../../packages/shared/src/contract/discover";
import {
  createFestival,
  createSet,
  editArtist,
  editFestival,
} from "../../packages/shared/src/contract/editor";
import { SOCKET_CLOSE } from "../../packages/shared/src/contract/events";
import {
  answerFriendship,
  endFriendship,
  requestFriendship,
} from "../../packages/shared/src/contract/friends";
import { blockPerson } from "../../packages/shared/src/contract/moderation";
import { downloadFestival } from "../../packages/shared/src/contract/plans";
import { getPhoto } from "../../packages/shared/src/contract/posts";
import { search } from "../../packages/shared/src/contract/search";
import { getProfile } from "../../packages/shared/src/contract/users";
import { spawnServer } from "../../scripts/lib/server-process";
import { eventually, serverOn, serversForSuite, socketOn, through } from "./support/servers";

// `there` is a process of its own, so that no module's memory can pass for the database.
const [here, there] = serversForSuite(async (databaseUrl) => {
  const settings = { RATE_LIMITS: "on", LOG_LEVEL: "error" };
  const first = await serverOn(databaseUrl, "here", settings);
  const { config, secret } = first.services;
  const shared = { DATABASE_URL: databaseUrl, SIGNING_SECRET: secret, MEDIA_DIR: config.mediaDir };
  const { url, stop } = await spawnServer({ ...settings, ...shared, DATA_DIR: config.dataDir });
  return [first, { url, nobody: testClient(url), close: stop }];
});
const { pick, post } = actionsOn(here);

const YEAR = new Date().getUTCFullYear() + 1;
const DAY = `${YEAR}-07-02`;

const festivalWith = (artist: string) =>
  addFestival(here, {
    startDate: DAY,
    endDate: DAY,
    sets: [{ artist, startsAt: `${DAY}T19:00Z`, endsAt: `${DAY}T20:00Z` }],
  });

const addSetTo = (editor, { id, stages }, billing: string) =>
  editor.call(createSet, {
    params: { id },
    body: {
      values: {
        billing,
        stageId: stages[0].id,
        day: DAY,
        start: "23:00",
        end: "23:45",
        cancelled: false,
      },
    },
  });

async function anEditor() {
  const user = await here.signUp();
  await here.services.database.query("update users set is_editor = true where id = $1", [user.id]);
  return user;
}

async function twoFriends() {
  const [ana, sam] = [await here.signUp(), await here.signUp()];
  await befriend(here, ana, sam);
  return [ana, through(there, sam)];
}

describe("someone on the other server", () => {
  it("hears each kind of event, once, and a stranger hears none", async () => {
    const festival = await festivalWith("Oda Mint");
    const [ana, sam] = [await anEditor(), through(there, await here.signUp())];
    await pick(sam, festival.sets[0]);
    const hashes = [createHash("sha256").update("newcomer@example.com").digest("hex")];
    await sam.call(replaceContacts, { body: { hashes } });
    const stranger = await socketOn(there, await here.signUp());
    const { events } = await socketOn(there, sam);
    const hears = (event) => eventually(() => expect(events).toContainEqual(event));

    const mei = await here.signUp("newcomer");
    await hears({ type: "friend.joined", userId: mei.id });
    await hears({ type: "notice.added" });
    await mei.call(requestFriendship, { body: { addresseeId: sam.id } });
    await hears({ type: "friend.request", userId: mei.id });
    const { id } = await sam.call(requestFriendship, { body: { addresseeId: ana.id } });
    await ana.call(answerFriendship, { params: { id }, body: { status: "accepted" } });
    await hears({ type: "friend.accepted", userId: ana.id });
    await pick(ana, festival.sets[0]);
    await hears({ type: "schedule.changed", userId: ana.id, festivalId: festival.id });
    await hears({ type: "feed.post", postId: (await post(ana, "Hello")).id });
    await addSetTo(ana, festival, "Late Addition");
    await hears({ type: "lineup.changed", festivalId: festival.id, lineupVersion: 2 });
    await ana.call(endFriendship, { params: { id } });
    await hears({ type: "friend.removed", userId: ana.id });

    const others = events.filter(
      ({ type, userId }) => type !== "notice.added" && userId !== sam.id,
    );
    expect(others).toHaveLength(7);
    expect(stranger.events).toEqual([]);
  });

  it("is served a friend's photo, until a block hides it with all else", async () => {
    const [ana, sam] = await twoFriends();
    const url = await uploadPicture(ana);
    await post(ana, "Look", { photoUrls: [url] });
    const photo = photoParams(url);
    expect(await sam.call(getPhoto, photo)).toEqual(await ana.call(getPhoto, photo));
    const seen = async () => ({
      photo: (await sam.send(getPhoto, photo)).status,
      profile: (await sam.send(getProfile, { params: { id: ana.id } })).status,
      cards: (await cardsOf(sam)).length,
      isFound: (await sam.call(search, { query: { q: ana.handle } })).people.some(
        ({ id }) => id === ana.id,
      ),
    });
    expect(await seen()).toEqual({ photo: 200, profile: 200, cards: 1, isFound: true });

    await ana.call(blockPerson, { params: { id: sam.id } });
    expect(await seen()).toEqual({ photo: 404, profile: 404, cards: 0, isFound: false });
  });
});

describe("what the other server keeps in memory", () => {
  it("follows a new festival, and a change to it, in Discover and search", async () => {
    const editor = await anEditor();
    const reader = through(there, editor);
    const browsed = async (country) =>
      (await reader.call(listFestivals, { query: { country } })).items.map(({ name }) => name);
    const found = async (q) =>
      (await reader.call(search, { query: { q } })).festivals.map(({ name }) => name);
    expect([await browsed("PT"), await found("quillhaven")]).toEqual([[], []]);

    const blank = { usualMonth: "", venueName: "", website: "", genres: [], aliases: [] };
    const values = {
      ...{ ...blank, name: "Quillhaven", startDate: DAY, endDate: DAY, datesConfirmed: true },
      ...{ city: "Porto", country: "PT", lat: 41.15, lng: -8.61, timezone: "Europe/Lisbon" },
      ...{ dayStartHour: 6, cancelled: false },
    };
    const params = await editor.call(createFestival, { body: { values } });
    expect([await browsed("PT"), await found("quillhaven")]).toEqual([
      ["Quillhaven"],
      ["Quillhaven"],
    ]);

    const { festival: basedOn } = await editor.call(downloadFestival, { params });
    const moved = { ...values, name: "Marrowgate", city: "Vigo", country: "ES" };
    await editor.call(editFestival, { params, body: { values: moved, basedOn } });
    expect([await browsed("PT"), await found("quillhaven")]).toEqual([[], []]);
    expect([await browsed("ES"), await found("marowgate")]).toEqual([
      ["Marrowgate"],
      ["Marrowgate"],
    ]);
    expect(JSON.stringify(await reader.call(getFestival, { params }))).toContain("Marrowgate");
  });

  it("follows a new set and a renamed artist, in downloads and search", async () => {
    const [editor, festival] = [await anEditor(), await festivalWith("Tamsin Vole")];
    const reader = through(there, editor);
    const artists = async () =>
      (await reader.call(downloadFestival, { params: { id: festival.id } })).artists;
    const found = async (q) =>
      (await reader.call(search, { query: { q } })).artists.map(({ name }) => name);
    const [basedOn] = await artists();
    expect(await found("juniper wrasse")).toEqual([]);

    await addSetTo(editor, festival, "Juniper Wrasse");
    expect(await artists()).toMatchObject([{ name: "Tamsin Vole" }, { name: "Juniper Wrasse" }]);
    expect(await found("juniper wrasse")).toEqual(["Juniper Wrasse"]);

    const values = { name: "Halcyon Drey", mbid: null, genres: [], aliases: [] };
    await editor.call(editArtist, { params: { id: basedOn.id }, body: { values, basedOn } });
    expect(await found("halcyon drey")).toEqual(["Halcyon Drey"]);
    expect(await artists()).toMatchObject([{ name: "Halcyon Drey" }, { name: "Juniper Wrasse" }]);
  });

  it("finds a name whose transaction commits after later ones have been searched", async () => {
    const reader = through(there, await here.signUp());
    const found = async (q) =>
      (await reader.call(search, { query: { q } })).artists.map(({ name }) => name);
    await transact(here.services, async (work) => {
      const slow = { name: "Tardy Marmot", nameKey: "tardy marmot", updatedAt: work.now };
      const [{ id }] = await work.db.insert(artistsTable).values(slow).returning();
      await indexNames(work, "artists", [id]);
      await addArtist(here, "Prompt Gannet");
      expect([await found("prompt gannet"), await found("tardy")]).toEqual([["Prompt Gannet"], []]);
    });
    expect(await found("tadry marmot")).toEqual(["Tardy Marmot"]);
  });

  it("follows a person's new name in search", async () => {
    const [ana, sam] = await twoFriends();
    const found = async () => (await sam.call(search, { query: { q: "Zephyrine" } })).people;
    expect(await found()).toEqual([]);
    await ana.call(updateMe, { body: { displayName: "Zephyrine" } });
    expect(await found()).toMatchObject([{ id: ana.id }]);
  });

  it.each([
    [
      "signing out",
      (user) => here.nobody.call(logout, { body: { refreshToken: user.refreshToken } }),
    ],
    ["deleting the account", (user) => user.call(deleteMe, { body: { password: user.password } })],
  ])("drops a token and its socket on %s", async (_, leave) => {
    const user = await here.signUp();
    const token = await user.accessToken();
    const elsewhere = { ...user, accessToken: async () => token };
    const browse = async () => (await through(there, elsewhere).send(listFestivals)).status;
    const { closed } = await socketOn(there, elsewhere);
    expect(await browse()).toBe(200);

    await leave(user);
    const leftAt = performance.now();
    expect(await closed).toBe(SOCKET_CLOSE.unauthorized);
    expect(await browse()).toBe(401);
    // The slower rechecks behind the bus would take 25 seconds or more.
    expect(performance.now() - leftAt).toBeLessThan(10_000);
    const body = { refreshToken: user.refreshToken };
    expect((await there.nobody.send(refresh, { body })).status).toBe(401);
  });
});

describe("a limit", () => {
  it("counts tries on both servers together, and is lifted on both by a password reset", async () => {
    const { id, email } = await here.signUp();
    const tryOn = (server, password) => server.nobody.send(login, { body: { email, password } });
    for (let tries = 0; tries < 10; tries++) {
      expect((await tryOn(tries % 2 ? here : there, "wrong password")).status).toBe(401);
    }
    for (const server of [there, here]) {
      const { status, headers } = await tryOn(server, "wrong password");
      expect([status, Number(headers.get("retry-after")) > 0]).toEqual([429, true]);
    }

    const code = await issueResetCode(here.services, id);
    await here.nobody.call(resetPassword, { body: { email, code, password: "a new password" } });
    expect((await tryOn(there, "a new password")).status).toBe(200);
  });

  it("holds across both servers when each takes its share in leases", async () => {
    const user = await here.signUp();
    const callers = [user, through(there, user)];
    const query = { q: "nobody", type: "people" };
    const statuses = [];
    for (let round = 0; round < 160; round++) {
      const answers = await Promise.all(callers.map((caller) => caller.send(search, { query })));
      statuses.push(...answers.map(({ status }) => status));
    }
    expect(statuses.filter((status) => status === 200)).toHaveLength(300);
    expect(statuses.slice(-2)).toEqual([429, 429]);
    expect((await callers[1].send(getMe)).status).toBe(200);
  });
});
