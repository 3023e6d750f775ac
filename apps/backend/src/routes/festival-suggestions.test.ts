import {
  closeFestivalSuggestion,
  listFestivalSuggestions,
  suggestFestival,
} from "@festival/shared/contract/search";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { users } from "../db/schema/accounts";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite();

test("a suggested festival reaches the editors once, and only them", async () => {
  const me = await backend.signUp("viewer");
  const editor = await backend.signUp();
  await backend.services.db.update(users).set({ isEditor: true }).where(eq(users.id, editor.id));
  await me.call(suggestFestival, { body: { name: "Moth Fest" } });
  await me.call(suggestFestival, { body: { name: "Moth Fest", place: "Ludlow" } });
  expect((await me.send(listFestivalSuggestions)).status).toBe(403);

  const { items } = await editor.call(listFestivalSuggestions);
  expect(items).toMatchObject([{ name: "Moth Fest", place: "Ludlow", handle: "viewer" }]);
  await editor.call(closeFestivalSuggestion, { params: { id: items[0]!.id } });
  expect((await editor.call(listFestivalSuggestions)).items).toEqual([]);
});
