import type { Page } from "@playwright/test";
import type { TestUser } from "../../../apps/backend/src/testing/backend";
import { TOKEN_TRANSPORT_HEADER } from "../../../packages/shared/src/contract/headers";

/** Leaves the browser as a real sign-in does: the server's cookie, and the stored account. */
export const signInWithoutForm = (page: Page, { email, password }: TestUser): Promise<void> =>
  signInThrough(page, "/auth/login", { email, password });

export async function signInThrough(page: Page, path: string, data: object): Promise<void> {
  const response = await page.request.post(path, {
    headers: { [TOKEN_TRANSPORT_HEADER]: "cookie" },
    data,
  });
  const value = { account: (await response.json()).user, needsOnboarding: false };
  await page.goto("/app/icon-amber.png");
  await page.evaluate(
    (session) => localStorage.setItem("session", session),
    JSON.stringify({ version: 1, value }),
  );
}
