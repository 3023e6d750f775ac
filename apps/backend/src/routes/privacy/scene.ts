import { createHash, randomUUID } from "node:crypto";
import { replaceContacts } from "@festival/shared/contract/contacts";
import { endFriendship, requestFriendship } from "@festival/shared/contract/friends";
import { blockPerson } from "@festival/shared/contract/moderation";
import { putPastEdition } from "@festival/shared/contract/plans";
import { createReply } from "@festival/shared/contract/posts";
import { eq } from "drizzle-orm";
import { users } from "../../db/schema/accounts";
import type { TestBackend } from "../../testing/backend";
import { addFestival, befriend } from "../../testing/fixtures";
import { actionsOn, uploadPicture } from "../../testing/social";

/** How each caller stands to the owner, who is `self`. */
export const ROLES = [
  "self",
  "friend",
  "pending",
  "ex-friend",
  "blocked",
  "stranger",
  "nobody",
] as const;
export type Role = (typeof ROLES)[number];

export const hashOf = (text: string): string => createHash("sha256").update(text).digest("hex");

const setsOn = (day: string) =>
  [19, 20, 21].map((hour) => ({
    artist: `Oda Mint ${hour}`,
    startsAt: `${day}T${hour}:00Z`,
    endsAt: `${day}T${hour}:50Z`,
  }));

/** One person who has used everything, and everyone else in some relation to them. */
export async function setScene(backend: TestBackend) {
  const { attend, pick, post, stamp } = actionsOn(backend);
  const owner = await backend.signUp("odile", "Odile Quenneville");
  const people = {
    self: owner,
    friend: await backend.signUp(),
    pending: await backend.signUp(),
    "ex-friend": await backend.signUp(),
    blocked: await backend.signUp(),
    stranger: await backend.signUp(),
  };
  const { friend, pending, blocked, "ex-friend": exFriend } = people;
  const companion = await backend.signUp("companion");
  const friendshipId = await befriend(backend, owner, friend);
  const endedId = await befriend(backend, owner, exFriend);
  for (const other of [blocked, companion]) await befriend(backend, owner, other);
  await pending.call(requestFriendship, { body: { addresseeId: owner.id } });

  backend.clock.set("2026-07-01");
  const past = await addFestival(backend, {
    name: "Bygone",
    startDate: "2026-07-02",
    endDate: "2026-07-04",
    sets: setsOn("2026-07-02"),
  });
  await pick(owner, past.sets[0]!, { note: "A shared note", sharedWithFriends: true });
  await pick(owner, past.sets[1]!, { note: "A private note", companions: [companion.id] });
  backend.clock.set("2027-01-10");
  await backend.runJobs();

  const coming = await addFestival(backend, { name: "Nachtwerk", sets: setsOn("2027-07-02") });
  const picked = await pick(owner, coming.sets[0]!, { alertMinutes: 30, note: "A private note" });
  const params = { seriesId: coming.seriesId, year: 2011 };
  await owner.call(putPastEdition, { params, body: { went: true, updatedAt: stamp() } });

  const [avatarUrl, photoUrl] = [await uploadPicture(owner), await uploadPicture(owner)];
  await backend.services.db.update(users).set({ avatarUrl }).where(eq(users.id, owner.id));
  const posted = await post(owner, "A post for friends", {
    photoUrls: [photoUrl],
    festivalId: coming.id,
  });
  const reply = (user: typeof owner, postId: string) =>
    user.call(createReply, {
      params: { id: postId },
      body: { id: randomUUID(), text: "A reply", createdAt: stamp() },
    });
  const replied = await reply(owner, posted.id);

  // What was shared while they were friends must not outlast the friendship.
  await reply(owner, (await post(blocked, "Before the block")).id);
  await exFriend.call(endFriendship, { params: { id: endedId } });
  await owner.call(blockPerson, { params: { id: blocked.id } });
  for (const person of Object.values(people)) {
    await person.call(replaceContacts, { body: { hashes: [hashOf(owner.email)] } });
    if (person !== owner) await attend(person, coming, "going");
  }

  return {
    owner,
    callers: { ...people, nobody: backend.nobody },
    people,
    ...{ picked, friendshipId, past, coming, photoUrl, avatarUrl, posted, replied, stamp },
    /** Text that gives away each class of the owner's data, wherever in an answer it turns up. */
    traces: {
      name: [owner.id, owner.handle, owner.displayName],
      friendsOnly: [avatarUrl, photoUrl, posted.text, "A shared note", '"year":2011'],
      own: [
        owner.email,
        "A private note",
        '"alertMinutes":30',
        `"companions":[{"id":"${companion.id}"`,
      ],
    },
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
