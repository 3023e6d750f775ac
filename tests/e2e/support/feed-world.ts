import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { transact } from "../../../apps/backend/src/services";
import { announceCatalogChanges } from "../../../apps/backend/src/services/feed/catalog-news";
import type { TestBackend, TestUser } from "../../../apps/backend/src/testing/backend";
import { addFestival, befriend } from "../../../apps/backend/src/testing/fixtures";
import { actionsOn, asUpload } from "../../../apps/backend/src/testing/social";
import { putFollow } from "../../../packages/shared/src/contract/plans";
import { createReply, setReaction, uploadPhoto } from "../../../packages/shared/src/contract/posts";
import { HOUR_MS, MINUTE_MS, toIso, toMs } from "../../../packages/shared/src/time/zone";

/** A JPEG of a stage light in the dark. */
export function stageLight(color: string, width = 900, height = 600): Promise<Buffer> {
  const pixels = Buffer.alloc(width * height * 3);
  const light = Buffer.from(color.slice(1), "hex");
  for (let at = 0; at < pixels.length; at++) {
    const pixel = Math.floor(at / 3);
    const distance = Math.hypot((pixel % width) / width - 0.5, pixel / width / height);
    pixels[at] = 14 + (light[at % 3] - 14) * Math.max(0, 1 - distance);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export const uploadLight = async (user: TestUser, color: string): Promise<string> =>
  (await user.call(uploadPhoto, asUpload(await stageLight(color)))).url;

const ACTS = ["Oda Mint", "Kilo Vera", "Pale Harbour", "Tessellate", "Juno Reyes", "Jade Fontaine"];
const STAGES = ["Kiln", "Garden", "Dome"];

/** Six sets an evening, 80 minutes long and an hour apart, so that each overlaps the next. */
const evenings = (...firstStarts: string[]) =>
  firstStarts.flatMap((first) =>
    ACTS.map((artist, at) => {
      const startsAt = toMs(first) + at * HOUR_MS;
      const endsAt = toIso(startsAt + 80 * MINUTE_MS);
      return { artist, stage: STAGES[at % 3], startsAt: toIso(startsAt), endsAt };
    }),
  );

/** Friday 21:40 at Winterlicht, with every kind of card in Noor's feed. */
export async function livelyFeed(backend: TestBackend) {
  const { attend, pick, post, stamp } = actionsOn(backend);
  backend.clock.set("2027-01-01T12:00Z");
  const me = await backend.signUp("noor", "Noor Haddad");
  const friends: TestUser[] = [];
  for (const name of [
    "Ana Ruiz",
    "Sam Okafor",
    "Mei Lin",
    "Jonas Berg",
    "Lena Vogt",
    "Kofi Addo",
  ]) {
    friends.push(await backend.signUp(name.toLowerCase().replace(" ", "_"), name));
    await befriend(backend, me, friends.at(-1)!);
  }
  const [ana, sam, mei, jonas, lena, kofi] = friends;
  const festival = (name: string, startDate: string, endDate: string, more = {}) =>
    addFestival(backend, { name, startDate, endDate, ...more });
  const pickAll = async (user: TestUser, sets: { id: string }[], positions: number[]) => {
    for (const position of positions) await pick(user, sets[position]);
  };

  const winterlicht = await festival("Winterlicht", "2027-01-08", "2027-01-09", {
    genres: ["techno"],
    sets: evenings("2027-01-08T18:00Z"),
  });
  await pickAll(me, winterlicht.sets, [2]);
  await pickAll(ana, winterlicht.sets, [2, 4]);
  await pickAll(mei, winterlicht.sets, [2, 3]);

  const hollowOak = await festival("Hollow Oak", "2027-01-02", "2027-01-03", {
    genres: ["folk"],
    sets: evenings("2027-01-02T16:00Z", "2027-01-03T16:00Z"),
  });
  await pickAll(ana, hollowOak.sets, [0, 2, 3, 5, 6, 9]);
  await pickAll(me, hollowOak.sets, [1, 4, 7]);
  backend.clock.set("2027-01-04T09:00Z");
  await backend.runJobs();

  for (const [name, year] of [
    ["Saltmarsh", 2025],
    ["Costa Brava Sound", 2024],
    ["Blue Quay Jazz", 2023],
    ["Paper Lanterns", 2022],
  ] as const) {
    await attend(jonas, await festival(name, `${year}-07-02`, `${year}-07-04`), "went");
  }

  backend.clock.set("2027-01-08T09:00Z");
  const jacaranda = await festival("Jacaranda Weekender", "2027-08-20", "2027-08-22", {
    city: "Lisbon",
    genres: ["jazz"],
    lineup: ACTS,
  });
  for (const { id } of jacaranda.artists.slice(0, 2)) {
    await me.call(putFollow, { params: { id }, body: { following: true, updatedAt: stamp() } });
  }
  await transact(backend.services, (work) =>
    announceCatalogChanges(work, [
      {
        festivalId: jacaranda.id,
        previous: { state: "dates", cancelled: false, datesConfirmed: true },
        addedArtistIds: [],
        movedSetIds: [],
        cancelledSetIds: [],
        lineupChanged: true,
      },
    ]),
  );

  backend.clock.set("2027-01-08T19:30Z");
  const latePost = await post(mei, "Left of the sound desk, come find us", {
    festivalId: winterlicht.id,
    stageId: winterlicht.stages[2].id,
    createdAt: "2027-01-08T18:10:00.000Z",
    photoUrls: [await uploadLight(mei, "#F472B6"), await uploadLight(mei, "#4CA7E8")],
  });
  await befriend(backend, mei, ana);
  const params = { id: latePost.id };
  await ana.call(setReaction, { params, body: { reacted: true, updatedAt: stamp() } });
  const reply = { id: randomUUID(), text: "On our way, save us a spot", createdAt: stamp() };
  await ana.call(createReply, { params, body: reply });

  const fjordlyd = await festival("Fjordlyd", "2027-08-05", "2027-08-07", {
    city: "Bergen",
    genres: ["indie"],
    sets: evenings("2027-08-05T14:00Z", "2027-08-06T17:00Z"),
  });
  await pickAll(me, fjordlyd.sets, [0, 3, 6]);
  await pickAll(sam, fjordlyd.sets, [0, 2, 5, 6, 9, 11]);

  backend.clock.set("2027-01-08T20:28Z");
  const nachtwerk = await festival("Nachtwerk", "2027-07-09", "2027-07-11", {
    city: "Leipzig",
    genres: ["techno"],
  });
  await attend(kofi, nachtwerk, "interested");
  for (const friend of [lena, jonas, mei, sam, ana]) await attend(friend, nachtwerk, "going");

  backend.clock.set("2027-01-08T20:40Z");
  return { me, ana, sam, mei, latePost, nachtwerk, fjordlyd, hollowOak, winterlicht };
}
