import sharp from "sharp";
import { transact } from "../../apps/backend/src/services";
import { indexNames } from "../../apps/backend/src/services/search/name-index";
import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { getMe } from "../../packages/shared/src/contract/accounts";
import { requestFriendship } from "../../packages/shared/src/contract/friends";
import { getProfile } from "../../packages/shared/src/contract/users";
import { capture, expect, expectAccessible, test } from "./fixtures";

test.use({ now: "2027-03-01T12:00Z" });

const button = (page, name) => page.getByRole("button", { name, exact: true });

test("my name, photo and past festivals show to a friend, and not to a stranger", async ({
  backend,
  openApp,
}) => {
  const past = await addFestival(backend, {
    name: "Hollow Oak 2025",
    startDate: "2025-07-23",
    endDate: "2025-07-25",
  });
  await transact(backend.services, (work) => indexNames(work, "festivals", [past.id]));
  const [ana, sam, mei] = await Promise.all(
    ["ana", "sam", "mei"].map((name) => backend.signUp(name)),
  );
  await befriend(backend, ana, sam);
  await befriend(backend, mei, sam);
  await mei.call(requestFriendship, { body: { addresseeId: ana.id } });

  const page = await openApp(ana, "/profile");
  await expect(page.getByRole("button", { name: "Friends 1 request" })).toBeVisible();
  await expect(page.getByText("Catalog Editor")).toHaveCount(0);

  await button(page, "Edit profile").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Ana Reyes");
  await button(page, "Jazz").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose photo").click();
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: "#4CA7E8" } });
  const buffer = await picture.png().toBuffer();
  await (await chooser).setFiles({ name: "me.png", mimeType: "image/png", buffer });
  await expect(button(page, "Remove photo")).toBeVisible();
  await capture(page, "profile-edit");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Ana Reyes" })).toBeVisible();
  expect(await ana.call(getMe)).toMatchObject({ genres: ["jazz"], avatarUrl: expect.any(String) });

  // The catalog has 2025, and lacks 2019.
  for (const year of ["2025", "2019"]) {
    await button(page, "Add past festival").click();
    await page.getByRole("searchbox").fill("hollow");
    await page.getByRole("dialog").getByRole("button", { name: "Hollow Oak" }).click();
    await page.getByRole("textbox", { name: "Which year" }).fill(year);
    await expect(button(page, "Add to my history")).not.toHaveAttribute("aria-busy", "true");
    await button(page, "Add to my history").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  await expect(page.getByText("2 festivals · 1 friend")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "profile");
  await expect
    .poll(async () => (await sam.call(getProfile, { params: ana })).history)
    .toMatchObject([{ festival: { id: past.id } }, { year: 2019, festival: null }]);

  const samsPage = await openApp(sam, "/person/@ana");
  await expect(samsPage.getByText("Hollow Oak 2025")).toBeVisible();
  await capture(samsPage, "profile-friend");

  const meisPage = await openApp(mei, `/person/${ana.id}`);
  await expect(meisPage.getByText("2 festivals", { exact: true })).toBeVisible();
  await expect(meisPage.getByText("1 mutual friend")).toBeVisible();
  await expect(button(meisPage, "Requested: Ana Reyes")).toBeVisible();
  await expect(meisPage.getByText("Hollow Oak")).toHaveCount(0);
  await expectAccessible(meisPage);
  await capture(meisPage, "profile-stranger");
});
