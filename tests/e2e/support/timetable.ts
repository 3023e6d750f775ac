import { randomUUID } from "node:crypto";
import type { Locator, Page } from "@playwright/test";
import type { TestBackend, TestUser } from "../../../apps/backend/src/testing/backend";
import { addFestival } from "../../../apps/backend/src/testing/fixtures";
import { putScheduleItem } from "../../../packages/shared/src/contract/plans";

const SLOTS = [
  ["Pale Harbour", "Garden", "09T20:15", "09T21:00"],
  ["Oda Mint", "Kiln", "09T21:00", "09T22:30"],
  ["Hollow Choir", "Garden", "09T21:30", "09T22:00"],
  ["Kilo Vera b2b Juno Reyes", "Kiln", "09T23:00", "10T01:00"],
  ["Tessellate", "Dock", "09T23:30", "10T00:30"],
  ["Night Ferry", "Dock", "10T01:30", "10T03:00"],
  ["Trentemøller", "Boiler House", "09T20:00", "09T23:00"],
  ["Pop-up Poets", "Boiler House", "09T21:00", "09T21:10"],
  ["Brass Morning", "Garden", "10T14:00", "10T15:00"],
];

/** A weekend in Amsterdam from Friday 9 July 2027, with nine sets on four stages. */
export async function addNachtwerk(backend: TestBackend) {
  const festival = await addFestival(backend, {
    name: "Nachtwerk",
    startDate: "2027-07-09",
    endDate: "2027-07-11",
    sets: SLOTS.map(([artist, stage, from, to]) => ({
      artist,
      stage,
      startsAt: `2027-07-${from}+02:00`,
      endsAt: `2027-07-${to}+02:00`,
    })),
  });
  const setOf = (name: string) => festival.sets.find(({ billing }) => billing.startsWith(name));
  async function pick(user: TestUser, ...names: string[]) {
    for (const name of names) {
      await user.call(putScheduleItem, {
        params: { id: randomUUID() },
        body: { setId: setOf(name).id, alertMinutes: 15, updatedAt: backend.clock.iso() },
      });
    }
  }
  return { ...festival, setOf, pick };
}

/** A set's blocks on the grid that is showing. Their names begin with the billing. */
export const blockOf = (page: Page, billing: string): Locator =>
  page.getByRole("button").and(page.locator(`[aria-label^=${JSON.stringify(billing)}]`));

/** Goes to a set through the Lineup's finder. */
export async function findSet(page: Page, typed: string, billing = typed): Promise<Locator> {
  await page.getByRole("button", { name: "Find an artist or stage" }).click();
  await page.getByRole("searchbox").fill(typed);
  await page.getByRole("dialog").getByRole("button", { name: billing }).first().click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  return blockOf(page, billing);
}
