import type { Page } from "@playwright/test";
import { addFestival } from "../../apps/backend/src/testing/fixtures";
import { requestFriendship } from "../../packages/shared/src/contract/friends";
import { capture, expect, expectAccessible, test } from "./fixtures";
import { addNachtwerk, blockOf } from "./support/timetable";

test.use({ now: "2027-01-15T12:00Z" });

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

test("one phone follows a festival from January's plans to autumn's recap", async ({
  backend,
  openApp,
}) => {
  const festival = await addNachtwerk(backend);
  await addFestival(backend, {
    name: "Winterlicht",
    startDate: "2027-12-03",
    endDate: "2027-12-05",
  });
  const [ana, sam] = [await backend.signUp("ana"), await backend.signUp("sam")];
  await festival.pick(sam, "Pale Harbour", "Oda Mint", "Hollow Choir");
  await sam.call(requestFriendship, { body: { addresseeId: ana.id } });
  const page = await openApp(ana, "/feed");

  await expect(page.getByText("You have 1 friend request")).toBeVisible();
  await button(page, "See requests").click();
  await button(page, "Accept request: Sam").click();
  await button(page, "Back").click();

  // Two of Sam's three sets overlap each other.
  const card = page.getByTestId("schedule-card");
  await expect(card).toContainText("9–11 Jul · Amsterdam");
  await button(page, "Add 2 to mine").click();
  await expect(page.getByText("Added 2 sets, leaving out the clashes")).toBeVisible();
  await expect(card).toContainText("2 match yours1 clash");
  await button(page, "More options for Sam").click();
  await button(page, "Open Nachtwerk").click();
  await expect(page.getByRole("radio", { name: "Going" })).toBeChecked();
  await button(page, "Back").click();

  await openTab(page, "Discover");
  await button(page, "Summer").click();
  await expect(page.getByTestId("festival-card")).toHaveText([/Nachtwerk/]);

  backend.clock.set("2027-10-01T12:00Z");
  await backend.runJobs();
  await page.goto("/app/schedule");
  await expect(blockOf(page, "Oda Mint")).toBeVisible();
  await expect(page.getByText("This festival is over")).toBeVisible();
  const toast = page.getByText("Your recap of Nachtwerk is ready");
  await expect(toast).toBeVisible();
  await button(page, "See your recap").click();
  await expect(button(page, "Next card")).toBeVisible();
  // Sooner than it would go by itself.
  await expect(toast).toHaveCount(0, { timeout: 2000 });
  await button(page, "Back").click();
  await expectAccessible(page);
  await capture(page, "schedule-over");

  await openTab(page, "Discover");
  await expect(page.getByTestId("festival-card")).toHaveText([/Winterlicht/]);
  await expect(button(page, "Summer")).toBeVisible();
});
