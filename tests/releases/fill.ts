// A small fictional world with a row in every table, made through the API.
import { createHash, randomUUID } from "node:crypto";
import { resetCodeFor, setEditor } from "../../apps/backend/src/services/accounts/administration";
import type { TestBackend } from "../../apps/backend/src/testing/backend";
import { actionsOn, uploadPicture } from "../../apps/backend/src/testing/social";
import { updateMe } from "../../packages/shared/src/contract/accounts";
import { replaceContacts, setOwnNumber } from "../../packages/shared/src/contract/contacts";
import { listFestivals } from "../../packages/shared/src/contract/discover";
import { deleteBooking } from "../../packages/shared/src/contract/editor";
import { getFeed, markFeedRead } from "../../packages/shared/src/contract/feed";
import { answerFriendship, requestFriendship } from "../../packages/shared/src/contract/friends";
import { importFile } from "../../packages/shared/src/contract/imports";
import { blockPerson, createReport } from "../../packages/shared/src/contract/moderation";
import { registerDevice } from "../../packages/shared/src/contract/notices";
import {
  downloadFestival,
  putFollow,
  putPastEdition,
} from "../../packages/shared/src/contract/plans";
import { createReply, setReaction } from "../../packages/shared/src/contract/posts";
import { suggestFestival } from "../../packages/shared/src/contract/search";

const FESTIVALS = `id,name,start,end,city,country,genres,aliases,lineup
q27,Quillfeather 2027,2027-07-02,2027-07-03,Utrecht,NL,techno;folk,QF,
m27,Møssvale 2027,2027-09-10,2027-09-12,Bergen,NO,jazz,,Oda Mint;Tin Orchard;Late Ferns
h,Harbour Hum,,,Porto,PT,house,,`;

const timetable = (lastStart) => `artist,stage,day,start,end
Oda Mint,Barn,2027-07-02,20:00,21:00
Tin Orchard b2b Zoë Ünder,Meadow,2027-07-02,20:30,22:00
The Inkwells,Barn,2027-07-03,${lastStart},01:30`;

const hashOf = (text) => createHash("sha256").update(text).digest("hex");

/** Returns the people, and for each the paths that show what is stored. */
export async function fill(backend: TestBackend) {
  const { attend, pick, post, stamp } = actionsOn(backend);
  backend.clock.set("2027-06-01T12:00Z");
  const ana = await backend.signUp("ana", "Ana Ibáñez");
  const sam = await backend.signUp("sam");
  const editor = await backend.signUp("eddie");
  const pest = await backend.signUp("pest");
  const contact = await backend.signUp("cleo");
  await setEditor(backend.services, editor.handle, true);
  await resetCodeFor(backend.services, pest.handle);

  const importText = (kind, text, fields = {}) =>
    editor.call(importFile, { body: { kind, file: new File([text], `${kind}.csv`), ...fields } });
  await importText("artists", "name,genres,aliases\nOda Mint,techno,Odamint");
  await importText("festivals", FESTIVALS);
  const { items: festivals } = await ana.call(listFestivals, { query: { when: "all" } });
  const [ended, coming] = festivals;
  const download = ({ id }) => ana.call(downloadFestival, { params: { id }, query: {} });
  const dropped = (await download(coming)).artists.at(-1);
  await editor.call(deleteBooking, { params: { id: coming.id, artistId: dropped.id } });
  await attend(ana, ended, "going");
  await importText("timetable", timetable("23:30"), { festivalId: ended.id });
  const { sets, stages, artists } = await download(ended);

  const request = await ana.call(requestFriendship, { body: { addresseeId: sam.id } });
  await sam.call(answerFriendship, { params: { id: request.id }, body: { status: "accepted" } });
  await editor.call(requestFriendship, { body: { addresseeId: ana.id } });
  await ana.call(updateMe, { body: { avatarUrl: await uploadPicture(ana), genres: ["jazz"] } });
  await ana.call(replaceContacts, { body: { hashes: [hashOf(contact.email)] } });
  await ana.call(setOwnNumber, { body: { hash: hashOf("+447700900123") } });
  await ana.call(registerDevice, { body: { pushToken: "a-device", platform: "ios" } });
  await ana.call(suggestFestival, { body: { name: "Lantern Lake", place: "Tartu" } });
  await ana.call(createReport, { body: { subject: "person", subjectId: pest.id, reason: "spam" } });
  await ana.call(blockPerson, { params: { id: pest.id } });

  const note = 'Left of the "desk" \\ 🎪\nbring water';
  await pick(ana, sets[0], { note, companions: [sam.id], sharedWithFriends: true });
  await pick(ana, sets[1], { removed: true });
  await pick(ana, sets[2], { alertMinutes: 5 });
  await pick(sam, sets[0], { note: "Private" });
  await attend(sam, coming, "interested");
  const body = { following: true, went: true, updatedAt: stamp() };
  await ana.call(putFollow, { params: { id: artists[0].id }, body });
  await ana.call(putPastEdition, { params: { seriesId: coming.seriesId, year: 2019 }, body });
  await importText("timetable", timetable("23:45"), { festivalId: ended.id });

  backend.clock.set("2027-07-02T19:00Z");
  const tags = { festivalId: ended.id, stageId: stages[0].id };
  const posted = await post(ana, "Gates", { ...tags, photoUrls: [await uploadPicture(ana)] });
  const params = { id: posted.id };
  await sam.call(setReaction, { params, body: { reacted: true, updatedAt: stamp() } });
  await sam.call(createReply, {
    params,
    body: { id: randomUUID(), text: "On my way", createdAt: stamp() },
  });
  backend.clock.set("2027-07-05T12:00Z");
  await backend.runJobs();
  const [{ position }] = (await sam.call(getFeed)).items;
  await sam.call(markFeedRead, { body: { position } });

  const ofAna = [
    `/users/${ana.id}`,
    `/users/${ana.id}/archive`,
    `/users/${ana.id}/recaps/${ended.id}`,
  ];
  const own = ["/me", "/me/plans", "/me/contacts", "/me/badges", "/feed", "/notices", "/friends"];
  return [
    {
      user: ana,
      paths: [
        ...own,
        ...ofAna,
        ...["/friendships", "/friend-suggestions", "/blocks", "/festivals?when=all"],
        ...[ended, coming].map(({ id }) => `/festivals/${id}/download`),
        ...["qf", "mossvale", "odamint", "sam"].map((text) => `/search?q=${text}`),
        `/artists/${artists[0].id}`,
      ],
    },
    {
      user: sam,
      paths: [
        ...own,
        ...ofAna,
        `/posts/${posted.id}`,
        posted.photos[0].url,
        posted.photos[0].thumbnailUrl,
      ],
    },
    { user: editor, paths: ["/me", "/reports", "/festival-suggestions"] },
  ];
}
