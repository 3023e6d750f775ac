import { randomUUID } from "node:crypto";
import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { deleteMe } from "../../packages/shared/src/contract/accounts";
import { getArchive } from "../../packages/shared/src/contract/archive";
import { putAttendance, putScheduleItem } from "../../packages/shared/src/contract/plans";
import { capture, cutNetwork, expect, expectAccessible, restoreNetwork, test } from "./fixtures";

test.use({ now: "2027-07-02T12:00Z" });

const SETS = [
  ["Oda Mint", "Kiln", "18:00", "19:00"],
  ["Kilo Vera b2b Juno Reyes", "Dock", "18:30", "20:00"],
  ["Pale Harbour", "Kiln", "21:00", "21:45"],
].map(([artist, stage, from, to]) => ({
  artist,
  stage,
  startsAt: `2027-07-02T${from}Z`,
  endsAt: `2027-07-02T${to}Z`,
}));

async function afterThreeSets(backend) {
  const festival = await addFestival(backend, { name: "Nachtwerk", sets: SETS });
  const [ana, sam] = [await backend.signUp("ana"), await backend.signUp("sam")];
  await befriend(backend, ana, sam);
  for (const { id: setId } of festival.sets) {
    const body = { setId, alertMinutes: 15, note: "Cried a bit", updatedAt: backend.clock.iso() };
    await ana.call(putScheduleItem, { params: { id: randomUUID() }, body });
  }
  backend.clock.set("2027-07-05T09:00Z");
  return { festival, ana, sam };
}

test("acceptance check 10: the recap shows 3 sets and their minutes, and can be shared", async ({
  backend,
  openApp,
}) => {
  const { festival, ana, sam } = await afterThreeSets(backend);
  // Having changed her mind to Interested, she is asked first.
  const body = { status: "interested", updatedAt: backend.clock.iso() };
  await ana.call(putAttendance, { params: { id: festival.id }, body });
  const page = await openApp(ana, "/feed");
  const button = (name) => page.getByRole("button", { name, exact: true });
  await expect(page.getByText("Did you go to Nachtwerk?")).toBeVisible();
  await button("I went").click();
  await expect(page.getByRole("heading", { name: "Nachtwerk" })).toBeVisible();
  await expectAccessible(page);
  await capture(page, "recap");
  for (const name of ["3 sets", "2 h 45 min", "Kiln", "Oda Mint"]) {
    await button("Next card").click();
    await expect(page.getByRole("heading", { name })).toBeVisible();
  }
  await expect(page.getByText("Cried a bit")).toBeVisible();
  await capture(page, "recap-set");
  for (const [fromX, toX, name] of [
    [200, 330, "Kiln"],
    [330, 200, "Oda Mint"],
  ]) {
    await page.mouse.move(fromX, 200);
    await page.mouse.down();
    await page.mouse.move(toX, 205, { steps: 4 });
    await page.mouse.up();
    await expect(page.getByRole("heading", { name })).toBeVisible();
  }

  await button("Share image").click();
  await expect(page.getByRole("dialog")).toContainText("left out");
  await expect(page.getByRole("dialog")).not.toContainText("Cried a bit");
  const [download] = await Promise.all([page.waitForEvent("download"), button("Share").click()]);
  expect(download.suggestedFilename()).toBe("Nachtwerk recap.jpg");
  if (process.env.SCREENSHOTS) await download.saveAs("screenshots/recap-shared.jpg");

  await button("Post to feed").click();
  await button("Post").click();
  const friend = await openApp(sam, "/feed");
  await expect(friend.getByText("Nachtwerk: 3 sets · 2 h 45 min of music")).toBeVisible();
});

test("the archive is edited offline, and a friend reads what is shared", async ({
  backend,
  openApp,
}) => {
  const { ana, sam } = await afterThreeSets(backend);
  const page = await openApp(ana, `/person/${ana.id}/archive`);
  await page.getByRole("button", { name: /Oda Mint/ }).click();
  await cutNetwork(page);
  await page.getByLabel("Note").fill("Best hour of the summer");
  await page.getByRole("button", { name: "Sam" }).click();
  await page.getByRole("switch", { name: "Share with friends" }).click();
  await capture(page, "archive-sheet");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Offline · 1 change will sync")).toBeVisible();

  await page.reload();
  await expect(page.getByText("Best hour of the summer")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "archive");
  await restoreNetwork(page);
  await expect
    .poll(async () => (await sam.call(getArchive, { params: { id: ana.id } })).items.length)
    .toBe(1);

  const friend = await openApp(sam, `/person/${ana.id}/archive`);
  await expect(friend.getByText("Best hour of the summer")).toBeVisible();
  await expect(friend.getByText("Cried a bit")).toBeHidden();
});

test("a friend's open archive and recap are gone once their account is", async ({
  backend,
  openApp,
}) => {
  const { festival, ana, sam } = await afterThreeSets(backend);
  const setId = festival.sets[0].id;
  const body = { setId, alertMinutes: 15, sharedWithFriends: true, updatedAt: backend.clock.iso() };
  await ana.call(putScheduleItem, { params: { id: randomUUID() }, body });
  const pages = [
    await openApp(sam, `/person/${ana.id}/archive`),
    await openApp(sam, `/person/${ana.id}/recap/${festival.id}`),
  ];
  for (const page of pages) {
    await expect(page.getByText("Nachtwerk").first()).toBeVisible();
    await cutNetwork(page);
  }

  await ana.call(deleteMe, { body: { password: ana.password } });
  for (const page of pages) {
    await restoreNetwork(page);
    await expect(page.getByText("Person not found")).toBeVisible();
    await expect(page.getByText("Nachtwerk")).toHaveCount(0);
  }
});
