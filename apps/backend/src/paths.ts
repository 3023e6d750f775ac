import { fileURLToPath } from "node:url";

// The packaged build sits in `dist`, beside `src`, so these hold there too.
const besideSource = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = besideSource("migrations");
export const STARTER_DIR = besideSource("data/starter");
export const WEB_APP_DIR = besideSource("../mobile/dist");
