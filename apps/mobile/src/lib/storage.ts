/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export class NotSavedError extends Error {
  override readonly name = "NotSavedError";

  constructor(cause: unknown) {
    super("Couldn't save to this device. Free some space, or remove a download in Settings.", {
      cause,
    });
  }
}

/** A key for one person's data. Signing out by choice erases every such key. */
export const userKey = (userId: string, name: string): string => `user/${userId}/${name}`;

export async function eraseUserKeys(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(userKey(userId, "")));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
