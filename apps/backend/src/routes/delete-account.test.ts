import { createHash, randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import {
  deleteMe,
  getMe,
  login,
  refresh,
  register,
  updateMe,
} from "@festival/shared/contract/accounts";
import { replaceContacts, setOwnNumber } from "@festival/shared/contract/contacts";
import { SOCKET_CLOSE } from "@festival/shared/contract/events";
import { markFeedRead } from "@festival/shared/contract/feed";
import { answerFriendship, requestFriendship } from "@festival/shared/contract/friends";
import { blockPerson, createReport } from "@festival/shared/contract/moderation";
import { registerDevice } from "@festival/shared/contract/notices";
import { getMyPlans, putFollow, putPastEdition } from "@festival/shared/contract/plans";
import { createReply, getPost, setReaction } from "@festival/shared/contract/posts";
import { suggestFestival } from "@festival/shared/contract/search";
import { expect, test } from "vitest";
import { issueResetCode } from "../services/accounts/passwords";
import type { TestUser } from "../testing/backend";
import { testClient } from "../testing/client";
import { addFestival, befriend } from "../testing/fixtures";
import { actionsOn, cardsOf, openSocket, uploadPicture } from "../testing/social";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite({ now: "2027-06-01", env: { RATE_LIMITS: "on" } });
const { attend, pick, post, stamp } = actionsOn(backend);

const sha256 = (text) => createHash("sha256").update(text).digest("hex");
const mediaFiles = () => readdirSync(backend.services.config.mediaDir).sort();
const deleteAccount = (user: TestUser) =>
  user.call(deleteMe, { body: { password: user.password } });

const addPlayedFestival = () =>
  addFestival(backend, {
    sets: [{ artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" }],
  });

const namesOf = async (query) =>
  (await backend.services.database.query<{ name: string }>(query)).map(({ name }) => name);

async function tablesThatMention(traces: string[]) {
  const found: string[] = [];
  for (const table of await namesOf(
    "select tablename as name from pg_tables where schemaname = 'public'",
  )) {
    const rows = await namesOf(`select lower(r::text) as name from "${table}" r`);
    if (rows.some((row) => traces.some((trace) => row.includes(trace)))) found.push(table);
  }
  return found;
}

const tablesThatReferToPeople = () =>
  namesOf(`select distinct conrelid::regclass::text as name from pg_constraint
           where confrelid = 'users'::regclass`);

/** Odile uses every feature, and others answer, report and block her. */
async function useEverything() {
  const [friend, foe, stranger] = [
    await backend.signUp(),
    await backend.signUp(),
    await backend.signUp(),
  ];
  await friend.call(replaceContacts, { body: { hashes: [sha256("odile@example.com")] } });
  const odile = await backend.signUp("odile", "Odile Quenneville");
  const request = await friend.call(requestFriendship, { body: { addresseeId: odile.id } });
  await odile.call(answerFriendship, { params: { id: request.id }, body: { status: "accepted" } });
  await odile.call(requestFriendship, { body: { addresseeId: stranger.id } });
  await foe.call(blockPerson, { params: { id: odile.id } });
  await odile.call(blockPerson, { params: { id: (await backend.signUp()).id } });

  const festival = await addPlayedFestival();
  const set = festival.sets[0]!;
  await attend(odile, festival, "going");
  await pick(odile, set, { note: "Odile's note", companions: [friend.id] });
  await pick(friend, set, { note: "Front row", companions: [odile.id] });
  await odile.call(putFollow, {
    params: { id: set.artistId },
    body: { following: true, updatedAt: stamp() },
  });
  await odile.call(putPastEdition, {
    params: { seriesId: festival.seriesId, year: 2019 },
    body: { went: true, updatedAt: stamp() },
  });
  backend.clock.set("2027-07-06");
  await backend.runJobs();

  const theirs = await post(friend, "Sunrise", { photoUrls: [await uploadPicture(friend)] });
  const friendsFiles = mediaFiles();
  await odile.call(updateMe, { body: { avatarUrl: await uploadPicture(odile) } });
  const hers = await post(odile, "Odile's post", { photoUrls: [await uploadPicture(odile)] });
  await uploadPicture(odile);
  for (const [user, { id }] of [
    [odile, theirs],
    [friend, hers],
  ] as const) {
    const params = { id };
    const body = { id: randomUUID(), text: `From ${user.handle}`, createdAt: stamp() };
    await user.call(createReply, { params, body });
    await user.call(setReaction, { params, body: { reacted: true, updatedAt: stamp() } });
    await user.call(createReport, { body: { subject: "post", subjectId: id, reason: "spam" } });
  }

  await odile.call(markFeedRead, { body: { position: 1 } });
  await odile.call(replaceContacts, { body: { hashes: [sha256(friend.email)] } });
  await odile.call(setOwnNumber, { body: { hash: sha256("+447700900123") } });
  await odile.call(registerDevice, { body: { pushToken: "odile's phone", platform: "ios" } });
  await odile.call(suggestFestival, { body: { name: "Odile's village fair" } });
  await issueResetCode(backend.services, odile.id);
  return { odile, friend, hers, theirs, friendsFiles };
}

test("a deleted account leaves no row, file, token or socket, and others keep what is theirs", async () => {
  const { odile, friend, hers, theirs, friendsFiles } = await useEverything();
  const traces = [odile.id, "odile", "quenneville", hers.id];
  const credentials = { email: odile.email, password: odile.password };
  const otherPhone = await backend.nobody.call(login, { body: credentials });
  const sockets = [
    await openSocket(backend, await odile.accessToken()),
    await openSocket(backend, otherPhone.accessToken),
  ];
  const friendsSocket = await openSocket(backend, await friend.accessToken());

  expect((await odile.send(deleteMe, { body: { password: "wrong horse" } })).status).toBe(403);
  // A new table that refers to people fails here until the account has a row in it.
  expect(await tablesThatMention([odile.id])).toEqual(
    expect.arrayContaining([...(await tablesThatReferToPeople()), "friend_links", "search_keys"]),
  );
  expect(mediaFiles()).toHaveLength(friendsFiles.length + 6);

  await deleteAccount(odile);

  expect(await tablesThatMention(traces)).toEqual([]);
  expect(mediaFiles()).toEqual(friendsFiles);
  for (const { closed } of sockets) expect(await closed).toBe(SOCKET_CLOSE.unauthorized);
  for (const phone of [odile, testClient(backend.url, async () => otherPhone.accessToken)]) {
    expect((await phone.send(getMe)).status).toBe(401);
  }
  for (const { refreshToken } of [odile, otherPhone]) {
    expect((await backend.nobody.send(refresh, { body: { refreshToken } })).status).toBe(401);
  }
  expect((await backend.nobody.send(login, { body: credentials })).status).toBe(401);

  await expect
    .poll(() => friendsSocket.events)
    .toContainEqual({ type: "friend.removed", userId: odile.id });
  expect(JSON.stringify(await cardsOf(friend))).not.toContain(odile.id);
  expect((await friend.call(getMyPlans)).items).toMatchObject([
    { note: "Front row", companions: [] },
  ]);
  expect(await friend.call(getPost, { params: { id: theirs.id } })).toMatchObject({
    text: "Sunrise",
    replies: [],
    reactionCount: 0,
  });
  friendsSocket.socket.close();

  const body = { ...credentials, handle: odile.handle, displayName: "Someone new" };
  expect((await backend.nobody.send(register, { body })).status).toBe(201);
});

test("an edit made offline is saved without a companion who has since deleted their account", async () => {
  const [ana, sam, gone] = [await backend.signUp(), await backend.signUp(), await backend.signUp()];
  for (const other of [sam, gone]) await befriend(backend, ana, other);
  const set = (await addPlayedFestival()).sets[0]!;
  const companions = [sam.id, gone.id];
  await pick(ana, set, { companions });
  await deleteAccount(gone);

  expect(await pick(ana, set, { companions, note: "Written in a tent" })).toMatchObject({
    note: "Written in a tent",
    companions: [sam.id],
  });
  expect(await tablesThatMention([gone.id])).toEqual([]);
});
