import type { Page } from "@playwright/test";
import { plansOn } from "../../apps/backend/src/services/discover/testing/plans";
import { addFestival } from "../../apps/backend/src/testing/fixtures";
import {
  capture,
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  stallNetwork,
  test,
} from "./fixtures";
import { addDiscoverWorld, JANUARY } from "./support/discover-world";

test.use({ now: JANUARY });

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const cards = (page: Page) => page.getByTestId("festival-card");
const shelf = (page: Page, name: string) => page.getByRole("group", { name });

async function look(page: Page, name: string) {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  await capture(page, name);
}

test("acceptance check 5: techno in July lists only matches, and clearing restores the list", async ({
  backend,
  openApp,
}) => {
  const { me } = await addDiscoverWorld(backend);
  const page = await openApp(me);
  await expect(button(page, "10 festivals · Soonest")).toBeVisible();
  await expect(cards(page).first()).toContainText("On now");

  await button(page, "Filters").click();
  await button(page, "Germany (4)").click();
  await button(page, "Electronic (3)").click();
  await button(page, "Techno (2)").click();
  await expect(button(page, "Show 2 festivals")).toBeVisible();
  await look(page, "discover-filters");
  await button(page, "Germany (2)").click();
  await button(page, "Jul (1)").click();
  await button(page, "Choose dates").click();
  await expect(button(page, "Saturday 31 July 2027")).toBeInViewport();
  await button(page, "Thursday 1 July 2027").click();
  await button(page, "Saturday 31 July 2027").click();
  await look(page, "discover-calendar");
  await button(page, "Show 1 festival").click();
  await expect(cards(page)).toHaveText([/Nachtwerk/]);
  await expect(page).toHaveURL(/genres=techno&from=2027-07-01&to=2027-07-31/);

  // A restart, with no filters in the link.
  await page.goto("/app/");
  await expect(button(page, "Remove Techno")).toBeVisible();
  await expect(cards(page)).toHaveText([/Nachtwerk/]);
  await look(page, "discover-filtered");
  await button(page, "1 more is usually in July").click();
  await expect(cards(page)).toHaveText([/Moldau Nights/]);
  await button(page, "Clear all").click();
  await expect(button(page, "10 festivals · Soonest")).toBeVisible();

  await page.goto("/app/?genres=rock,indie&months=2027-07");
  await expect(page.getByText("No festivals match")).toBeVisible();
  await expect(button(page, "Clear filters")).toBeVisible();
  await look(page, "discover-empty");
  await button(page, "Without July: 2").click();
  await expect(cards(page)).toHaveText([/Fjordlyd/, /Elbklang/]);

  await stallNetwork(page);
  await button(page, "Lineup out").click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await look(page, "discover-loading");
});

test("a radius is chosen by city or on the map, and Nearest asks for home once", async ({
  backend,
  openApp,
}) => {
  const { me } = await addDiscoverWorld(backend);
  const page = await openApp(me, "/", { hasTouch: false, isMobile: false });
  await button(page, "Filters").click();
  await page.getByRole("searchbox", { name: "Country or city" }).fill("krako");
  await button(page, "Kraków, Poland (1)").click();
  await expect(button(page, "Show 1 festival")).toBeVisible();

  await page.getByRole("tab", { name: "Near a point" }).click();
  await expect(page.getByText("Within 250 km of New York City")).toBeVisible();
  await button(page, "Pick a city").click();
  await page.getByRole("searchbox", { name: "City" }).fill("leip");
  await button(page, /^Leipzig/).click();
  await expect(button(page, "Show 5 festivals")).toBeVisible();
  await look(page, "discover-map");

  const map = (await page.getByRole("img", { name: /^Map/ }).boundingBox())!;
  await page.mouse.move(map.x + 250, map.y + 130);
  await page.mouse.down();
  await page.mouse.move(map.x + 80, map.y + 85, { steps: 20 });
  await page.mouse.up();
  await button(page, "Show 1 festival").click();
  await expect(cards(page)).toHaveText([/Iron Meadow/]);

  await button(page, /^Remove Within 250 km/).click();
  await button(page, "10 festivals · Soonest").click();
  await look(page, "discover-sort");
  await button(page, /^Nearest/).click();
  await page.getByRole("searchbox", { name: "City" }).fill("lisbon");
  await expect(button(page, /^Lisbon/)).toBeVisible();
  await look(page, "discover-home");
  await button(page, /^Lisbon/).click();
  await page.reload();
  await expect(cards(page).first()).toContainText(/Blue Quay Jazz.*27\d km away/);
});

test("acceptance check 8: following an artist recommends the festival, and it all works offline", async ({
  backend,
  openApp,
}) => {
  const { me, nachtwerk, lastYear } = await addDiscoverWorld(backend);
  await plansOn(backend).like(me, ["jazz"]);
  const page = await openApp(me);
  await expect(shelf(page, "In your genres")).toContainText("Blue Quay Jazz");
  await expect(shelf(page, "Recommended")).toHaveCount(0);

  await shelf(page, "Friends are going")
    .getByRole("button", { name: /Nachtwerk/ })
    .click();
  await expect(button(page, /Ana and Sam are going · 1\sinterested/)).toBeVisible();
  await expect(page.getByRole("radio", { name: "Went" })).toBeDisabled();
  await button(page, /^Oda Mint 21:00–22:30/).click();
  await plansOn(backend).pick(me, lastYear.sets[0]);
  await button(page, "Follow Oda Mint").click();
  await button(page, "Back").click();
  await button(page, "Add 2 sets to my schedule").click();
  await button(page, "Undo").click();
  await expect(page.getByRole("radio", { name: "Going" })).not.toBeChecked();
  await button(page, "Add 2 sets to my schedule").click();
  await expect(page.getByRole("radio", { name: "Going" })).toBeChecked();
  await expect(page.getByText(/Saved for offline/)).toBeVisible();
  await look(page, "festival-timetable");
  await button(page, "Back").click();
  await expect(shelf(page, "Recommended").getByRole("button", { name: /Nachtwerk/ })).toContainText(
    "You follow Oda Mint",
  );
  await expect(shelf(page, "Recommended")).toContainText("You saw Pale Harbour");
  await look(page, "discover");

  await page.waitForFunction(() => JSON.stringify(localStorage).includes("seenArtists"));
  await cutNetwork(page);
  await page.reload();
  await expect(page.getByText(/No connection. This list was loaded/)).toBeVisible();
  await expect(shelf(page, "Downloaded")).toContainText("Nachtwerk");
  await expect(cards(page).first()).toContainText("Winterlicht");
  await look(page, "discover-offline");
  await button(page, "Summer").click();
  await expect(page.getByRole("heading", { name: "No connection" })).toBeVisible();
  await expect(shelf(page, "Downloaded")).toContainText("Nachtwerk");
  await look(page, "discover-not-loaded");
  await page.goto(`/app/artist/${nachtwerk.artists[1].id}`);
  await button(page, "Follow Kilo Vera").click();
  await expect(button(page, "Following Kilo Vera")).toBeVisible();
  await expect(page.getByText("23:00–00:30")).toBeVisible();
  await look(page, "artist-offline");

  await backend.services.database.query("delete from artists where name = 'Kilo Vera'");
  await restoreNetwork(page);
  await button(page, "Review").click();
  await expect(page.getByRole("dialog", { name: "Not saved" })).toContainText("Kilo Vera");
  await look(page, "not-saved");
  await button(page, "OK").click();
  await expect(page.getByText(/couldn't be saved/)).toHaveCount(0);
});

test("a shared link opens after signing up, and each state of a festival can be read", async ({
  backend,
  openApp,
}) => {
  const { me, costa, undated, lastYear } = await addDiscoverWorld(backend);
  await plansOn(backend).pick(me, lastYear.sets[0]);
  const page = await openApp(me, `/festival/${costa.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await expect(button(page, "Follow Juno Reyes")).toBeVisible();
  await look(page, "festival-lineup");
  await button(page, "Ana, Mei and Sam are going").click();
  await expect(button(page, "Sam Going")).toBeVisible();
  await look(page, "festival-friends");
  await button(page, "Close").click();
  await button(page, "Share").click();
  await expect(page.getByText("Link copied")).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${backend.url}/app/festival/${costa.id}`);

  await page.goto(`/app/festival/${undated.id}`);
  await expect(page.getByText(/No lineup here yet/)).toBeVisible();
  await page.getByRole("radio", { name: "Interested" }).click();
  await expect(page.getByText(/Your feed will tell you when there are dates/)).toBeVisible();
  await look(page, "festival-undated");
  await button(page, "Back").click();
  await expect(shelf(page, "Your festivals")).toContainText("Interested · no dates yet");
  await page.getByRole("tab", { name: "My Schedule" }).click();
  await expect(page.getByText("Set times aren't out yet")).toBeVisible();
  await page.goto(`/app/festival/${lastYear.id}`);
  await expect(page.getByRole("radio", { name: "Went" })).toBeChecked();
  await expect(button(page, "See your recap")).toBeVisible();
  await button(page, /^Pale Harbour 20:00/).click();
  await expect(page.getByText("You saw them once")).toBeVisible();
  await look(page, "artist");

  const newcomer = await openApp(null, link.split("/app")[1]);
  await newcomer.getByRole("tab", { name: "Create account" }).click();
  const form = {
    Name: "Jo",
    Handle: "jo_new",
    "E-mail": "jo@example.com",
    Password: "correct horse",
  };
  for (const [label, text] of Object.entries(form))
    await newcomer.getByLabel(label, { exact: true }).fill(text);
  await button(newcomer, "Create account").click();
  await expect(async () => {
    await button(newcomer, "Skip").click({ timeout: 2000 });
    await expect(button(newcomer, "Share")).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect(newcomer.getByRole("heading", { name: "Costa Brava Sound" })).toBeVisible();
  await button(newcomer, "Pop").click();
  await expect(cards(newcomer)).toHaveText([/Costa Brava Sound/]);
});

test("2,000 cards hold no more rows than 50, and coming back keeps the place", async ({
  backend,
  openApp,
}) => {
  const first = await addFestival(backend, { name: "Festival 0", genres: ["rock"] });
  await backend.services.database.query(
    `insert into festivals (series_id, name, start_date, end_date, ends_at, timezone, city, country,
       lat, lng, genres, state, source, sourced_at, updated_at)
     select series_id, 'Festival ' || number, start_date, end_date, ends_at, timezone, city, country,
       lat, lng, genres, state, source, sourced_at, updated_at
     from festivals, generate_series(1, 2100) number where id = $1 order by number`,
    [first.id],
  );
  const page = await openApp(await backend.signUp());
  await expect(cards(page).first()).toBeVisible();
  const cardHeight =
    (await cards(page).nth(1).boundingBox())!.y - (await cards(page).first().boundingBox())!.y;

  async function scrollTo(number: number) {
    await page.waitForFunction((top) => {
      const scroller = document.querySelector('[data-testid="festival-list"]')!;
      scroller.scrollTop = top;
      return scroller.scrollTop >= top - 1;
    }, number * cardHeight);
    const card = page.getByText(`Festival ${number + 3}`, { exact: true });
    await expect(card).toBeInViewport();
    return { card, rows: await cards(page).count() };
  }
  const early = await scrollTo(50);
  const late = await scrollTo(2000);
  expect(late.rows).toBeLessThanOrEqual(early.rows);

  await late.card.click();
  await button(page, "Back").click();
  await expect(late.card).toBeInViewport();
});
