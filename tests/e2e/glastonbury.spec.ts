import { hasRealData } from "../../apps/backend/src/testing/real-data";
import { downloadFestival } from "../../packages/shared/src/contract/plans";
import { capture, cutNetwork, expect, restoreNetwork, test } from "./fixtures";
import { importGlastonbury } from "./support/glastonbury";
import { blockOf, findSet } from "./support/timetable";

test.skip(!hasRealData, "It needs REAL_DATA_DIR");
test.use({ now: "2025-06-27T18:40+01:00" });

test("Glastonbury is planned with no signal, survives a reload, and reaches a second phone", async ({
  backend,
  openApp,
}) => {
  const id = await importGlastonbury(backend.services);
  const me = await backend.signUp();
  const { sets, stages } = await me.call(downloadFestival, { params: { id } });
  expect([sets.length, stages.length]).toEqual([4075, 96]);

  const page = await openApp(me, `/festival/${id}`);
  await page.getByRole("button", { name: "Download for offline use" }).click();
  await expect(page.getByText("Saved for offline")).toBeVisible();
  await cutNetwork(page);

  await page.getByRole("button", { name: "Open the lineup" }).click();
  await expect(page.getByRole("button", { name: "Fri 27", pressed: true })).toBeVisible();
  await expect(page.getByTestId("now")).toBeInViewport();
  const blocks = page.getByTestId("grid-across").getByRole("button");
  expect(await blocks.count()).toBeLessThan(60);

  const picks = ["Alanis Morissette", "The 1975", "Loyle Carner"];
  for (const name of picks) {
    const block = await findSet(page, name);
    await block.tap();
    await expect(block).toHaveAttribute("aria-pressed", "true");
  }
  await capture(page, "glastonbury");

  await page.getByRole("button", { name: "Find an artist or stage" }).click();
  await page.getByRole("searchbox").fill("walkabouts");
  await capture(page, "lineup-finder");
  await page.getByRole("button", { name: "Walkabouts Stage" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByText("Walkabouts", { exact: true })).toBeInViewport();
  await expect(blocks.and(page.locator("[aria-label*=Walkabouts]")).first()).toBeVisible();
  await capture(page, "glastonbury-overlaps");

  await page.goto("/app/schedule");
  for (const name of picks) await expect(blockOf(page, name)).toBeVisible();
  await expect(page.getByText("Offline · 3 changes")).toBeVisible();

  await restoreNetwork(page);
  await expect(page.getByText("Offline ·")).toHaveCount(0);
  const second = await openApp(me, "/schedule");
  for (const name of picks) await expect(blockOf(second, name)).toBeVisible();
});
