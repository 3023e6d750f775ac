import { changeCatalog } from "../../apps/backend/src/services/catalog/change";
import { updateSets } from "../../apps/backend/src/services/catalog/sets";
import { befriend } from "../../apps/backend/src/testing/fixtures";
import { getMyPlans } from "../../packages/shared/src/contract/plans";
import {
  capture,
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  stallNetwork,
  test,
} from "./fixtures";
import { addNachtwerk, blockOf } from "./support/timetable";

test.use({ now: "2027-07-01T12:00Z" });

const button = (page, name) => page.getByRole("button", { name, exact: true });

const blockIn = (page, column, billing) =>
  blockOf(page, billing).and(page.getByRole("button", { name: column }));

async function download(page) {
  await page.getByRole("button", { name: /^Download/ }).click();
  await expect(page.getByText("Saved for offline")).toBeVisible();
}

test("acceptance check 1: a new account's schedule is empty, and leads to a lineup", async ({
  backend,
  openApp,
}) => {
  await addNachtwerk(backend);
  const page = await openApp(await backend.signUp());
  await page.getByRole("tab", { name: "My Schedule" }).click();
  await expect(page.getByText("No sets yet — open the lineup")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "schedule-empty");
  await button(page, "Open the lineup").click();
  await page.getByRole("dialog").getByRole("button", { name: "Nachtwerk" }).click();
  await expect(blockOf(page, "Oda Mint")).toBeVisible();
});

test("acceptance check 2: sets picked in airplane mode reach the timeline, then a friend", async ({
  backend,
  openApp,
}) => {
  const festival = await addNachtwerk(backend);
  const [ana, sam] = [await backend.signUp("ana"), await backend.signUp("sam")];
  await befriend(backend, ana, sam);
  const page = await openApp(ana, `/festival/${festival.id}`);
  const samsPage = await openApp(sam, `/festival/${festival.id}/lineup`);
  await download(page);
  await cutNetwork(page);

  await button(page, "Open the lineup").click();
  await blockOf(page, "Pale Harbour").tap();
  await blockOf(page, "Oda Mint").tap();
  await button(page, "My Schedule").click();
  await expect(page.getByRole("heading", { name: "My Schedule" })).toBeVisible();
  await expect(blockOf(page, "Pale Harbour")).toContainText("Garden · 20:15–21:00");
  await expect(blockOf(page, "Oda Mint")).toContainText("Kiln · 21:00–22:30");
  await expect(blockOf(samsPage, "Oda Mint")).not.toHaveAccessibleName(/Ana/);

  await restoreNetwork(page);
  for (const name of ["Pale Harbour", "Oda Mint"]) {
    await expect(blockOf(samsPage, name)).toHaveAccessibleName(/picked by Ana/);
  }
});

test("when the server never answers, the stored schedule shows and edits wait", async ({
  backend,
  openApp,
}) => {
  const festival = await addNachtwerk(backend);
  const me = await backend.signUp();
  await festival.pick(me, "Oda Mint");
  const page = await openApp(me, `/festival/${festival.id}`);
  await expect(page.getByText("Saved for offline")).toBeVisible();
  await stallNetwork(page);

  await page.goto("/app/schedule");
  await expect(blockOf(page, "Oda Mint")).toBeVisible();
  await button(page, "Lineup").click();
  await blockOf(page, "Tessellate").tap();
  await expect(blockOf(page, "Tessellate")).toHaveAttribute("aria-pressed", "true");
  await expect(page.getByText(/Offline · 1 change/)).toBeVisible({ timeout: 30_000 });
  expect((await me.call(getMyPlans)).items).toHaveLength(1);
});

test("a set cancelled while the phone is offline is then struck through everywhere", async ({
  backend,
  openApp,
}) => {
  const festival = await addNachtwerk(backend);
  const [me, sam] = [await backend.signUp(), await backend.signUp("sam")];
  await befriend(backend, me, sam);
  await festival.pick(me, "Oda Mint", "Hollow Choir");
  await festival.pick(sam, "Pale Harbour");
  const page = await openApp(me, "/schedule");
  await expect(blockOf(page, "Hollow Choir")).toHaveAccessibleName(/clash/);
  await cutNetwork(page);
  await changeCatalog(backend.services, "editor", (change) =>
    updateSets(change, [{ id: festival.setOf("Oda Mint").id, cancelled: true }]),
  );
  await restoreNetwork(page);

  const title = page.getByText("Oda Mint", { exact: true }).filter({ visible: true });
  const expectStruck = () => expect(title).toHaveCSS("text-decoration-line", "line-through");
  await expectStruck();
  await expect(blockOf(page, "Hollow Choir")).not.toHaveAccessibleName(/clash/);
  for (const screen of ["Lineup", "Compare"]) {
    await button(page, screen).click();
    await expect(page.getByRole("heading", { name: screen })).toBeVisible();
    await expectStruck();
    await button(page, "Back").click();
  }
  await page.goto(`/app/festival/${festival.id}`);
  await expectStruck();
});

test("on the night, the timeline marks past, live and upcoming sets, past midnight too", async ({
  backend,
  openApp,
}) => {
  const festival = await addNachtwerk(backend);
  const [me, sam, mei] = await Promise.all(
    ["ana", "sam", "mei"].map((name) => backend.signUp(name)),
  );
  await festival.pick(me, "Pale", "Oda", "Kilo", "Tessellate", "Night Ferry", "Brass");
  for (const friend of [sam, mei]) {
    await befriend(backend, me, friend);
    await festival.pick(friend, "Oda", "Kilo");
  }
  backend.clock.set("2027-07-09T21:52+02:00");
  const page = await openApp(me, "/schedule");
  await expect(blockOf(page, "Pale Harbour")).toContainText("Past");
  await expect(blockOf(page, "Oda Mint")).toHaveAccessibleName(
    /live, Kiln · 21:00–22:30, 38 min left, picked by Mei and Sam/,
  );
  await expect(blockOf(page, "Tessellate")).toContainText("In 1 h 38 min");
  await expect(page.getByTestId("now")).toHaveText("21:52");
  const nowLineIn = (billing) => blockOf(page, billing).getByTestId("elapsed");
  await expect(nowLineIn("Oda Mint")).toHaveCSS("border-bottom-width", "2px");
  await expectAccessible(page);
  await capture(page, "schedule");

  backend.clock.set("2027-07-10T01:59:50+02:00");
  await page.reload();
  await expect(page.getByTestId("now")).toHaveText("02:00");
  await expect(button(page, "Fri 9")).toHaveAttribute("aria-pressed", "true");
  await expect(blockOf(page, "Night Ferry")).toHaveAccessibleName(
    /live, Dock · 01:30–03:00, 1 h left/,
  );
  await expect(blockOf(page, "Night Ferry")).toBeInViewport();
  // The line would strike out the words, and a clash that is over needs no warning.
  await expect(nowLineIn("Night Ferry")).toHaveCSS("border-bottom-width", "0px");
  await expect(blockOf(page, "Tessellate")).not.toHaveAccessibleName(/clash/);
  await button(page, "Sat 10").click();
  await expect(blockOf(page, "Night Ferry")).toHaveCount(0);

  await blockOf(page, "Brass Morning").click();
  await button(page, "Remove from my schedule").click();
  await expect(page.getByText("You have picked nothing for Saturday.")).toBeVisible();
  await button(page, "Undo").click();
  await expect(blockOf(page, "Brass Morning")).toBeVisible();
});

test("acceptance check 7: Compare highlights shared sets, and adds a friend's set to mine", async ({
  backend,
  openApp,
}) => {
  const festival = await addNachtwerk(backend);
  const [me, sam, mei] = await Promise.all(
    ["ana", "sam", "mei"].map((name) => backend.signUp(name)),
  );
  for (const friend of [sam, mei]) await befriend(backend, me, friend);
  await festival.pick(me, "Oda Mint", "Kilo Vera");
  await festival.pick(sam, "Pale Harbour", "Oda Mint", "Tessellate");
  await festival.pick(mei, "Hollow Choir", "Kilo Vera");
  const page = await openApp(me, "/schedule");
  await button(page, "Compare").click();
  await expect(blockIn(page, "Sam's set", "Oda Mint")).toContainText("Together");
  await expect(blockIn(page, "your set", "Oda Mint")).toContainText("Together");
  await expect(blockIn(page, "Mei's set", "Kilo Vera b2b Juno Reyes")).toContainText("Together");
  await expect(blockOf(page, "Pale Harbour")).not.toContainText("Together");
  await expect(page.getByText("Friends' picks updated just now")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "compare");

  await cutNetwork(page);
  await button(page, "Add to mine: Pale Harbour").click();
  await expect(blockIn(page, "your set", "Pale Harbour")).toContainText("Together");
  await button(page, "Back").click();
  await expect(page.getByText(/^Friends' picks updated /).filter({ visible: true })).toBeVisible();
  await restoreNetwork(page);
  await expect.poll(async () => (await me.call(getMyPlans)).items).toHaveLength(3);

  const samsPage = await openApp(sam, `/festival/${festival.id}/compare?with=${me.id}`);
  await expect(blockIn(samsPage, "Ana's set", "Pale Harbour")).toContainText("Together");
});
