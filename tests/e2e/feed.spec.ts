import type { Page } from "@playwright/test";
import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { actionsOn } from "../../apps/backend/src/testing/social";
import { endFriendship } from "../../packages/shared/src/contract/friends";
import { getMyPlans } from "../../packages/shared/src/contract/plans";
import { deletePost } from "../../packages/shared/src/contract/posts";
import { DAY_MS } from "../../packages/shared/src/time/zone";
import { capture, cutNetwork, expect, expectAccessible, restoreNetwork, test } from "./fixtures";
import { livelyFeed, uploadLight } from "./support/feed-world";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

const shownPhotos = (page: Page) =>
  page
    .getByTestId("post-card")
    .locator("img")
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 100).length);

async function pullDown(page: Page) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...ys: number[]) =>
    screen.send("Input.dispatchTouchEvent", { type, touchPoints: ys.map((y) => ({ x: 8, y })) });
  await touch("touchStart", 200);
  for (const y of [240, 300, 400]) await touch("touchMove", y);
  await expect(page.getByRole("progressbar", { name: "Refreshing" })).toBeVisible();
  await touch("touchEnd");
}

const storedReads = (page: Page) =>
  page.evaluate(() => Object.entries(localStorage).find(([key]) => key.endsWith("/reads"))?.[1]);

test("every kind of card says what friends are doing, and one tap acts on it", async ({
  backend,
  openApp,
}) => {
  const { me, nachtwerk, fjordlyd, hollowOak, ana, sam } = await livelyFeed(backend);
  const page = await openApp(me, "/feed");
  const card = (kind: string, text = "") =>
    page.getByTestId(`${kind}-card`).filter({ hasText: text });

  const pinned = page.getByTestId("now-and-next");
  await expect(pinned).toContainText("Friends' plans, not locations");
  await expect(pinned).toContainText("Dome until 22:20 · Ana and Mei");
  await expect(pinned).toContainText("22:00Tessellate");
  await expect(card("going", "Nachtwerk")).toContainText("Ana, Sam and 3 others are going");
  await expect(card("going", "Nachtwerk")).toContainText("1 is interested");
  await expect(card("schedule", "Fjordlyd")).toContainText("Sam planned 6 sets at Fjordlyd");
  await expect(card("schedule", "Fjordlyd")).toContainText(
    /Fits your plan: .* and 1 more2 match yours1 clash/,
  );
  await expect(card("post")).toContainText("Written 19:10 · arrived 20:30");
  await expect(card("news")).toContainText(/The lineup is out.*You follow Kilo Vera and Oda Mint/);
  await expect(card("history")).toContainText("Jonas added 4 past festivals");
  await expect(card("recap", "Your recap is ready")).toContainText("3sets4 hof music");
  await expect.poll(() => shownPhotos(page)).toBe(2);
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  await capture(page, "feed");
  for (const kind of ["post", "history"]) {
    await card(kind).evaluate((element) => element.scrollIntoView());
    await capture(page, `feed-${kind}`);
  }

  await button(page, "I'm going: Nachtwerk").click();
  await expect(button(page, /^Going: Nachtwerk/)).toBeVisible();
  await card("schedule", "Fjordlyd").getByRole("button", { name: "Add 3 to mine" }).click();
  await expect(card("schedule", "Fjordlyd")).toContainText("5 match yours");
  await expect
    .poll(async () => {
      const { items, attendance } = await me.call(getMyPlans);
      const status = attendance.find(({ festivalId }) => festivalId === nachtwerk.id)?.status;
      return [status, items.filter(({ festivalId }) => festivalId === fjordlyd.id).length];
    })
    .toEqual(["going", 6]);
  await button(page, "Undo").click();
  await expect(card("schedule", "Fjordlyd")).toContainText("2 match yours");

  await card("schedule", "Fjordlyd").getByRole("button", { name: "Compare" }).click();
  await expect(page).toHaveURL(new RegExp(`/festival/${fjordlyd.id}/compare\\?with=${sam.id}$`));
  await page.goBack();

  await button(page, "Open photo 2 of 2").click();
  await expect(page.getByText("2 of 2")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "photo-viewer");
  await button(page, "Previous photo").click();
  await expect(page.getByText("1 of 2")).toBeVisible();
  await button(page, "Close").click();

  await button(page, "Filter by festival").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Hollow Oak/ })
    .click();
  await expect(page.getByTestId(/-card$/)).toHaveCount(2);
  await button(page, /^Posts$/).click();
  await capture(page, "feed-no-match");
  await button(page, "Show everything").click();
  await button(page, /^Recaps$/).click();
  await expect(page.getByTestId(/-card$/)).toHaveCount(3);
  await button(page, /Ana's recap of Hollow Oak/).click();
  await expect(page).toHaveURL(new RegExp(`/person/${ana.id}/recap/${hollowOak.id}$`));
});

test("new cards wait behind a pill, and a long feed pages to its end", async ({
  backend,
  openApp,
}) => {
  const { post } = actionsOn(backend);
  const [ana, sam] = [await backend.signUp("ana"), await backend.signUp("sam")];
  const page = await openApp(ana, "/feed");
  await expect(button(page, "Find friends")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "feed-empty");

  await befriend(backend, ana, sam);
  const posts = [];
  for (let number = 1; number <= 35; number++) posts.push(await post(sam, `Post ${number}.`));
  await page.reload();
  const anchor = page.getByText("Post 31.");
  await anchor.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const before = await anchor.boundingBox();

  await post(sam, "Fresh from the field");
  await expect(button(page, "1 new update")).toBeVisible();
  expect(await anchor.boundingBox()).toEqual(before);
  await expect(page.getByText("Fresh from the field")).toHaveCount(0);
  await capture(page, "feed-pill");
  await button(page, "1 new update").click();
  await expect(page.getByTestId("feed")).toContainText(
    /Fresh from the field.*You had read up to here.*Post 35\./,
  );
  await expect(page.getByText("Fresh from the field")).toBeInViewport();
  await capture(page, "feed-read-line");

  await post(sam, "Pulled in");
  await pullDown(page);
  await expect(page.getByText("Pulled in")).toBeInViewport();

  await sam.call(deletePost, { params: { id: posts[34].id } });
  await expect(page.getByText("Post 35.")).toHaveCount(0);
  await expect(async () => {
    await page.getByTestId("feed").evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await expect(page.getByText("Post 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
  await expect(page.getByText("That's everything.")).toBeVisible();

  await button(page, "More options for Sam").last().click();
  await button(page, /^Mute Sam/).click();
  await expect(page.getByText("All quiet for now")).toBeVisible();
});

test("the feed and its photos outlast a month offline, but an ex-friend's do not", async ({
  backend,
  openApp,
}) => {
  const { post, pick } = actionsOn(backend);
  backend.clock.set("2027-01-10T12:00Z");
  const [ana, sam, mei] = await Promise.all(
    ["ana", "sam", "mei"].map((name) => backend.signUp(name)),
  );
  const friendshipId = await befriend(backend, ana, sam);
  await befriend(backend, ana, mei);
  const festival = await addFestival(backend, {
    sets: [{ artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" }],
  });
  for (const person of [ana, sam, mei]) await pick(person, festival.sets[0]);
  await post(sam, "From Sam", { photoUrls: [await uploadLight(sam, "#F472B6")] });
  await post(mei, "From Mei", {
    festivalId: festival.id,
    photoUrls: [await uploadLight(mei, "#3DD68C")],
  });

  const page = await openApp(ana, "/feed");
  await expect(page.getByTestId("going-card")).toContainText("Mei and Sam are going");
  await expect(page.getByText("Mei posted about Testival")).toBeVisible();
  await expect.poll(() => shownPhotos(page)).toBe(2);
  await expect.poll(() => storedReads(page)).toContain(sam.id);

  await sam.call(endFriendship, { params: { id: friendshipId } });
  await expect(page.getByText("From Sam")).toHaveCount(0);
  await expect.poll(() => storedReads(page)).not.toContain(sam.id);

  await cutNetwork(page);
  await page.clock.setSystemTime(Date.now() + 30 * DAY_MS);
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByTestId("post-card")).toContainText(/(30 days|1 month) ago.*From Mei/);
  await expect.poll(() => shownPhotos(page)).toBe(1);
  await expect(page.getByTestId("schedule-card")).toContainText("Mei planned 1 set");
  await expect(page.getByTestId("feed")).not.toContainText("Sam");
  await capture(page, "feed-offline");
  await button(page, /^Plans$/).click();
  await expect(page.getByTestId(/-card$/)).toHaveCount(1);
});

test("the tab counts new cards, which are stored before it is ever opened", async ({
  backend,
  openApp,
}) => {
  const ana = await backend.signUp("ana");
  const sam = await backend.signUp("sam");
  await befriend(backend, ana, sam);
  backend.clock.set("2027-06-01T12:00Z");
  const festival = await addFestival(backend, {
    sets: [{ artist: "Kilo Vera", startsAt: "2027-07-02T17:00Z", endsAt: "2027-07-02T18:00Z" }],
  });
  await actionsOn(backend).pick(sam, festival.sets[0]);
  const page = await openApp(ana, "/search");
  const tab = page.getByRole("tab", { name: "Feed" });
  await expect(tab).toHaveAccessibleName(/^Feed, \d new$/);
  await expect.poll(() => storedReads(page)).toContain('"kind":"schedule"');

  await cutNetwork(page);
  await page.reload();
  await tab.click();
  await expect(page.getByTestId("schedule-card")).toContainText("Sam planned 1 set");
  await restoreNetwork(page);
  await expect(tab).toHaveText("Feed");
});
