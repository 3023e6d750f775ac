import { capture, expect, test } from "./fixtures";
import { addNachtwerk, blockOf } from "./support/timetable";

test.use({ now: "2027-06-01T12:00Z" });

function fillStorage() {
  const refuse = () => {
    throw new DOMException("Full", "QuotaExceededError");
  };
  Storage.prototype.setItem = refuse;
  IDBObjectStore.prototype.put = refuse;
}

function damageStorage() {
  for (const key of Object.keys(localStorage)) {
    if (key !== "session") localStorage.setItem(key, '{"versi');
  }
  return new Promise((resolve) => {
    const opening = indexedDB.open("festival-offline");
    opening.onsuccess = () => {
      const transaction = opening.result.transaction("files", "readwrite");
      const files = transaction.objectStore("files");
      const keys = files.getAllKeys();
      keys.onsuccess = () => keys.result.map((key) => files.put('{"versi', key));
      transaction.oncomplete = () => resolve(undefined);
    };
  });
}

test("says so when storage is full or damaged, and recovers", async ({ backend, openApp }) => {
  const festival = await addNachtwerk(backend);
  const me = await backend.signUp();
  await festival.pick(me, "Oda Mint");
  const noRoom = /Couldn't save to this device/;
  const page = await openApp(me, "/settings");
  await page.getByRole("radio", { name: "Sky accent" }).click();
  await page.evaluate(fillStorage);
  await page.getByRole("radio", { name: "Violet accent" }).click();
  await expect(page.getByText(noRoom)).toBeVisible();
  await expect(page.getByRole("radio", { name: "Sky accent" })).toBeChecked();

  await page.goto(`/app/festival/${festival.id}/lineup`);
  const [picked, other] = [blockOf(page, "Oda Mint"), blockOf(page, "Pale Harbour")];
  await expect(picked).toHaveAttribute("aria-pressed", "true");
  await page.evaluate(fillStorage);
  await other.tap();
  await expect(page.getByText(noRoom)).toBeVisible();
  await expect(other).toHaveAttribute("aria-pressed", "false");
  await capture(page, "storage-full");

  await page.goto("/app/icon-amber.png");
  await page.evaluate(damageStorage);
  await page.goto(`/app/festival/${festival.id}/lineup`);
  await expect(page.getByText(/was damaged/)).toBeVisible();
  await expect(picked).toHaveAttribute("aria-pressed", "true");
  await capture(page, "storage-damaged");
});
