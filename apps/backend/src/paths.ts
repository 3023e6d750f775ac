import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { Config } from "./config";

// The packaged build sits in `dist`, beside `src`, so these hold there too.
const besideSource = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = besideSource("migrations");
export const STARTER_DIR = besideSource("data/starter");
export const WEB_APP_DIR = besideSource("../mobile/dist");

const DATA_NAMES = {
  database: "database",
  secret: "secret",
  demoSignIns: "demo-sign-ins.txt",
  /** There while `start` fills a new database. */
  fillingMark: "filling",
  cliKey: "cli-key.json",
};
export type DataItem = keyof typeof DATA_NAMES;

/** Where something is kept in DATA_DIR. */
export const dataPath = ({ dataDir }: Pick<Config, "dataDir">, item: DataItem): string =>
  join(dataDir, DATA_NAMES[item]);
