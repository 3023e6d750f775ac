import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { expect, it } from "vitest";
import { asUpload } from "../../apps/backend/src/testing/social";
import { createPost, getPost, uploadPhoto } from "../../packages/shared/src/contract/posts";
import { artistsCsv, noisyPhoto } from "./support/inputs";
import { DATABASES, siteForTest } from "./support/site";
import { expectWholePhoto } from "./support/writers";

const FULL = { fileSizeLimitBytes: 2 * 2 ** 20 };

const newPost = (photoUrls = []) => ({
  body: { id: randomUUID(), text: "Here", photoUrls, createdAt: new Date().toISOString() },
});

it.for(DATABASES)("%s: a photo that does not fit is refused, and the rest works", async (kind) => {
  const site = await siteForTest(kind);
  const server = await site.serve(FULL);
  const user = await site.signUp();
  const large = asUpload(await noisyPhoto(2048));
  expect(await user.send(uploadPhoto, large)).toMatchObject({
    status: 507,
    body: { code: "storage_full", message: expect.stringContaining("no room for photos") },
  });
  expect(readdirSync(site.mediaDir)).toEqual([]);
  await expect.poll(() => server.output.stderr).toContain("media folder is full");

  const { url } = await user.call(uploadPhoto, asUpload(await noisyPhoto(100)));
  await user.call(createPost, newPost([url]));
  await server.kill("SIGTERM");
  await site.serve();
  await expectWholePhoto(user, url);
  await expectWholePhoto(user, (await user.call(uploadPhoto, large)).url);
});

it("stops with the reason when the embedded database cannot write, and loses nothing", async () => {
  const site = await siteForTest("embedded");
  const server = await site.serve(FULL);
  const user = await site.signUp();
  const { id } = await user.call(createPost, newPost());
  const args = ["import", "artists", site.file("artists.csv", artistsCsv(5000))];
  expect(await site.cli(args)).toMatchObject({ code: 1, stdout: "" });
  expect(await server.ended).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/database has stopped: could not write.*\n.*free some space/i),
  });

  await site.serve();
  await user.call(getPost, { params: { id } });
  expect((await site.cli(args)).stdout).toContain("5,000 added");
});
