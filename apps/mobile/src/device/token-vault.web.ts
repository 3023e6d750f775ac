import type { TokenVault } from "../session/session";

/** The browser holds the refresh token in an HttpOnly cookie; the access token stays in memory. */
export const tokenVault: TokenVault = {
  load: async (id) => ({ accessToken: null, refreshToken: null, user: { id } }),
  async save() {},
  async clear() {},
};
