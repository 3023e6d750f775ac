import type { Page } from "@playwright/test";
import { addFestival } from "../../apps/backend/src/testing/fixtures";
import { actionsOn } from "../../apps/backend/src/testing/social";
import { capture, cutNetwork, expect, expectAccessible, test } from "./fixtures";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const answer = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name }).click();

test("acceptance check 12: the dark theme and another icon persist after a restart", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.signUp("ana"), "/settings", { colorScheme: "light" });
  const title = page.getByRole("heading", { name: "Settings" });
  await expect(title).toHaveCSS("color", "rgb(24, 24, 27)");
  await expectAccessible(page);
  await capture(page, "settings");

  const choices = ["Dark", "Sky accent", "Violet icon"].map((name) =>
    page.getByRole("radio", { name }),
  );
  for (const choice of choices) await choice.click();
  await page.getByText("A contact joins").click();
  await button(page, /^Alert for new picks/).click();
  await expect(button(page, "30 min before")).toBeInViewport();
  await expectAccessible(page);
  await capture(page, "settings-sheet");
  await button(page, "30 min before").click();
  await expect(button(page, /^Alert for new picks/)).toContainText("30 min");

  await cutNetwork(page);
  await page.reload();
  for (const choice of choices) await expect(choice).toBeChecked();
  await expect(title).toHaveCSS("color", "rgb(242, 242, 245)");
  await expect(page.locator("link[rel=icon]")).toHaveAttribute("href", /icon-violet/);
  await expect(page.getByRole("switch", { name: "A contact joins" })).not.toBeChecked();
  await expect(button(page, /^Alert for new picks/)).toContainText("30 min");
});

test("removes a download, changes the password and signs out; the next person starts afresh and deletes their account", async ({
  backend,
  openApp,
}) => {
  const [ana, sam] = [await backend.signUp("ana"), await backend.signUp("sam")];
  backend.clock.set("2027-06-01T12:00Z");
  await actionsOn(backend).attend(ana, await addFestival(backend), "going");
  const page = await openApp(ana, "/settings");
  await button(page, "Downloads").click();
  await expect(page.getByText(/^1 festival · \d+ KB$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Remove Testival").click();
  await answer(page, "Remove");
  await expect(page.getByText("Nothing downloaded")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Data credits").click();
  await expect(page.getByRole("link", { name: /^GeoNames.*CC BY 4\.0/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();

  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill("wrong horse");
  await page.getByLabel("New password").fill("another horse");
  await button(page, "Save new password").click();
  await expect(page.getByLabel("Current password")).toHaveAttribute("aria-invalid", "true");
  await page.getByLabel("Current password").fill(ana.password);
  await button(page, "Save new password").click();
  await expect(page.getByText("Password changed")).toBeVisible();

  await button(page, /^Sign out/).click();
  await capture(page, "sign-out");
  await answer(page, "Sign out");
  await expect(page.getByLabel("E-mail")).toHaveValue("");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.id);
  await expect.poll(() => page.context().cookies()).toEqual([]);

  await page.getByLabel("E-mail").fill(sam.email);
  await page.getByLabel("Password").fill(sam.password);
  await button(page, "Sign in").click();
  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();

  await page.goto("/app/settings/delete-account");
  await page.getByLabel("Password").fill(sam.password);
  await button(page, "Delete my account").click();
  await answer(page, "Delete");
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  expect(await backend.services.database.query("select handle from users")).toEqual([
    { handle: "ana" },
  ]);
});
