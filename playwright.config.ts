import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

const chromiumOnPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((dir) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => join(dir, name)),
  )
  .find((file) => existsSync(file));

export default defineConfig({
  testDir: "tests/e2e",
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only when retried is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: "dark",
    reducedMotion: "reduce",
    locale: "en-GB",
    // Far from the test festivals, so that a time shown in the phone's zone is caught.
    timezoneId: "America/New_York",
    screenshot: "only-on-failure",
  },
});
