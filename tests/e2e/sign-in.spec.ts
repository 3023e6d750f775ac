import type { Page } from "@playwright/test";
import { issueResetCode } from "../../apps/backend/src/services/accounts/passwords";
import { capture, cutNetwork, expect, expectAccessible, restoreNetwork, test } from "./fixtures";

async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
}

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

test("creates an account, shows a taken handle inline, and keeps the link that opened the app", async ({
  backend,
  openApp,
}) => {
  await backend.signUp("ana");
  const page = await openApp(null, "/search?q=jamie");
  await page.getByRole("tab", { name: "Create account" }).click();
  await button(page, "Create account").click();
  await expect(page.getByText("Enter your name")).toBeVisible();

  await fill(page, {
    Name: "Ana Two",
    Handle: " @Ana",
    "E-mail": "Ana.Two@Example.com ",
    Password: "correct horse",
  });
  await button(page, "Create account").click();
  await expect(page.getByLabel("Handle")).toHaveAccessibleDescription(/taken/);
  await expectAccessible(page);
  await capture(page, "create-account");

  await fill(page, { Handle: "ana_two" });
  await button(page, "Create account").click();
  await button(page, "Skip").click();
  await expect(page.getByLabel("Search artists")).toBeVisible();
  await button(page, "Skip").click();
  await expect(page.getByRole("tab", { name: "Search" })).toHaveAttribute("aria-selected", "true");
  await expect(page).toHaveURL(/\/app\/search\?q=jamie$/);
});

test("signs in after a wrong password, a lost connection or a reset, with no token in scripts' reach", async ({
  backend,
  openApp,
}) => {
  const ana = await backend.signUp("ana");
  const page = await openApp(null);
  await fill(page, { "E-mail": ana.email, Password: "wrong horse" });
  await capture(page, "sign-in");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText(/password/i);

  await cutNetwork(page);
  await fill(page, { Password: ana.password });
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");

  await restoreNetwork(page);
  await button(page, "Sign in").click();
  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();
  const [cookie] = await page.context().cookies();
  expect(cookie.httpOnly).toBe(true);
  const readable = await page.evaluate(() => JSON.stringify([localStorage, document.cookie]));
  expect(readable).not.toContain(cookie.value);
  expect(readable).not.toContain("eyJ");

  const forgetful = await openApp(null);
  await fill(forgetful, { "E-mail": ana.email });
  await button(forgetful, "Forgot your password?").click();
  await expect(forgetful.getByLabel("E-mail")).toHaveValue(ana.email);
  await fill(forgetful, { "One-time code": "AAAA-BBBB-CCCC", "New password": "another horse" });
  await button(forgetful, "Set password and sign in").click();
  await expect(forgetful.getByRole("alert")).toContainText(/code/i);
  await expectAccessible(forgetful);
  await fill(forgetful, { "One-time code": await issueResetCode(backend.services, ana.id) });
  await button(forgetful, "Set password and sign in").click();
  await expect(forgetful.getByRole("heading", { name: "Discover" })).toBeVisible();
});
