import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import {
  blockPerson,
  closeReport,
  createReport,
  listReports,
} from "@festival/shared/contract/moderation";
import { getBadges, listNotices, markNoticesRead } from "@festival/shared/contract/notices";
import {
  createPost,
  createReply,
  deletePost,
  deleteReply,
  getPhoto,
  getPost,
  setReaction,
  uploadPhoto,
} from "@festival/shared/contract/posts";
import { LIMITS } from "@festival/shared/limits";
import { DAY_MS } from "@festival/shared/time/zone";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { users } from "../db/schema/accounts";
import { transact } from "../services";
import { deleteOwnPost } from "../services/posts/posts";
import { addFestival, befriend } from "../testing/fixtures";
import {
  actionsOn,
  asUpload,
  cardsOf,
  photoParams,
  picture,
  uploadPicture,
} from "../testing/social";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite();
const { post, stamp } = actionsOn(backend);

const filesOf = (url) =>
  readdirSync(backend.services.config.mediaDir).filter((name) =>
    name.startsWith(photoParams(url).params.id),
  );
const about = ({ id }) => ({ params: { id } });
const reply = (user, to, text, id = randomUUID()) =>
  user.call(createReply, { ...about(to), body: { id, text, createdAt: stamp() } });
const noticesOf = async (user, query = {}) => (await user.call(listNotices, { query })).items;

async function friends() {
  const [ana, sam] = [await backend.signUp(), await backend.signUp()];
  await befriend(backend, ana, sam);
  return { ana, sam };
}

describe("photos", () => {
  test("are turned upright, shrunk and stripped of their location", async () => {
    const { ana, sam } = await friends();
    const taken = await picture(3000, 1500)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 22/1 0/1" } })
      .jpeg()
      .toBuffer();
    expect((await sharp(taken).metadata()).exif).toBeDefined();
    const { url } = await ana.call(uploadPhoto, asUpload(taken));
    const { photos } = await post(ana, "Look", { photoUrls: [url] });
    expect(photos).toMatchObject([{ url, width: 1024, height: 2048 }]);
    expect(photos[0].placeholder).toHaveLength(28);

    for (const [size, height] of [
      ["full", 2048],
      ["thumbnail", 720],
    ]) {
      const served = await sharp(
        await sam.call(getPhoto, { ...photoParams(url), query: { size } }),
      ).metadata();
      expect(served).toMatchObject({ format: "jpeg", height });
      expect(served.exif).toBeUndefined();
    }
  });

  test.each([
    ["a transparent PNG", () => picture().ensureAlpha(0.5).png()],
    ["a grey PNG with transparency", () => picture().ensureAlpha(0.5).toColourspace("b-w").png()],
    ["a 16-bit PNG", () => picture().toColourspace("rgb16").png()],
    ["a CMYK JPEG", () => picture().toColourspace("cmyk").jpeg()],
    ["a WebP", () => picture().webp()],
    ["an AVIF", () => picture().avif({ effort: 0 })],
    ["a GIF", () => picture().gif()],
    ["a one-pixel strip", () => picture(5000, 1).png()],
  ])("%s is accepted", async (_, make) => {
    const answer = await (await backend.signUp()).send(
      uploadPhoto,
      asUpload(await make().toBuffer()),
    );
    expect(answer.status).toBe(201);
  });

  test("what is not a photo, or is too large, gets a clear refusal", async () => {
    const ana = await backend.signUp();
    const jpeg = await picture(400, 300).jpeg().toBuffer();
    const huge = Buffer.from(jpeg);
    const sizeAt = huge.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    huge.writeUInt32BE(20_000 * 2 ** 16 + 20_000, sizeAt);
    const refusals = [
      ["Just some text", 415, /not a readable/],
      ["", 415, /not a readable/],
      ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415, /not a readable/],
      [jpeg.subarray(0, jpeg.length / 2), 415, /not a readable/],
      [huge, 413, /100 megapixels/],
      [Buffer.alloc(LIMITS.photoBytes + 1), 413, /10 MB/],
    ];
    for (const [bytes, status, message] of refusals) {
      expect(await ana.send(uploadPhoto, asUpload(bytes))).toMatchObject({
        status,
        body: { field: "file", message: expect.stringMatching(message) },
      });
    }
  });

  test("a full disk gives a clear error, leaves nothing behind, and a retry works", async () => {
    const ana = await backend.signUp();
    const { media } = backend.services;
    const upload = asUpload(await picture().png().toBuffer());
    await uploadPicture(ana);
    const before = readdirSync(backend.services.config.mediaDir);
    const save = media.save.bind(media);
    vi.spyOn(media, "save")
      .mockImplementationOnce(save)
      .mockRejectedValueOnce(Object.assign(new Error("full"), { code: "ENOSPC" }));
    expect(await ana.send(uploadPhoto, upload)).toMatchObject({
      status: 507,
      body: { code: "storage_full" },
    });
    expect(readdirSync(backend.services.config.mediaDir)).toEqual(before);
    expect(filesOf((await ana.call(uploadPhoto, upload)).url)).toHaveLength(2);
  });

  test("uploads that nothing shows are private, and swept after a week", async () => {
    const { ana, sam } = await friends();
    const [unused, posted, avatar] = [
      await uploadPicture(ana),
      await uploadPicture(ana),
      await uploadPicture(ana),
    ];
    await post(ana, "Kept", { photoUrls: [posted] });
    await backend.services.db.update(users).set({ avatarUrl: avatar }).where(eq(users.id, ana.id));
    expect((await sam.send(getPhoto, photoParams(unused))).status).toBe(404);
    await backend.runJobs();
    expect(filesOf(unused)).toHaveLength(2);

    backend.clock.advance(8 * DAY_MS);
    await backend.runJobs();
    expect([unused, posted, avatar].map((url) => filesOf(url).length)).toEqual([0, 2, 2]);
    await expect(post(ana, "Late", { photoUrls: [unused] })).rejects.toThrow(/400.*photoUrls/);
  });
});

describe("posts", () => {
  test("a photo post whose reply was lost is one post, one photo and one card, and stays deleted", async () => {
    const { ana, sam } = await friends();
    const upload = asUpload(await picture().png().toBuffer());
    const draft = { id: randomUUID(), text: "Left of the sound desk", createdAt: stamp() };
    const send = async () => {
      const { url } = await ana.call(uploadPhoto, upload);
      return ana.call(createPost, { body: { ...draft, photoUrls: [url] } });
    };
    const [first, second] = await Promise.all([send(), send()]);
    expect([second, await send()]).toEqual([first, first]);
    expect(await cardsOf(sam)).toMatchObject([
      { post: { id: draft.id, photoUrls: first.photoUrls } },
    ]);
    expect(filesOf(first.photoUrls[0])).toHaveLength(2);

    await ana.call(deletePost, about(draft));
    await ana.call(deletePost, about(draft));
    expect(filesOf(first.photoUrls[0])).toEqual([]);
    expect(await send()).toMatchObject({ deleted: true, text: "", photos: [] });
    expect(await cardsOf(sam)).toEqual([]);
    expect((await sam.send(getPhoto, photoParams(first.photoUrls[0]))).status).toBe(404);
  });

  test("a deletion that does not commit leaves the post its photos", async () => {
    const ana = await backend.signUp();
    const photoUrls = [await uploadPicture(ana)];
    const { id } = await post(ana, "Kept", { photoUrls });
    const deletion = transact(backend.services, async (work) => {
      await deleteOwnPost(work, ana.id, id);
      throw new Error("No commit");
    });
    await expect(deletion).rejects.toThrow("No commit");
    expect(await ana.call(getPost, about({ id }))).toMatchObject({ photoUrls });
    expect(filesOf(photoUrls[0])).toHaveLength(2);
  });

  test("a post is deleted though its files cannot be, and the sweep takes them", async () => {
    const { ana, sam } = await friends();
    const url = await uploadPicture(ana);
    const doomed = await post(ana, "Gone", { photoUrls: [url] });
    vi.spyOn(backend.services.media, "remove").mockRejectedValueOnce(new Error("Read-only"));
    const logged = vi.spyOn(backend.services.log, "error").mockImplementationOnce(() => {});
    await ana.call(deletePost, about(doomed));
    expect(logged).toHaveBeenCalledOnce();
    vi.restoreAllMocks();
    expect((await sam.send(getPhoto, photoParams(url))).status).toBe(404);

    backend.clock.advance(8 * DAY_MS);
    await backend.runJobs();
    expect(filesOf(url)).toEqual([]);
  });

  test("deleting a post keeps a photo that another post shows", async () => {
    const ana = await backend.signUp();
    const photoUrls = [await uploadPicture(ana)];
    await post(ana, "Kept", { photoUrls });
    await ana.call(deletePost, about(await post(ana, "Gone", { photoUrls })));
    expect(filesOf(photoUrls[0])).toHaveLength(2);
  });

  test("a late post keeps when it was written and still arrives on top; markup stays text", async () => {
    const { ana, sam } = await friends();
    const set = {
      artist: "Oda Mint",
      stage: "Dome",
      startsAt: "2027-07-02T19:00Z",
      endsAt: "2027-07-02T20:00Z",
    };
    const festival = await addFestival(backend, { sets: [set] });
    const fast = await post(ana, "From a fast clock", { createdAt: "2099-01-01T00:00:00Z" });
    expect(fast.createdAt).toBe(fast.arrivedAt);
    const late = { text: `<img src=x> "quoted" \\ '; --`, createdAt: "2026-07-02T23:40:00.000Z" };
    await post(ana, late.text, { ...late, stageId: festival.stages[0].id });
    expect((await cardsOf(sam))[0].post).toMatchObject({
      ...late,
      festivalId: festival.id,
      stageName: "Dome",
    });
  });

  test("bad input is refused by field", async () => {
    const { ana, sam } = await friends();
    const set = { artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" };
    const [here, there] = [await addFestival(backend, { sets: [set] }), await addFestival(backend)];
    const mine = await uploadPicture(ana);
    const refusals = [
      ["text", { text: "  " }],
      ["text", { text: "x".repeat(501) }],
      ["photoUrls", { photoUrls: Array(5).fill(mine) }],
      ["photoUrls", { photoUrls: [await uploadPicture(sam)] }],
      ["photoUrls", { photoUrls: [`https://elsewhere.example${mine}`] }],
      ["festivalId", { festivalId: "999999" }],
      ["stageId", { festivalId: there.id, stageId: here.stages[0].id }],
      ["id", { id: (await post(sam, "Sam's")).id }],
    ];
    for (const [field, fields] of refusals) {
      const body = { id: randomUUID(), text: "Fine", createdAt: stamp(), ...fields };
      expect((await ana.send(createPost, { body })).body).toMatchObject({ field });
    }
    expect(await cardsOf(ana)).toHaveLength(1);
  });
});

describe("reactions and replies", () => {
  test("the later reaction wins, and the author is told once", async () => {
    const { ana, sam } = await friends();
    const posted = await post(ana, "Hello");
    const react = (reacted, updatedAt = stamp()) =>
      sam.call(setReaction, { ...about(posted), body: { reacted, updatedAt } });
    const first = "2099-01-01T00:00:00Z";
    expect(await react(true, first)).toEqual({ reacted: true, reactionCount: 1 });
    const told = await noticesOf(ana);
    expect(told).toMatchObject([{ kind: "post.reaction", person: { id: sam.id }, text: "Hello" }]);

    await react(false);
    expect(await react(true, first)).toEqual({ reacted: false, reactionCount: 0 });
    expect(await noticesOf(ana)).toEqual([]);
    await react(true);
    expect(await noticesOf(ana)).toEqual(told);
    expect(await ana.call(getPost, about(posted))).toMatchObject({
      reacted: false,
      reactedBy: [{ id: sam.id }],
    });
  });

  test("a reply is stored once, is told to the author, and stays deleted", async () => {
    const { ana, sam } = await friends();
    const posted = await post(ana, "Where are you?");
    const sent = await reply(sam, posted, "By the gate");
    expect(await reply(sam, posted, "By the gate", sent.id)).toEqual(sent);
    await reply(ana, posted, "Coming");
    const [notice, ...others] = await noticesOf(ana);
    expect([notice, others]).toMatchObject([
      { kind: "post.reply", text: "By the gate", read: false },
      [],
    ]);
    expect(await noticesOf(ana, { after: notice.id })).toEqual([]);
    expect((await ana.call(getBadges)).unreadNotices).toBe(1);
    await ana.call(markNoticesRead, { body: { upTo: notice.id } });
    expect((await ana.call(getBadges)).unreadNotices).toBe(0);

    await ana.call(deleteReply, about(sent));
    expect(await reply(sam, posted, "By the gate", sent.id)).toMatchObject({
      deleted: true,
      text: "",
    });
    expect(await sam.call(getPost, about(posted))).toMatchObject({
      replyCount: 1,
      replies: [{ text: "Coming" }],
    });
    expect(await noticesOf(ana)).toEqual([]);
  });

  test("follow the post's audience, less anyone blocked", async () => {
    const { ana, sam } = await friends();
    const mei = await backend.signUp();
    await befriend(backend, ana, mei);
    await backend.services.db
      .update(users)
      .set({ avatarUrl: await uploadPicture(mei) })
      .where(eq(users.id, mei.id));
    const posted = await post(ana, "Hello");
    await reply(mei, posted, "Hi");
    await mei.call(setReaction, { ...about(posted), body: { reacted: true, updatedAt: stamp() } });
    expect((await sam.call(getPost, about(posted))).replies).toMatchObject([
      { author: { id: mei.id, avatarUrl: null } },
    ]);

    await mei.call(blockPerson, about(sam));
    const none = { replyCount: 0, reactionCount: 0 };
    expect(await sam.call(getPost, about(posted))).toMatchObject({
      ...none,
      replies: [],
      reactedBy: [],
    });
    expect(await cardsOf(sam)).toMatchObject([{ post: none }]);
    expect(await cardsOf(ana)).toMatchObject([{ post: { replyCount: 1, reactionCount: 1 } }]);
  });
});

test("an editor sees a reported post and its photo, and can remove it", async () => {
  const { ana, sam } = await friends();
  const editor = await backend.signUp();
  await backend.services.db.update(users).set({ isEditor: true }).where(eq(users.id, editor.id));
  const url = await uploadPicture(ana);
  const posted = await post(ana, "Buy tickets here", { photoUrls: [url] });
  const photoStatus = async () => (await editor.send(getPhoto, photoParams(url))).status;
  expect(await photoStatus()).toBe(404);

  const report = (subject, { id }) =>
    sam.call(createReport, { body: { subject, subjectId: id, reason: "spam" } });
  await report("post", posted);
  await report("post", posted);
  await report("reply", await reply(ana, posted, "Cheap"));
  await sam.call(blockPerson, about(ana));
  await report("person", ana);
  const { items } = await editor.call(listReports, { query: {} });
  expect(items).toMatchObject([
    { subject: "post", text: "Buy tickets here", photoUrls: [url], reporter: { id: sam.id } },
    { subject: "reply", text: "Cheap" },
    { subject: "person", text: null, person: { id: ana.id } },
  ]);
  expect(await photoStatus()).toBe(200);

  await editor.call(closeReport, { ...about(items[0]), body: { outcome: "removed" } });
  await editor.call(closeReport, { ...about(items[2]), body: { outcome: "dismissed" } });
  expect((await editor.call(listReports, { query: {} })).items).toMatchObject([{ text: null }]);
  expect(await cardsOf(ana)).toEqual([]);
  expect(filesOf(url)).toEqual([]);
});
