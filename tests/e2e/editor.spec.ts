import { editSet } from "../../packages/shared/src/contract/editor";
import { downloadFestival } from "../../packages/shared/src/contract/plans";
import { capture, expect, expectAccessible, test } from "./fixtures";

test.use({ now: "2027-01-15T12:00Z" });

const SATURDAY = `Artist,Stage,Day,Start,End,Printed as
x1,Kiln,2027-07-10,20:00,21:00,Pale Harbour
x2,Dock,2027-07-10,soon,21:00,Tessellate
`;

test("an editor builds a festival by hand and from a file; others see no editor", async ({
  backend,
  openApp,
}) => {
  const [editor, visitor] = [await backend.signUp(), await backend.signUp()];
  await backend.services.database.query("update users set is_editor = true where id = $1", [
    editor.id,
  ]);
  await expect((await openApp(visitor, "/editor/import")).getByText("Nothing here")).toBeVisible();

  const page = await openApp(editor, "/profile");
  const press = (name) => page.getByRole("button", { name, exact: true }).click();
  const field = (name) => page.getByRole("textbox", { name, exact: true });
  async function fill(values) {
    for (const [name, text] of Object.entries(values)) await field(name).fill(text);
  }
  async function save() {
    await press("Save");
    await expect(page.getByRole("button", { name: "Save", exact: true })).toHaveCount(0);
  }
  await press("Catalog Editor");
  await capture(page, "editor-home");
  await press("New festival");
  const dates = { "First day": "2027-07-09", "Last day": "2027-07-11" };
  await fill({ Name: "Nachtwerk", ...dates, City: "Leipzg", Country: "Germany" });
  await press("Save");
  await expect(page.getByText("Leipzg is not a known city")).toBeVisible();
  await expectAccessible(page);
  await capture(page, "editor-festival");
  await fill({ City: "Leipzig" });
  await save();

  await press("Add stage");
  await fill({ Name: "Kiln" });
  await save();
  await press("Add set");
  await fill({ Billing: "Oda Mint", Start: "1:30", End: "03:00" });
  await expect(
    page.getByText("Starts on Saturday 10 July at 01:30 in Europe/Berlin"),
  ).toBeVisible();
  await capture(page, "editor-set");
  await save();

  const params = { id: page.url().split("/").at(-1) };
  const readSets = async () => (await editor.call(downloadFestival, { params })).sets;
  const [set] = await readSets();
  expect(set.startsAt).toBe("2027-07-09T23:30:00.000Z");

  await page.getByRole("button", { name: "Oda Mint" }).click();
  const values = { ...set, day: "2027-07-09", start: "02:00", end: "03:00" };
  await editor.call(editSet, { params: set, body: { values, basedOn: set } });
  await page.getByRole("switch", { name: "Cancelled" }).click();
  await press("Save");
  await expect(page.getByText("Someone else has changed this set")).toBeVisible();
  await press("Load theirs");
  await press("Discard");
  await expect(field("Start")).toHaveValue("02:00");
  await page.getByRole("switch", { name: "Cancelled" }).click();
  await save();
  await expect(page.getByRole("button", { name: "Oda Mint" })).toContainText("Cancelled");
  await expectAccessible(page);
  await capture(page, "editor-sets");

  await page.getByRole("tab", { name: "Lineup" }).click();
  await press("Add artist");
  await press("New artist");
  await fill({ Name: "Jade Fontaine" });
  await press("Save");
  await press("Sun 11");
  await save();
  await expect(page.getByRole("button", { name: "Jade Fontaine Sun 11" })).toBeVisible();

  await press("More");
  await press("Import set times");
  const chooser = page.waitForEvent("filechooser");
  await press("Choose a file");
  const file = { name: "saturday.csv", mimeType: "text/csv", buffer: Buffer.from(SATURDAY) };
  await (await chooser).setFiles(file);
  await expect(page.getByText("1 added · 1 skipped")).toBeVisible();
  await expect(page.getByText(/^Line 3: /)).toBeVisible();
  await press("Artist Artist");
  await page.getByRole("button", { name: "Printed as Pale Harbour" }).click();
  await expect(page.getByText("Pale Harbour (added)")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expectAccessible(page);
  await capture(page, "editor-import");
  expect(await readSets()).toHaveLength(1);
  await press("Import");
  await expect(page.getByRole("heading", { name: "Imported" })).toBeVisible();
  expect(await readSets()).toMatchObject([{ cancelled: true }, { billing: "Pale Harbour" }]);
});
