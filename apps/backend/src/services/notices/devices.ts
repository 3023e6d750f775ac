import { and, desc, eq, inArray } from "drizzle-orm";
import type { Db } from "../../db/database";
import { devices } from "../../db/schema/social";
import type { Work } from "../../services";

const MOST_DEVICES = 20;

/** A phone belongs to whoever signed in on it last. */
export async function recordDevice(
  { db, now }: Work,
  userId: string,
  { pushToken, platform }: { pushToken: string; platform: string },
): Promise<void> {
  const owner = { userId, platform, registeredAt: now };
  await db
    .insert(devices)
    .values({ pushToken, ...owner })
    .onConflictDoUpdate({ target: devices.pushToken, set: owner });
  const oldest = db
    .select({ pushToken: devices.pushToken })
    .from(devices)
    .where(eq(devices.userId, userId))
    .orderBy(desc(devices.registeredAt))
    .offset(MOST_DEVICES);
  await db.delete(devices).where(inArray(devices.pushToken, oldest));
}

export async function forgetDevice(db: Db, userId: string, pushToken: string): Promise<void> {
  await db.delete(devices).where(and(eq(devices.userId, userId), eq(devices.pushToken, pushToken)));
}
