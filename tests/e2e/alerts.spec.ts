import { addFestival } from "../../apps/backend/src/testing/fixtures";
import { capture, cutNetwork, expect, test } from "./fixtures";
import { blockOf } from "./support/timetable";

test.use({ now: "2027-07-02T18:48Z" });

test("acceptance check 3: offline, a 10-minute alert for a set 12 minutes away comes in 2", async ({
  backend,
  openApp,
}) => {
  const sets = [
    { artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" },
    { artist: "Kilo Vera", startsAt: "2027-07-02T20:00Z", endsAt: "2027-07-02T21:00Z" },
  ];
  const festival = await addFestival(backend, { sets });
  const page = await openApp(await backend.signUp(), "/icon-amber.png");
  await page.clock.install();
  await page.goto(`/app/festival/${festival.id}/lineup`);
  await expect(blockOf(page, "Oda Mint")).toBeVisible();
  await cutNetwork(page);
  await blockOf(page, "Kilo Vera").tap();
  await blockOf(page, "Oda Mint").click({ delay: 700 });
  await page.getByRole("button", { name: "10 min before" }).click();
  await page.getByRole("button", { name: "Close" }).click();

  // This browser has not allowed notifications, so the alert shows in the app.
  const alert = page.getByText("Oda Mint starts in 10 min · Main · 21:00–22:00");
  await page.clock.fastForward("00:45");
  await expect(alert).toBeHidden();
  await page.clock.fastForward("01:15");
  await expect(alert).toBeVisible();
  await capture(page, "alert");
  await page.getByRole("button", { name: "View" }).click();
  await expect(page.getByText("Notifications are off")).toBeVisible();
});
