import { createHash } from "node:crypto";
import type { Page } from "@playwright/test";
import { addArtist, addFestival } from "../../apps/backend/src/testing/fixtures";
import { capture, expect, expectAccessible, test } from "./fixtures";

test.use({ now: "2027-06-01T12:00Z" });

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole("heading", { name });

async function signUp(page: Page) {
  await page.getByRole("tab", { name: "Create account" }).click();
  const fields = {
    Name: "Ana",
    Handle: "ana",
    "E-mail": "ana@example.com",
    Password: "correct horse",
  };
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await button(page, "Create account").click();
}

test("a new account picks genres, follows an artist and matches contacts, and each shows afterwards", async ({
  backend,
  openApp,
}) => {
  await addFestival(backend, { name: "Nachtwerk", lineup: ["Oda Mint"] });
  await addArtist(backend, "Kilo Vera", { genres: ["techno"], popularity: 50 });
  await backend.signUp("sam", "Sam Okafor");
  const page = await openApp(null);
  // The contact picker of a phone's browser.
  await page.addInitScript(() => {
    const contacts = { select: async () => [{ email: [" Sam@Example.com"], tel: [] }] };
    Object.assign(navigator, { contacts });
  });
  await page.reload();
  await signUp(page);

  await button(page, "Electronic").click();
  await button(page, "Techno").click();
  await expectAccessible(page);
  await capture(page, "onboarding-genres");
  await button(page, "Continue").click();

  await expect(button(page, "Follow Kilo Vera")).toBeVisible();
  await page.getByLabel("Search artists").fill("oda");
  await button(page, "Follow Oda Mint").click();
  await expect(button(page, "Following Oda Mint")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "onboarding-artists");
  await button(page, "Continue").click();

  await expect(heading(page, "Find your friends")).toBeVisible();
  await page.getByLabel("My phone number").fill("07911 123456");
  await expectAccessible(page);
  await capture(page, "onboarding-contacts");
  const upload = page.waitForRequest(
    (request) => request.method() === "PUT" && request.url().endsWith("/me/contacts"),
  );
  await button(page, "Match my contacts").click();
  expect((await upload).postDataJSON()).toEqual({
    hashes: [createHash("sha256").update("sam@example.com").digest("hex")],
  });

  await expect(heading(page, "Recommended")).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText(/Electronic.*Techno/)).toBeVisible();
  await page.goto("/app/friends?tab=suggestions");
  await expect(page.getByText("Sam Okafor")).toBeVisible();
  await page.goto("/app/settings/contacts");
  await expect(page.getByText("Numbers and addresses stored: 1")).toBeVisible();
  await expect(button(page, "Replace my number")).toBeVisible();
  await capture(page, "settings-contacts");
});

test("every step can be skipped, also after a restart, and a shared festival link then opens", async ({
  backend,
  openApp,
}) => {
  const festival = await addFestival(backend, { name: "Nachtwerk" });
  const page = await openApp(null, `/festival/${festival.id}`);
  await signUp(page);
  await expect(heading(page, "What do you listen to?")).toBeVisible();

  await page.reload();
  await button(page, "Electronic").click();
  await button(page, "Skip").click();
  await expect(heading(page, "Who would you travel for?")).toBeVisible();
  // This browser cannot read contacts, so that step is left out.
  await expect(page.getByRole("img", { name: "Step 2 of 2" })).toBeVisible();
  await button(page, "Skip").click();

  await expect(heading(page, "Nachtwerk")).toBeVisible();
  expect(await backend.services.database.query("select genres from users")).toEqual([
    { genres: [] },
  ]);
  await page.reload();
  await button(page, "Back").click();
  await expect(heading(page, "Discover")).toBeVisible();
});
