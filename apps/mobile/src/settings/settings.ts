import { ALERT_MINUTES } from "@festival/shared/contract/plans";
import { z } from "zod";
import { type Observable, observable } from "../lib/observable";
import type { KeyValueStorage, NotSavedError } from "../lib/storage";
import { storedValue } from "../lib/stored-value";
import { ACCENTS, type Accent } from "../ui/theme";

// Each field falls back alone, so that one unknown value never costs the others.
const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  accent: z.enum(Object.keys(ACCENTS) as Accent[]).catch("amber"),
  appIcon: z.enum(Object.keys(ACCENTS) as Accent[]).catch("amber"),
  defaultAlertMinutes: z.literal(ALERT_MINUTES).catch(15),
  notifyFriendJoin: z.boolean().catch(true),
  notifyFriendRequests: z.boolean().catch(true),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** This device's settings; null until they have been read. */
export interface SettingsStore extends Observable<Settings | null> {
  /** Says whether it was stored. If not, the change is undone and `warn` is told why. */
  change(changes: Partial<Settings>): Promise<boolean>;
}

export function openSettings(
  storage: KeyValueStorage,
  warn: (message: string) => void,
): SettingsStore {
  const stored = storedValue(storage, "settings", settingsSchema);
  const current = observable<Settings | null>(null);
  const showStored = async () => current.set((await stored.load()) ?? DEFAULT_SETTINGS);
  showStored();
  return {
    get: current.get,
    subscribe: current.subscribe,
    async change(changes) {
      const changed = { ...(current.get() ?? DEFAULT_SETTINGS), ...changes };
      current.set(changed);
      try {
        await stored.save(changed);
        return true;
      } catch (error) {
        warn((error as NotSavedError).message);
        await showStored();
        return false;
      }
    },
  };
}
