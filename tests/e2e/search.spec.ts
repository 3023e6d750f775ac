import type { Page } from "@playwright/test";
import type { TestBackend } from "../../apps/backend/src/testing/backend";
import { addArtist, addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { SERVER_TIME_HEADER } from "../../packages/shared/src/contract/headers";
import { putAttendance } from "../../packages/shared/src/contract/plans";
import {
  capture,
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  stallNetwork,
  test,
} from "./fixtures";

test.use({ now: "2027-01-06T12:00:00Z" });

const isSearch = (url: URL) => url.pathname === "/search";
const field = (page: Page) => page.getByRole("searchbox", { name: "Search" });
const results = (page: Page) => page.getByTestId("search-results");
const row = (page: Page, name: string | RegExp) =>
  results(page).getByRole("button", { name }).first();

const headersOf = ({ clock }: TestBackend) => ({ [SERVER_TIME_HEADER]: String(clock.now()) });

async function inspect(page: Page, state: string) {
  await expectAccessible(page);
  await capture(page, `search-${state}`);
}

const NACHTWERK = {
  name: "Nachtwerk",
  city: "Leipzig",
  country: "DE",
  timezone: "Europe/Berlin",
  genres: ["techno"],
  lineup: ["Björk", "Jarl Østby"],
  sets: [
    {
      artist: "Jade Fontaine",
      stage: "Kiln",
      startsAt: "2027-07-03T20:00:00Z",
      endsAt: "2027-07-03T21:00:00Z",
    },
  ],
};

test("acceptance check 9: two letters fill the sections, one runs no query, and a late answer is dropped", async ({
  backend,
  openApp,
}) => {
  const [me, jamie, jana] = [
    await backend.signUp("ana"),
    await backend.signUp("jamiek", "Jamie K"),
    await backend.signUp("jana_l", "Jana L"),
  ];
  await befriend(backend, me, jamie);
  await befriend(backend, jamie, jana);
  await addFestival(backend, NACHTWERK);
  await addArtist(backend, "The Jackdaws", { genres: ["rock"] });
  for (let number = 10; number < 32; number++) await addArtist(backend, `Kestrel ${number}`);
  const jazz = await addFestival(backend, { name: "Blue Quay Jazz", city: "Porto", country: "PT" });
  const going = { status: "going", updatedAt: backend.clock.iso() } as const;
  await jamie.call(putAttendance, { params: { id: jazz.id }, body: going });

  const page = await openApp(me, "/search");
  const asked: (string | null)[] = [];
  let release = () => {};
  let held = Promise.resolve();
  await page.route(isSearch, async (route) => {
    const q = new URL(route.request().url()).searchParams.get("q");
    asked.push(q);
    if (q === "ja" || q === "kestrel") await held;
    await route.continue().catch(() => {});
  });
  await expect(page.getByRole("heading", { name: "Coming up" })).toBeVisible();
  await field(page).fill("j");
  await inspect(page, "before-typing");
  await page.waitForTimeout(300);
  expect(asked).toEqual([]);

  await field(page).fill("ja");
  await expect(row(page, /Blue Quay Jazz/)).toContainText("1 friend going");
  await expect(row(page, /^Jade Fontaine/)).toContainText("Nachtwerk Sat 3 Jul, 22:00 · Kiln");
  await expect(row(page, /^Jana L/)).toContainText("1 mutual friend");
  await expect(results(page).getByTestId("matched").first()).toHaveText("Ja");
  await inspect(page, "all");

  await page.getByRole("button", { name: "Add friend: Jana L" }).click();
  await expect(page.getByRole("button", { name: "Requested: Jana L" })).toBeVisible();

  held = new Promise((resolve) => {
    release = resolve;
  });
  await page.getByRole("button", { name: "See all people" }).click();
  await expect.poll(() => asked.length).toBeGreaterThan(1);
  await field(page).fill("jamie");
  await expect(row(page, /^Jana L/)).toBeHidden();
  release();
  await page.waitForTimeout(300);
  await expect(row(page, /^Jamie K/)).toBeVisible();
  await expect(row(page, /^Jana L/)).toBeHidden();

  await field(page).press("Enter");
  await field(page).fill("");
  await page.getByRole("tab", { name: "All" }).click();
  await expect(row(page, /^jamie$/)).toBeVisible();
  await inspect(page, "recent");
  await page.getByRole("button", { name: "Clear recent searches" }).click();
  await expect(row(page, /^jamie$/)).toBeHidden();

  held = new Promise((resolve) => {
    release = resolve;
  });
  await page.getByRole("tab", { name: "Artists" }).click();
  await field(page).fill("kestrel");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await inspect(page, "loading");
  let isFailing = true;
  const isNextPage = (url: URL) => isSearch(url) && url.searchParams.has("cursor");
  await page.route(isNextPage, (route) =>
    isFailing
      ? route.fulfill({ status: 500, headers: headersOf(backend), json: {} })
      : route.fallback(),
  );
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
  await page.getByRole("tab", { name: "All" }).click();

  await field(page).fill("Moth Weekender");
  await expect(page.getByText("No results for “Moth Weekender”")).toBeVisible();
  await inspect(page, "nothing");
  await page.getByRole("button", { name: "Suggest a festival" }).click();
  await expect(page.getByLabel("Festival name")).toHaveValue("Moth Weekender");
  await inspect(page, "suggest");
  await page.getByRole("button", { name: "Send to the editors" }).click();
  await expect(page.getByText("The editors will take a look").first()).toBeVisible();

  await field(page).fill("techno july germany");
  await expect(row(page, /Techno · July 2027 · Germany/)).toBeVisible();
  await inspect(page, "filters");
  await row(page, /Techno · July 2027 · Germany/).click();
  await expect(page).toHaveURL(/genres=techno/);

  await backend.services.database.query("update users set is_editor = true where id = $1", [
    jana.id,
  ]);
  const editor = await openApp(jana, "/editor/suggestions");
  await expect(editor.getByText("Moth Weekender")).toBeVisible();
  await inspect(editor, "editor");
  await editor.getByRole("button", { name: "Done with Moth Weekender" }).click();
  await expect(editor.getByText("No suggestions")).toBeVisible();
});

test("offline, downloads are searched with the same matching, and a set is added from its row", async ({
  backend,
  openApp,
}) => {
  const me = await backend.signUp("ana");
  const { id } = await addFestival(backend, NACHTWERK);
  await addArtist(backend, "Bjorkman Trio");
  await me.call(putAttendance, {
    params: { id },
    body: { status: "going", updatedAt: backend.clock.iso() },
  });
  const page = await openApp(me, "/search");
  await field(page).fill("jade fontaine");
  await expect(row(page, /Add Sat 3 Jul, 22:00/)).toBeVisible();
  await expect(row(page, /With Jade Fontaine/)).toBeVisible();
  await inspect(page, "artist");

  await cutNetwork(page);
  await field(page).fill("jdae");
  await expect(
    page.getByText("Only downloaded festivals and cached artists are searched"),
  ).toBeVisible();
  await row(page, /Add Sat 3 Jul, 22:00/).click();
  await expect(row(page, /Added Sat 3 Jul, 22:00/)).toBeVisible();
  await inspect(page, "offline");

  await page.getByRole("tab", { name: "People" }).click();
  await expect(page.getByText("People search needs a connection")).toBeVisible();
  await inspect(page, "offline-people");
  await page.getByRole("tab", { name: "All" }).click();
  await field(page).fill("bjork");
  await expect(row(page, /^Björk/)).toBeVisible();
  await expect(row(page, /^Bjorkman/)).toBeHidden();
  await restoreNetwork(page);
  await expect(row(page, /^Bjorkman/)).toBeVisible();

  await stallNetwork(page);
  await field(page).fill("nachtw");
  await expect(page.getByText("The server hasn't answered yet")).toBeVisible();
  await expect(row(page, /^Nachtwerk/)).toBeVisible();
  await inspect(page, "slow");

  const headers = headersOf(backend);
  const json = { code: "rate_limited", message: "Too many tries. Wait a minute." };
  await page.route(isSearch, (route) => route.fulfill({ status: 429, headers, json }));
  await field(page).fill("jarl");
  await expect(page.getByText(json.message)).toBeVisible();
  await expect(row(page, /^Jarl Østby/)).toBeVisible();
  await inspect(page, "failed");
});
