import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import { z } from "zod";
import { storedValue } from "../lib/stored-value";
import type { TokenVault } from "../session/session";

// With the default, the keychain is unreadable while an iPhone is locked in a pocket.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokens = storedValue(
  {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
  },
  "tokens",
  z.object({
    accessToken: z.string(),
    refreshToken: z.string().nullable(),
    user: z.object({ id: z.string() }),
  }),
);

export const tokenVault: TokenVault = {
  async load(userId) {
    const stored = await tokens.load();
    return stored?.user.id === userId ? stored : undefined;
  },
  save: ({ accessToken, refreshToken, user }) =>
    tokens.save({ accessToken, refreshToken, user: { id: user.id } }),
  clear: tokens.clear,
};
