import type { Page } from "@playwright/test";
import { users } from "../../apps/backend/src/db/schema/accounts";
import { befriend } from "../../apps/backend/src/testing/fixtures";
import { actionsOn, cardsOf } from "../../apps/backend/src/testing/social";
import { listFriends } from "../../packages/shared/src/contract/friends";
import { capture, expect, expectAccessible, test } from "./fixtures";
import { uploadLight } from "./support/feed-world";

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function addByTyping(page: Page, typed: string) {
  await page.getByLabel("Handle or profile link").fill(typed);
  await button(page, "Send request").click();
}

test("acceptance check 6: a second request says “Request already sent”", async ({
  backend,
  openApp,
}) => {
  const [ana, sam, mei] = await Promise.all(
    ["ana", "sam", "mei"].map((name) => backend.signUp(name)),
  );
  await befriend(backend, sam, mei);
  const samsPage = await openApp(sam, "/friends?tab=requests");
  await expect(samsPage.getByText("No requests")).toBeVisible();
  const page = await openApp(ana, "/friends");

  await button(page, "Add a friend").first().click();
  await page.getByLabel("Handle or profile link").fill("mei");
  await expect(button(page, "Add friend: Mei")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Add a friend" })).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Send request")).toHaveCount(0);
  await page.getByLabel("Handle or profile link").fill("@mei");
  await page.keyboard.press("Enter");
  await addByTyping(page, "@nobody_here");
  await expect(page.getByText("Nobody has that handle")).toBeVisible();
  await addByTyping(page, " @Sam ");
  await expect(page.getByText("Request sent to Sam")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await button(page, "Add a friend").first().click();
  await addByTyping(page, `Plan festivals with me. ${(await sam.call(listFriends)).profileUrl}`);
  await expect(page.getByText("Request already sent")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "friends-add");
  await button(page, "Close").click();
  expect(await backend.services.database.query("select from friendships")).toHaveLength(2);

  await expect(samsPage.getByRole("tab", { name: "Requests (1)" })).toBeVisible();
  await expect(button(samsPage, "Accept request: Ana")).toBeVisible();
  await expectAccessible(samsPage);
  await capture(samsPage, "friends-requests");
  await button(samsPage, "Accept request: Ana").click();
  await expect(page.getByText("1 friend", { exact: true })).toBeVisible();
  await capture(page, "friends");

  await page.getByRole("tab", { name: "Suggestions" }).click();
  await expect(page.getByText("@mei · 1 mutual friend")).toBeVisible();
  await capture(page, "friends-suggestions");
  await button(page, "Add friend: Mei").click();
  await button(page, "Requested: Mei").click();
  await expect(page.getByRole("alert")).toContainText("Request already sent");

  await samsPage.getByRole("tab", { name: "Friends" }).click();
  await button(samsPage, "More options for Ana").click();
  await button(samsPage, "Remove friend").click();
  await button(samsPage, "Remove").click();
  await page.getByRole("tab", { name: "Friends" }).click();
  await expect(page.getByText("No friends yet")).toBeVisible();
});

test("a reported post reaches the editors, and a block empties the feed", async ({
  backend,
  openApp,
}) => {
  const ana = await backend.signUp("ana");
  await backend.services.db.update(users).set({ isEditor: true });
  const sam = await backend.signUp("sam");
  await befriend(backend, ana, sam);
  const photoUrls = [await uploadLight(sam, "#A3D95A")];
  await actionsOn(backend).post(sam, "Cheap tickets, click here", { photoUrls });
  const page = await openApp(ana, "/feed");

  await button(page, "More options for Sam").click();
  await capture(page, "person-menu");
  await button(page, "Report post").click();
  await button(page, "Send report").click();
  await expect(page.getByText("Choose a reason")).toBeVisible();
  await button(page, "Spam").click();
  await page.getByLabel("Details (optional)").fill("Third one today");
  await expectAccessible(page);
  await capture(page, "report");
  await button(page, "Send report").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await button(page, "More options for Sam").click();
  await button(page, "Block Sam").click();
  await button(page, "Block").click();
  await expect(page.getByText("Festivals are better together")).toBeVisible();

  await page.goto("/app/settings/blocked");
  await expect(page.getByText("@sam")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Unblock Sam").click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();

  await page.goto("/app/editor/reports");
  await expect(page.getByTestId("report")).toContainText(/Spam.*Cheap tickets.*Third one today/);
  await expectAccessible(page);
  await capture(page, "reports");
  await button(page, "Remove post").click();
  await button(page, "Remove").click();
  await expect(page.getByText("No open reports")).toBeVisible();
  expect(await cardsOf(sam)).toEqual([]);
});
