import type { Page } from "@playwright/test";

const SMALL_AND_LARGE_PHONE = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];
const SETTLE_MS = 400;

/** With SCREENSHOTS=1, saves screenshots/NAME-{light,dark}-{320,430}.png. Otherwise does nothing. */
export async function capture(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  const original = page.viewportSize()!;
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of SMALL_AND_LARGE_PHONE) {
      await page.setViewportSize(size);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${size.width}.png` });
    }
  }
  await page.setViewportSize(original);
}
