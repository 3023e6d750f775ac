import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import sharp from "sharp";
import { expect } from "vitest";
import { asUpload, photoParams } from "../../../apps/backend/src/testing/social";
import { getFeed } from "../../../packages/shared/src/contract/feed";
import { getMyPlans, putScheduleItem } from "../../../packages/shared/src/contract/plans";
import { createPost, getPhoto, uploadPhoto } from "../../../packages/shared/src/contract/posts";
import { FESTIVAL_CSV, noisyPhoto, timetableCsv } from "./inputs";
import type { Site } from "./site";

const SETS = 300;

export async function addTimetable(site: Site): Promise<void> {
  const festivals = ["festivals", site.file("festivals.csv", FESTIVAL_CSV)];
  const timetable = ["timetable", site.file("sets.csv", timetableCsv(SETS)), "--festival=Fernside"];
  for (const args of [festivals, timetable]) {
    expect(await site.cli(["import", ...args])).toMatchObject({ code: 0 });
  }
}

export async function expectWholePhoto(user, url: string): Promise<void> {
  for (const size of ["full", "thumbnail"]) {
    const bytes = await user.call(getPhoto, { ...photoParams(url), query: { size } });
    await sharp(bytes, { failOn: "warning" }).raw().toBuffer();
  }
}

async function allPosts(user) {
  const posts = [];
  for (let cursor: string | undefined; cursor !== null; ) {
    const page = await user.call(getFeed, { query: { cursor, limit: 100 } });
    posts.push(...page.items.flatMap((card) => card.post ?? []));
    cursor = page.nextCursor;
  }
  return posts;
}

/**
 * Picks, posts and photos from one person, several at once and without a pause. Like the app, each
 * write is repeated until it is acknowledged, and never after.
 */
export function keepWriting(user) {
  const done = { picks: [], posts: [], photos: [] };
  /** Every answer that was not a success. A broken connection leaves none. */
  const setbacks = [];
  let isStopping = false;
  let lastSet = 0;

  async function deliver(endpoint, input) {
    for (let tries = 0; tries < 3000; tries++) {
      const answer = await user.send(endpoint, input).catch(() => undefined);
      if (answer?.status < 300) return answer.body;
      if (answer) setbacks.push(answer);
      await setTimeout(100);
    }
  }

  async function pick() {
    if (lastSet === SETS) return setTimeout(100);
    const body = {
      setId: String(++lastSet),
      alertMinutes: 15,
      updatedAt: new Date().toISOString(),
    };
    await deliver(putScheduleItem, { params: { id: randomUUID() }, body });
    done.picks.push(body.setId);
  }

  async function post(photoUrls = []) {
    const body = { id: randomUUID(), text: "Here", photoUrls, createdAt: new Date().toISOString() };
    await deliver(createPost, { body });
    done.posts.push({ id: body.id, photoUrls });
  }

  async function postPhoto() {
    const { url } = await deliver(uploadPhoto, asUpload(await noisyPhoto(300)));
    done.photos.push(url);
    await post([url]);
  }

  const lanes = [pick, pick, post, postPhoto, postPhoto].map(async (write) => {
    while (!isStopping) await write();
  });

  return {
    setbacks,
    /** Waits until posts and photos have gone through since it was called. */
    async progress() {
      const wanted = done.photos.length + 3;
      await expect.poll(() => done.photos.length).toBeGreaterThan(wanted);
    },
    /** Stops, and checks that the server has each write once, and whole. */
    async expectAllKept() {
      isStopping = true;
      await Promise.all(lanes);
      const { items } = await user.call(getMyPlans);
      expect(items.map(({ setId }) => setId).sort()).toEqual(done.picks.sort());
      const summary = (posts) => posts.map(({ id, photoUrls }) => `${id} ${photoUrls}`).sort();
      expect(summary(await allPosts(user))).toEqual(summary(done.posts));
      for (const url of done.photos) await expectWholePhoto(user, url);
    },
  };
}
