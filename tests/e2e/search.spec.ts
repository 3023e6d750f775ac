import type { Route } from "@playwright/test";
import type { TestBackend } from "../../apps/backend/src/testing/backend";
import { addArtist, addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { putAttendance } from "../../packages/shared/src/contract/plans";
import { expect, test } from "./fixtures";
import { field, headersOf, inspect, isSearch, NACHTWERK, results, row, tab } from "./search-page";

test.use({ now: "2027-01-06T12:00:00Z" });

/** Ana's friend Jamie knows Jana, and is going to Blue Quay Jazz. */
async function addWorld(backend: TestBackend) {
  const me = await backend.signUp("ana");
  const jamie = await backend.signUp("jamiek", "Jamie K");
  const jana = await backend.signUp("jana_l", "Jana L");
  await befriend(backend, me, jamie);
  await befriend(backend, jamie, jana);
  await addFestival(backend, NACHTWERK);
  await addArtist(backend, "The Jackdaws", { genres: ["rock"], aliases: ["Alder Boys"] });
  await addArtist(backend, "Jamie Lowe");
  const jazz = await addFestival(backend, { name: "Blue Quay Jazz", city: "Porto", country: "PT" });
  const going = { status: "going", updatedAt: backend.clock.iso() } as const;
  await jamie.call(putAttendance, { params: { id: jazz.id }, body: going });
  return { me, jana };
}

test("acceptance check 9: two letters fill the sections, and one runs no query", async ({
  backend,
  openApp,
}) => {
  const page = await openApp((await addWorld(backend)).me, "/search");
  const asked: string[] = [];
  page.on("request", (request) => isSearch(new URL(request.url())) && asked.push(request.url()));
  await expect(page.getByRole("heading", { name: "Coming up" })).toBeVisible();
  await tab(page, "Search").click();
  await expect(field(page)).toBeFocused();
  await field(page).fill("j");
  await inspect(page, "before-typing");
  await page.waitForTimeout(300);
  expect(asked).toEqual([]);

  await field(page).fill("ja");
  const sections = results(page).getByRole("heading");
  await expect(sections).toHaveText(["Festivals", "Artists", "People"]);
  await expect(row(page, /Blue Quay Jazz/)).toContainText("1 friend going");
  await expect(row(page, /^Jade Fontaine/)).toContainText("Nachtwerk Sat 3 Jul, 22:00 · Kiln");
  await expect(row(page, /^Jana L/)).toContainText("1 mutual friend");
  await expect(results(page).getByTestId("matched").first()).toHaveText("Ja");
  await inspect(page, "all");

  await page.getByRole("button", { name: "Add friend: Jana L" }).click();
  await expect(page.getByRole("button", { name: "Requested: Jana L" })).toBeVisible();

  await field(page).fill("jamie");
  await expect(sections).toHaveText(["People", "Artists"]);

  await field(page).fill("al");
  const byAlias = row(page, /Also known as Alder Boys/);
  await expect(byAlias).toBeVisible();
  expect(await byAlias.innerHTML()).toMatch(/>Al<\/span>der Boys/);
});

test("case 23: a late answer is dropped, and on a slow link results still follow the typing", async ({
  backend,
  openApp,
}) => {
  const page = await openApp((await addWorld(backend)).me, "/search");
  const held = new Map<string | null, Route>();
  await page.route(isSearch, (route) => {
    held.set(new URL(route.request().url()).searchParams.get("q"), route);
  });
  async function type(text: string) {
    await field(page).fill(text);
    await expect.poll(() => held.has(text)).toBe(true);
  }
  const answer = (text: string) => held.get(text)!.continue();

  await type("ja");
  await type("jamie");
  await answer("jamie");
  await expect(row(page, /^Jamie K/)).toBeVisible();
  await answer("ja");
  await page.waitForTimeout(300);
  await expect(results(page)).toHaveAttribute("aria-label", "Results for jamie");
  await expect(row(page, /^Jana L/)).toBeHidden();

  for (const text of ["jac", "jack", "jackd"]) await type(text);
  await answer("jac");
  await expect(row(page, /^The Jackdaws/)).toBeVisible();
  await answer("jackd");
  await expect(results(page).getByTestId("matched")).toHaveText("Jackd");
});

test("before typing: recent searches, which can be cleared, and people I may know", async ({
  backend,
  openApp,
}) => {
  const page = await openApp((await addWorld(backend)).me, "/search");
  await field(page).fill("jamie");
  await field(page).press("Enter");
  await field(page).fill("porto");
  await page.getByRole("button", { name: "See all festivals" }).click();
  await expect(row(page, /Blue Quay Jazz/)).toBeVisible();
  await inspect(page, "festivals");
  await row(page, /Blue Quay Jazz/).click();
  await expect(page).toHaveURL(/festival\/\d/);

  await page.goto("/app/search");
  await expect(row(page, /^jamie$/)).toBeVisible();
  await expect(row(page, /^Blue Quay Jazz$/)).toBeVisible();
  await inspect(page, "recent");
  await page.getByRole("button", { name: "Clear recent searches" }).click();
  await expect(row(page, /^jamie$/)).toBeHidden();

  await tab(page, "People").click();
  await expect(page.getByRole("heading", { name: "People you may know" })).toBeVisible();
  await page.getByRole("button", { name: "Add friend: Jana L" }).click();
  await expect(page.getByRole("button", { name: "Requested: Jana L" })).toBeVisible();
  await inspect(page, "people-ideas");
  await field(page).fill("@nobody");
  await expect(page.getByText("No people for “@nobody”")).toBeVisible();
  await inspect(page, "nobody");
  await field(page).fill("x".repeat(100));
  await expect(page.getByText("No people for “xxx")).toBeInViewport({ ratio: 1 });
});

test("a tab loads more as it scrolls, and a page that failed can be tried again", async ({
  backend,
  openApp,
}) => {
  for (let number = 10; number < 32; number++) await addArtist(backend, `Kestrel ${number}`);
  const page = await openApp(await backend.signUp(), "/search?type=artists");
  await expect(page.getByText("Find artists")).toBeVisible();
  await inspect(page, "no-ideas");

  let release = () => {};
  const held = new Promise<void>((resolve) => {
    release = resolve;
  });
  let isFailing = true;
  await page.route(isSearch, async (route) => {
    await held;
    if (!isFailing || !route.request().url().includes("cursor")) return route.continue();
    await route.fulfill({ status: 500, headers: headersOf(backend), json: {} });
  });
  await field(page).fill("kestrel");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await inspect(page, "loading");
  release();
  await expect(row(page, /^Kestrel 10/)).toBeVisible();
  await expect(async () => {
    await results(page).evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await expect(page.getByText("More didn't load")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await inspect(page, "more-failed");
  isFailing = false;
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(row(page, /^Kestrel 31/)).toBeAttached();
});

test("words that name filters list their festivals, and open Discover in one tap", async ({
  backend,
  openApp,
}) => {
  const page = await openApp((await addWorld(backend)).me, "/search");
  await field(page).fill("techno july germany");
  const filters = row(page, /Techno · July 2027 · Germany/);
  await expect(filters).toContainText("1 festival");
  await expect(row(page, /Nachtwerk/)).toBeVisible();
  await inspect(page, "filters");
  await filters.click();
  await expect(page).toHaveURL(/genres=techno/);

  const undated = { startDate: null, endDate: null, usualMonth: 8 };
  await addFestival(backend, { name: "Slow Tide", genres: ["techno"], ...undated });
  await tab(page, "Search").click();
  await field(page).fill("techno august");
  await expect(row(page, /Slow Tide/)).toBeVisible();
  await row(page, /1 usually in August/).click();
  await expect(page).toHaveURL(/usualMonths=8/);
});

test("a missing festival is suggested to the editors", async ({ backend, openApp }) => {
  const { me, jana } = await addWorld(backend);
  const page = await openApp(me, "/search");
  await field(page).fill("Moth Weekender");
  await expect(page.getByText("No results for “Moth Weekender”")).toBeVisible();
  await inspect(page, "nothing");
  await page.getByRole("button", { name: "Suggest a festival" }).click();
  await expect(page.getByLabel("Festival name")).toHaveValue("Moth Weekender");
  await inspect(page, "suggest");
  await page.getByRole("button", { name: "Send to the editors" }).click();
  await expect(page.getByText("The editors will take a look").first()).toBeVisible();

  await backend.services.database.query("update users set is_editor = true where id = $1", [
    jana.id,
  ]);
  const editor = await openApp(jana, "/editor/suggestions");
  await expect(editor.getByText("Moth Weekender")).toBeVisible();
  await inspect(editor, "editor");
  await editor.getByRole("button", { name: "Done with Moth Weekender" }).click();
  await expect(editor.getByText("No suggestions")).toBeVisible();
});
