import type { Page } from "@playwright/test";
import type { TestBackend } from "../../apps/backend/src/testing/backend";
import { SERVER_TIME_HEADER } from "../../packages/shared/src/contract/headers";
import { capture, expectAccessible } from "./fixtures";

export const isSearch = (url: URL) => url.pathname === "/search";
export const field = (page: Page) => page.getByRole("searchbox", { name: "Search" });
export const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });
export const results = (page: Page) => page.getByTestId("search-results");
export const row = (page: Page, name: string | RegExp) =>
  results(page).getByRole("button", { name }).first();

export const headersOf = ({ clock }: TestBackend) => ({
  [SERVER_TIME_HEADER]: String(clock.now()),
});

export async function inspect(page: Page, state: string) {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))),
    );
    await expectAccessible(page);
  }
  await capture(page, `search-${state}`);
}

export const NACHTWERK = {
  name: "Nachtwerk",
  city: "Leipzig",
  country: "DE",
  timezone: "Europe/Berlin",
  genres: ["techno"],
  lineup: ["Björk", "Jarl Østby"],
  sets: [
    {
      artist: "Jade Fontaine",
      stage: "Kiln",
      startsAt: "2027-07-03T20:00:00Z",
      endsAt: "2027-07-03T21:00:00Z",
    },
  ],
};
