import { expect, it, vi } from "vitest";
import { phoneStorage } from "../testing/phone-storage";
import { DEFAULT_SETTINGS, openSettings } from "./settings";

async function opened(storage) {
  const warn = vi.fn();
  const settings = openSettings(storage, warn);
  await expect.poll(settings.get).not.toBeNull();
  return { settings, warn };
}

it("undoes a change that cannot be stored, and says why", async () => {
  const storage = phoneStorage();
  const { settings, warn } = await opened(storage);
  expect(await settings.change({ theme: "dark" })).toBe(true);
  vi.spyOn(storage, "setItem").mockRejectedValue(new Error("No space"));
  expect(await settings.change({ theme: "light" })).toBe(false);
  expect(settings.get().theme).toBe("dark");
  expect(warn).toHaveBeenCalledWith(expect.stringContaining("Free some space"));
});

it.each([
  ['{"version":1,"val', {}],
  ['{"version":1,"value":{"theme":7,"defaultAlertMinutes":30}}', { defaultAlertMinutes: 30 }],
])("keeps what can be read of %s", async (damaged, kept) => {
  const storage = phoneStorage();
  await storage.setItem("settings", damaged);
  expect((await opened(storage)).settings.get()).toEqual({ ...DEFAULT_SETTINGS, ...kept });
});
