import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";
import {
  startTestBackend,
  type TestBackend,
  type TestUser,
} from "../../apps/backend/src/testing/backend";
import { signInWithoutForm } from "./support/sign-in";

export { expectAccessible } from "./support/accessibility";
export { cutNetwork, restoreNetwork, stallNetwork } from "./support/network";
export { capture } from "./support/screenshots";
export { expect };

interface Fixtures {
  /** Where the server's clock starts: `test.use({ now })`. The app follows the server's clock. */
  now: string | undefined;
  /** The real server, with an empty database for each test. */
  backend: TestBackend;
  /** A new phone, signed in as `user` (or nobody), showing a path of the app such as "/feed". */
  openApp(user: TestUser | null, path?: string, phone?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  now: [undefined, { option: true }],

  backend: async ({ now }, use) => {
    const backend = await startTestBackend({ now });
    await use(backend);
    await backend.close();
  },

  openApp: async ({ browser, backend }, use) => {
    const phones: BrowserContext[] = [];
    const uncaught: Error[] = [];
    await use(async (user, path = "/", phone = {}) => {
      const context = await browser.newContext({ baseURL: backend.url, ...phone });
      phones.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaught.push(error));
      if (user) await signInWithoutForm(page, user);
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(phones.map((context) => context.close()));
    expect(uncaught, "uncaught errors in the app").toEqual([]);
  },
});
