import type { Page } from "@playwright/test";

const isApiCall = (url: URL): boolean => !url.pathname.startsWith("/app/");

const appIsStored = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Airplane mode. The page can still be reloaded. */
export async function cutNetwork(page: Page): Promise<void> {
  await appIsStored(page);
  await page.context().setOffline(true);
}

/** One bar of signal: the phone says that it is online, but the server never answers. */
export async function stallNetwork(page: Page): Promise<void> {
  await appIsStored(page);
  await page.route(isApiCall, () => {});
}

export async function restoreNetwork(page: Page): Promise<void> {
  await page.unroute(isApiCall);
  await page.context().setOffline(false);
}
