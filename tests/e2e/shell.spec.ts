import { capture, cutNetwork, expect, expectAccessible, test } from "./fixtures";

test("loads only what start-up needs, and opens with no connection, on tabs that were never visited", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.signUp("ana"));
  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();
  const scriptsLoaded = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType("resource")
        .map(({ name }) => name)
        .join(),
    );
  expect(await scriptsLoaded()).toContain("/entry-");
  // Metro loads at start-up whatever two chunks share, as `__common`.
  expect(await scriptsLoaded()).not.toMatch(/\/(MapCanvas|cities|editor-screens|__common)-/);
  const worker = await (await page.request.get("/app/service-worker.js")).text();
  for (const chunk of ["MapCanvas", "cities", "editor-screens", "gesture-kit"]) {
    expect(worker, "a chunk of its own, kept for use offline").toContain(`/${chunk}-`);
  }

  await cutNetwork(page);
  await page.reload();

  for (const name of ["My Schedule", "Feed", "Search", "Profile"]) {
    await page.getByRole("tab", { name, exact: true }).click();
    await expect(page.getByRole("tab", { name, exact: true })).toHaveAttribute(
      "aria-selected",
      "true",
    );
  }
  await expect(page.getByRole("heading", { name: "Discover" })).toBeHidden();
  await expectAccessible(page);
  await capture(page, "tabs");

  await page.goto("/app/no/such/page");
  await page.getByRole("button", { name: "Go to Discover" }).click();
  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();
});
