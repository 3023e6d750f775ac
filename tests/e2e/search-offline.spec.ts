import { addArtist, addFestival } from "../../apps/backend/src/testing/fixtures";
import { putAttendance } from "../../packages/shared/src/contract/plans";
import { cutNetwork, expect, restoreNetwork, stallNetwork, test } from "./fixtures";
import { field, headersOf, inspect, isSearch, NACHTWERK, results, row } from "./search-page";

test.use({ now: "2027-01-06T12:00:00Z" });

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
  await field(page).fill("zzyzx");
  await expect(page.getByText("Nothing saved matches")).toBeVisible();
  await inspect(page, "offline-nothing");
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

  // The next letter's call has not failed yet, and the rows must not blink meanwhile.
  const asked = page.waitForRequest(/q=jarl(\+|%20)o/);
  await page.route(isSearch, () => {});
  await field(page).fill("jarl o");
  await asked;
  await expect(results(page)).toHaveAttribute("aria-label", "Results for jarl o");
  await expect(page.getByText(json.message)).toBeVisible();
});
