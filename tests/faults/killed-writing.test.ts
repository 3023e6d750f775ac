import { readdirSync, rmSync, utimesSync, watch, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it } from "vitest";
import { asUpload } from "../../apps/backend/src/testing/social";
import { uploadPhoto } from "../../packages/shared/src/contract/posts";
import { noisyPhoto } from "./support/inputs";
import { DATABASES, siteForTest } from "./support/site";
import { addTimetable, expectWholePhoto, keepWriting } from "./support/writers";

const whenFileAppears = (folder: string, ending: string) =>
  new Promise<void>((resolve) => {
    const watcher = watch(folder, (_, name) => name?.endsWith(ending) && resolve(watcher.close()));
  });

it.for(DATABASES)(
  "%s: kill -9 during writes and uploads loses and doubles nothing",
  async (kind) => {
    const site = await siteForTest(kind);
    let server = await site.serve();
    await addTimetable(site);
    const user = await site.signUp();
    const writing = keepWriting(user);

    // While a photo's file is being written, and once it is in place but its row is not committed.
    for (const ending of [".partial", "-full.jpg"]) {
      await writing.progress();
      await whenFileAppears(site.mediaDir, ending);
      await server.kill();
      const leftOver = join(site.mediaDir, "yesterday.partial");
      writeFileSync(leftOver, "Half a photo");
      utimesSync(leftOver, new Date(0), new Date(0));
      server = await site.serve();
      await expect.poll(() => readdirSync(site.mediaDir)).not.toContain("yesterday.partial");
    }
    await writing.progress();
    await writing.expectAllKept();
    expect(writing.setbacks).toEqual([]);

    // What a kill leaves when it comes between the removal of a photo's files and the commit.
    const upload = asUpload(await noisyPhoto(100));
    await user.call(uploadPhoto, upload);
    rmSync(site.mediaDir, { recursive: true });
    await expectWholePhoto(user, (await user.call(uploadPhoto, upload)).url);
  },
);
