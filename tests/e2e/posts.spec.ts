import type { Page, Route } from "@playwright/test";
import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { actionsOn, cardsOf, picture } from "../../apps/backend/src/testing/social";
import { LIMITS } from "../../packages/shared/src/limits";
import { capture, cutNetwork, expect, expectAccessible, restoreNetwork, test } from "./fixtures";
import { stageLight } from "./support/feed-world";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const textField = (page: Page) => page.getByLabel("What's happening?");

async function attach(page: Page, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Photos").click();
  await (await chooser).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: "image/jpeg" })),
  );
}

/** Unlike `page.goBack`, it does not wait for a navigation, which the app may refuse. */
async function pressBrowserBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
  await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

test.use({ now: "2027-07-02T19:30Z" });

test("acceptance check 11: a post with a photo is pending offline, then sent", async ({
  backend,
  openApp,
}) => {
  const MARKUP = "<img src=x onerror=alert(1)> & <b>bold</b>";
  const ana = await backend.signUp("ana", "<i>Ana</i>");
  const sam = await backend.signUp("sam");
  await befriend(backend, ana, sam);
  const festival = await addFestival(backend, {
    sets: [
      { artist: "Kilo Vera", startsAt: "2027-07-02T17:00Z", endsAt: "2027-07-02T18:00Z" },
      {
        artist: "Oda Mint",
        stage: "Dome",
        startsAt: "2027-07-02T19:00Z",
        endsAt: "2027-07-02T20:00Z",
      },
    ],
  });
  await actionsOn(backend).pick(ana, festival.sets[1]);
  const samsPage = await openApp(sam, "/feed");
  const page = await openApp(ana, "/feed");
  await expect(page.getByText("All quiet for now")).toBeVisible();
  await cutNetwork(page);

  await button(page, "New post").click();
  await textField(page).fill(MARKUP);
  await attach(page, { "stage.jpg": await stageLight("#A78BFA", 2000, 1200) });
  await expect(button(page, "Testival")).toHaveAttribute("aria-pressed", "true");
  await button(page, "Dome").click();
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "composer");
  await button(page, "Post").click();

  const unsent = page.getByTestId("unsent-post");
  await expect(unsent).toContainText("Pending");
  await expect(page).toHaveURL(/\/app\/feed$/);
  await page.reload();
  await expect(unsent).toContainText("Pending");
  await expect(page.getByText(/^Offline · 1 change/)).toBeVisible();
  await expectAccessible(page);
  await capture(page, "post-pending");
  expect(await cardsOf(sam, { kinds: ["post"] })).toEqual([]);

  const upload = new Promise<Route>((hold) => page.route("**/media", hold));
  await restoreNetwork(page);
  await expect(unsent).toContainText("Uploading photo 1 of 1");
  await expectAccessible(page);
  await (await upload).continue();
  await expect(page.getByTestId("post-card")).toContainText(MARKUP);
  await expect(unsent).toHaveCount(0);
  expect(await cardsOf(sam, { kinds: ["post"] })).toMatchObject([
    { post: { text: MARKUP, stageName: "Dome", photos: [{ width: 1600, height: 960 }] } },
  ]);

  await samsPage.getByRole("button", { name: "1 new update" }).click();
  const received = samsPage.getByTestId("post-card");
  await expect(received).toContainText("<i>Ana</i> at Testival · Dome");
  await expect(received).toContainText(MARKUP);

  await button(samsPage, "Reply").click();
  await expect(samsPage.getByLabel("Write a reply")).toBeFocused();
  await samsPage.keyboard.type("Coming");
  await samsPage.goBack();
  await button(samsPage, "Reply").click();
  await expect(samsPage.getByLabel("Write a reply")).toHaveValue("Coming");
  await expect(samsPage.getByText("No replies yet.")).toBeVisible();
  await cutNetwork(samsPage);
  await button(samsPage, "Like").last().click();
  await samsPage.getByLabel("Write a reply").fill("Coming over");
  await button(samsPage, "Send reply").click();
  await expect(samsPage.getByTestId("reply")).toContainText("Sam · PendingComing over");
  await restoreNetwork(samsPage);
  await expect(samsPage.getByTestId("reply")).toContainText("just now");
  await expect(samsPage.getByText("Liked by Sam")).toBeVisible();
  await expectAccessible(samsPage);
  await capture(samsPage, "post");

  await expect(button(page, "Like, 1")).toBeVisible();
  await expect(button(page, "Reply, 1")).toBeVisible();
  await button(page, "Notices, 2 new").click();
  await expect(
    page.getByRole("button", { name: /Sam replied to your post Coming over/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await capture(page, "notices");
  await button(page, "Back").click();

  await button(page, "More options for <i>Ana</i>").click();
  await button(page, "Delete post").click();
  await button(page, "Delete").click();
  await expect(samsPage.getByText("Not found", { exact: true })).toBeVisible();
});

test("a bad file, a failed upload or leaving the composer never costs the text", async ({
  backend,
  openApp,
}) => {
  const ana = await backend.signUp("ana");
  const page = await openApp(ana, "/feed");
  await button(page, "New post").click();
  await button(page, "Post").click();
  await expect(page.getByText("Write something")).toBeVisible();
  await textField(page).fill("x".repeat(LIMITS.postLength + 3));
  await expect(page.getByText("3 over the limit of 500")).toBeVisible();
  await textField(page).fill("Worth keeping");

  await pressBrowserBack(page);
  await button(page, "Keep writing").click();

  await attach(page, {
    "notes.jpg": Buffer.from("not a photo at all"),
    "poster.png": await picture(10_001, 10_000).png({ compressionLevel: 1 }).toBuffer(),
    "good.jpg": await stageLight("#4CA7E8", 900, 1200),
  });
  await expect(page.getByText("“notes.jpg” isn't a readable photo.")).toBeVisible();
  await expect(page.getByText("“poster.png” is larger than 100 megapixels.")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Remove photo/ })).toHaveCount(1);
  await expect(textField(page)).toHaveValue("Worth keeping");
  await capture(page, "composer-refusal");

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/Worth keeping.*height/);
  await page.reload();
  await expect(textField(page)).toHaveValue("Worth keeping");
  await expect(button(page, "Remove photo 1")).toBeVisible();

  // The photo is damaged on its way, so the real server refuses it.
  await page.route("**/media", (route) => route.continue({ postData: "damaged" }));
  await button(page, "Post").click();
  const unsent = page.getByTestId("unsent-post");
  await expect(unsent).toContainText(/Not sent\. The photo can't be posted.*Worth keeping/);
  await page.setViewportSize({ width: 320, height: 480 });
  await expect(button(page, "Retry")).toBeInViewport();
  await expectAccessible(page);
  await capture(page, "post-failed");

  await button(page, "Edit").click();
  await expect(textField(page)).toHaveValue("Worth keeping");
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Back").click();

  await page.unroute("**/media");
  await button(page, "Retry").click();
  await expect(page.getByTestId("post-card")).toContainText("Worth keeping");
  expect(await cardsOf(ana)).toMatchObject([{ post: { photos: [{ width: 900 }] } }]);

  await button(page, "New post").click();
  await expect(textField(page)).toHaveValue("");
  await textField(page).fill("Second thoughts");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await button(page, "New post").click();
  await expect(textField(page)).toHaveValue("");
});
