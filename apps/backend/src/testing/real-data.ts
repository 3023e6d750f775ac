import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const FOLDER =
  process.env.REAL_DATA_DIR ??
  fileURLToPath(new URL("../../../../../shared/data", import.meta.url));

/** Real timetables, catalogs and queries lie outside the repository, because of their licences. */
export const hasRealData = existsSync(FOLDER);

export const realFile = (path: string): string => join(FOLDER, path);
