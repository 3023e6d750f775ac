import { createHash } from "node:crypto";
import { updateMe } from "@festival/shared/contract/accounts";
import {
  getContactStatus,
  removeContactHashes,
  replaceContacts,
  setOwnNumber,
} from "@festival/shared/contract/contacts";
import { listSuggestions } from "@festival/shared/contract/friends";
import { blockPerson } from "@festival/shared/contract/moderation";
import { listNotices } from "@festival/shared/contract/notices";
import { LIMITS } from "@festival/shared/limits";
import { DAY_MS } from "@festival/shared/time/zone";
import { expect, it } from "vitest";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite({ env: { RATE_LIMITS: "on" } });

const sha256 = (text) => createHash("sha256").update(text).digest("hex");
const upload = (user, ...details) =>
  user.call(replaceContacts, { body: { hashes: details.map(sha256) } });
const addNumber = (user, number) => user.call(setOwnNumber, { body: { hash: sha256(number) } });

const suggestedTo = async (user) =>
  (await user.call(listSuggestions)).items.filter((each) => each.inContacts).map(({ id }) => id);

const joinNoticesOf = async (user) =>
  (await user.call(listNotices)).items.filter(({ kind }) => kind === "friend.joined");

it("suggests contacts found by e-mail or number, unless they have switched that off", async () => {
  const [me, byEmail, byNumber] = [
    await backend.signUp(),
    await backend.signUp(),
    await backend.signUp(),
  ];
  await addNumber(byNumber, "+447911123456");
  await upload(me, me.email, byEmail.email, "+447911123456", "stranger@example.com");
  expect((await suggestedTo(me)).sort()).toEqual([byEmail.id, byNumber.id].sort());
  expect(await suggestedTo(byEmail)).toEqual([]);

  await byEmail.call(updateMe, { body: { discoverable: false } });
  expect(await suggestedTo(me)).toEqual([byNumber.id]);
});

it("tells me once when a contact joins, though both their e-mail and their number match", async () => {
  const me = await backend.signUp();
  await upload(me, "newcomer@example.com", "+31612345678");
  const newcomer = await backend.signUp("newcomer");
  expect(await joinNoticesOf(me)).toHaveLength(1);
  await addNumber(newcomer, "+31612345678");
  expect(await joinNoticesOf(me)).toHaveLength(1);
});

it("announces a number only for a newcomer who can be found and has not blocked me", async () => {
  const [me, oldHand] = [await backend.signUp(), await backend.signUp()];
  await upload(me, "+4915112345678");
  backend.clock.advance(30 * DAY_MS);
  const [hidden, blocker, newcomer] = [
    await backend.signUp(),
    await backend.signUp(),
    await backend.signUp(),
  ];
  await hidden.call(updateMe, { body: { discoverable: false } });
  await blocker.call(blockPerson, { params: { id: me.id } });
  for (const person of [oldHand, hidden, blocker]) await addNumber(person, "+4915112345678");
  expect(await joinNoticesOf(me)).toEqual([]);

  await addNumber(newcomer, "+4915112345678");
  expect(await joinNoticesOf(me)).toHaveLength(1);
});

it("stores no hash as it was sent, and removes them all on request", async () => {
  const [me, other] = [await backend.signUp(), await backend.signUp()];
  await upload(other, "+33612345678");
  await upload(me, other.email, other.email);
  expect(await addNumber(me, "+33612345678")).toEqual({ hashCount: 1, hasOwnNumber: true });

  const stored = await backend.services.database.query(
    "select digest from contact_digests union all select digest from own_digests",
  );
  expect(JSON.stringify(stored)).not.toContain(sha256(other.email));
  expect(JSON.stringify(stored)).not.toContain(sha256("+33612345678"));

  expect(await me.call(removeContactHashes)).toEqual({ hashCount: 0, hasOwnNumber: false });
  expect([await suggestedTo(me), await suggestedTo(other)]).toEqual([[], []]);
});

it("takes 10,000 hashes, and refuses more, a raw address or too many uploads", async () => {
  const me = await backend.signUp();
  const hashes = Array.from({ length: LIMITS.contactHashes }, (_, n) => sha256(`${n}`));
  const send = (list) => me.send(replaceContacts, { body: { hashes: list } });
  expect((await send(hashes)).status).toBe(200);
  expect((await send([...hashes, sha256("one more")])).status).toBe(400);
  expect((await send(["ana@example.com"])).status).toBe(400);
  expect((await me.call(getContactStatus)).hashCount).toBe(LIMITS.contactHashes);

  for (let upload = 1; upload < 10; upload++) expect((await send([])).status).toBe(200);
  expect((await send([])).status).toBe(429);
});
