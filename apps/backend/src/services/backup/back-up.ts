import { toIso } from "@festival/shared/time/zone";
import { lastMigrationOf } from "../../db/migrations";
import type { Services } from "../../services";
import { storedDemoSignIns } from "../world/demo-sign-ins";
import { writeBackupFile } from "./backup-file";
import { photosIn } from "./folders";
import { copyTables } from "./tables";

/** Writes the embedded database, its photos and the signing secret as they stood at one moment. */
export async function backUp(services: Services, path: string): Promise<void> {
  const { config, clock, db, media, secret } = services;
  const manifest = {
    createdAt: toIso(clock.now()),
    migration: await lastMigrationOf(db),
    secret,
    demoSignIns: await storedDemoSignIns(config),
  };
  await writeBackupFile(path, manifest, async (file) => {
    const copied = new Set<string>();
    async function copyNewPhotos(): Promise<string[]> {
      const names = await photosIn(config.mediaDir);
      for (const name of names.filter((each) => !copied.has(each))) {
        const bytes = await media.read(name);
        if (!bytes) continue;
        await file.media(name, bytes);
        copied.add(name);
      }
      return names.filter((name) => copied.has(name));
    }

    // A transaction holds up every other query, and with it any change to the photos. A photo's
    // bytes never change, so those that are there already are copied before the wait begins.
    await copyNewPhotos();
    return db.transaction(async (tx) => ({
      media: await copyNewPhotos(),
      sequences: await copyTables(tx, file.rows),
    }));
  });
}
