import { capture, cutNetwork, expect, expectAccessible, test } from "./fixtures";

test("opens with no connection, on tabs that were never visited", async ({ backend, openApp }) => {
  const page = await openApp(await backend.signUp("ana"));
  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();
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
