import fs from "node:fs";
import { mkdir, mkdtemp, rename, rm, rmdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Config } from "../../config";
import { openEmbedded } from "../../db/embedded";
import { lockFolder } from "../../db/folder-lock";
import { OperatorError } from "../../errors";
import { type DataItem, dataPath } from "../../paths";
import { folderMediaStore } from "../media/media-store";
import { keepDemoSignIns } from "../world/demo-sign-ins";
import { type Contents, checkBackupFile, readBackupFile } from "./backup-file";
import { namesIn, photosIn, syncFolder } from "./folders";
import { loadTables, migrationsAround } from "./tables";

type Folders = Pick<Config, "dataDir" | "mediaDir">;
type Move = [from: string, to: string];

const REPLACED: DataItem[] = ["fillingMark", "demoSignIns", "secret", "database"];

async function unpack(path: string, contents: Contents, into: Folders): Promise<void> {
  const database = await openEmbedded({ folder: dataPath(into, "database") });
  const { save } = folderMediaStore(into.mediaDir);
  try {
    await loadTables(database.db, contents, (rows) => readBackupFile(path, { rows, media: save }));
  } finally {
    await database.close();
  }
  await writeFile(dataPath(into, "secret"), contents.secret, { mode: 0o600, flush: true });
  if (contents.demoSignIns) await keepDemoSignIns(into, contents.demoSignIns);
}

/** All or none. It never yields, so a signal's handler cannot come between two moves. */
function moveAll(moves: Move[]): void {
  const undo: Move[] = [];
  try {
    for (const [from, to] of moves) {
      fs.renameSync(from, to);
      undo.unshift([to, from]);
    }
  } catch (error) {
    for (const [from, to] of undo) fs.renameSync(from, to);
    throw error;
  }
}

/** Nothing old is deleted until all that is new stands in its place. */
async function swapIn(staged: Folders, live: Folders, photos: string[]): Promise<void> {
  const old = { dataDir: await mkdtemp(join(live.dataDir, "replaced-")) };
  const itemMoves = (from: Pick<Folders, "dataDir">, to: typeof from): Move[] =>
    REPLACED.map((item): Move => [dataPath(from, item), dataPath(to, item)]).filter(([source]) =>
      fs.existsSync(source),
    );
  const photoMove = (name: string): Move => [
    join(staged.mediaDir, name),
    join(live.mediaDir, name),
  ];
  const oldPhotos = new Set(await photosIn(live.mediaDir));
  try {
    moveAll([
      ...photos.filter((name) => !oldPhotos.has(name)).map(photoMove),
      ...itemMoves(live, old),
      ...itemMoves(staged, live),
    ]);
  } catch (error) {
    // Empty again, unless the way back failed too.
    await rmdir(old.dataDir);
    throw error;
  }
  await syncFolder(live.dataDir);
  if (photos.length > 0) await syncFolder(live.mediaDir);

  await rm(old.dataDir, { recursive: true });
  const kept = new Set(photos);
  for (const name of oldPhotos) {
    await (kept.has(name) ? rename(...photoMove(name)) : rm(join(live.mediaDir, name)));
  }
}

async function requireNoData(config: Config): Promise<void> {
  const held = await Promise.all([
    namesIn(dataPath(config, "database")),
    photosIn(config.mediaDir),
  ]);
  const folder = [config.dataDir, config.mediaDir].find((_, index) => held[index]!.length > 0);
  if (folder) {
    throw new OperatorError(
      `${folder} already holds data. Add --replace to delete it, or set DATA_DIR to a new folder.`,
    );
  }
}

/** Builds the backup's database beside the present one, and swaps them. Returns the backup's date. */
export async function restore(
  config: Config,
  path: string,
  { replace }: { replace?: boolean } = {},
): Promise<string> {
  const contents = await checkBackupFile(path);
  migrationsAround(contents.migration);
  if (config.signingSecret && config.signingSecret !== contents.secret) {
    throw new OperatorError(
      "SIGNING_SECRET is not the secret in this backup, which contact matching needs. Unset it.",
    );
  }

  // MEDIA_DIR may be on another disk, and a rename cannot cross to it.
  const staged = {
    dataDir: join(config.dataDir, "restoring-data"),
    mediaDir: join(config.mediaDir, "restoring-media"),
  };
  async function clearStaged(): Promise<void> {
    for (const folder of Object.values(staged)) await rm(folder, { recursive: true, force: true });
  }
  const unlock = await lockFolder(dataPath(config, "database"));
  try {
    if (!replace) await requireNoData(config);
    await clearStaged();
    await mkdir(staged.dataDir, { mode: 0o700 });
    await unpack(path, contents, staged);
    await swapIn(staged, config, contents.media);
    return contents.createdAt;
  } finally {
    await clearStaged().finally(unlock);
  }
}
