import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { getMyPlans, putFollow } from "../../packages/shared/src/contract/plans";
import { capture, expect, expectAccessible, test } from "./fixtures";
import { addNachtwerk, blockOf, findSet } from "./support/timetable";

test.use({ now: "2027-01-15T12:00Z" });

test("acceptance check 4: two overlapping sets are both saved, and outlined as a clash", async ({
  backend,
  openApp,
}) => {
  const festival = await addNachtwerk(backend);
  const [me, sam] = [await backend.signUp("ana"), await backend.signUp("sam")];
  await befriend(backend, me, sam);
  await festival.pick(sam, "Oda Mint", "Hollow Choir");
  await me.call(putFollow, {
    params: { id: festival.setOf("Oda Mint").artistId },
    body: { following: true, updatedAt: backend.clock.iso() },
  });
  const page = await openApp(me, `/festival/${festival.id}/lineup`);

  // The phone is in New York, and it is January.
  await expect(page.getByRole("button", { name: "Fri 9", pressed: true })).toBeVisible();
  await expect(blockOf(page, "Oda Mint")).toHaveAccessibleName(
    "Oda Mint, 21:00–22:30, Kiln, following, picked by Sam",
  );

  const clashing = [blockOf(page, "Kilo Vera"), blockOf(page, "Tessellate")];
  await clashing[0].tap();
  await expect(clashing[1]).toHaveAccessibleName(/overlaps one of your sets/);
  await clashing[1].tap();
  for (const block of clashing) {
    await expect(block).toHaveAttribute("aria-pressed", "true");
    await expect(block).toContainText("Clash");
    await expect(block).toHaveCSS("border-top-color", "rgb(255, 138, 128)");
  }

  await blockOf(page, "Oda Mint").click({ delay: 700 });
  await page.getByRole("button", { name: "10 min before" }).click();
  await expectAccessible(page);
  await capture(page, "set-sheet");
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("button", { name: "10 min alert for Oda Mint" })).toBeVisible();
  await expect
    .poll(async () => (await me.call(getMyPlans)).items.map((item) => item.alertMinutes).sort())
    .toEqual([10, 15, 15]);
  await expectAccessible(page);
  await capture(page, "lineup");

  await clashing[1].tap();
  await expect(clashing[0]).not.toContainText("Clash");

  // Two sets at once on the last stage, which is off the screen.
  await expect(await findSet(page, "trentemoller", "Trentemøller")).toBeInViewport();
  await expect(page.getByText("Boiler House", { exact: true })).toBeInViewport();
  await blockOf(page, "Pop-up Poets").tap();
  await expect(blockOf(page, "Pop-up Poets")).toHaveAttribute("aria-pressed", "true");
});

test("a link opens a set's day, and a festival with no set times lists its artists", async ({
  backend,
  openApp,
}) => {
  const festival = await addNachtwerk(backend);
  const announced = await addFestival(backend, { lineup: ["Oda Mint", "Jade Fontaine"] });
  const silent = await addFestival(backend);
  const link = `/festival/${festival.id}/lineup?set=${festival.setOf("Brass Morning").id}`;
  const page = await openApp(await backend.signUp(), link);
  await expect(blockOf(page, "Brass Morning")).toBeInViewport();
  await expect(page.getByRole("button", { name: "Sat 10", pressed: true })).toBeVisible();

  await page.goto(`/app/festival/${announced.id}/lineup`);
  await expect(page.getByText("Set times aren't out yet")).toBeVisible();
  await expect(page.getByText("Jade Fontaine")).toBeVisible();
  await capture(page, "lineup-announced");

  await page.goto(`/app/festival/${silent.id}/lineup`);
  await expect(page.getByText("No lineup yet")).toBeVisible();
});
