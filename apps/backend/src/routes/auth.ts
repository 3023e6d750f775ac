import {
  login,
  logout,
  refresh,
  register,
  resetPassword,
  type SignedIn,
} from "@festival/shared/contract/accounts";
import { TOKEN_TRANSPORT_HEADER } from "@festival/shared/contract/headers";
import type { Context } from "hono";
import { deleteCookie, getCookie, setCookie } from "hono/cookie";
import type { Config } from "../config";
import { clientAddress } from "../http/client-address";
import { type Route, serve } from "../http/route";
import { createAccount } from "../services/accounts/create-account";
import { redeemResetCode, userIdForLogin } from "../services/accounts/passwords";
import {
  endSession,
  refreshSession,
  SESSION_LIFETIME_MS,
  startSession,
  type Tokens,
} from "../services/accounts/sessions";
import { spend } from "../services/rate-limits";

const COOKIE = "refresh_token";
const COOKIE_PATH = "/auth";

// Another site's page cannot send this header, so it cannot use the cookie either.
const usesCookie = (http: Context): boolean => http.req.header(TOKEN_TRANSPORT_HEADER) === "cookie";

const presentedToken = (http: Context, body: { refreshToken?: string | null }): string =>
  body.refreshToken ?? (usesCookie(http) ? getCookie(http, COOKIE) : undefined) ?? "";

function handOver(http: Context, config: Config, tokens: Tokens): SignedIn {
  if (!usesCookie(http)) return tokens;
  setCookie(http, COOKIE, tokens.refreshToken, {
    httpOnly: true,
    sameSite: "Strict",
    secure: (http.req.header("origin") ?? config.publicUrl)?.startsWith("https:"),
    path: COOKIE_PATH,
    maxAge: SESSION_LIFETIME_MS / 1000,
  });
  return { ...tokens, refreshToken: null };
}

export const authRoutes: Route[] = [
  serve(register, async ({ body, http }, services) => {
    await spend(services, "registerByAddress", clientAddress(http, services.config));
    const userId = await createAccount(services, body);
    return handOver(http, services.config, await startSession(services, userId));
  }),

  serve(login, async ({ body, http }, services) => {
    await spend(services, "passwordByAddress", clientAddress(http, services.config));
    const userId = await userIdForLogin(services, body);
    return handOver(http, services.config, await startSession(services, userId));
  }),

  serve(resetPassword, async ({ body, http }, services) => {
    await spend(services, "passwordByAddress", clientAddress(http, services.config));
    const userId = await redeemResetCode(services, body);
    return handOver(http, services.config, await startSession(services, userId));
  }),

  serve(refresh, async ({ body, http }, services) => {
    const tokens = await refreshSession(services, presentedToken(http, body));
    await spend(services, "requests", tokens.user.id);
    return handOver(http, services.config, tokens);
  }),

  serve(logout, async ({ body, http }, services) => {
    await endSession(services, presentedToken(http, body));
    if (usesCookie(http)) deleteCookie(http, COOKIE, { path: COOKIE_PATH });
  }),
];
