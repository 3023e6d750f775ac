import { createHash } from "node:crypto";
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join, relative, sep } from "node:path";
import { MOBILE_DIR, runExpo } from "./expo";
import { filesUnder } from "./files-under";

const BASE_URL = "/app";
const OUTPUT_DIR = join(MOBILE_DIR, "dist");
const STAGING_DIR = join(MOBILE_DIR, "node_modules/.cache/web-build");
const WORKER = "service-worker.js";
const SOURCE_DIRS = ["app", "assets", "public", "src", "../../packages/shared/src"];
const SOURCE_FILES = ["app.config.ts", "metro.config.js", "../../pnpm-lock.yaml"];

function fingerprintSources(): string {
  const files = [
    ...SOURCE_DIRS.flatMap((dir) => filesUnder(join(MOBILE_DIR, dir))),
    ...SOURCE_FILES.map((file) => join(MOBILE_DIR, file)),
  ];
  const hash = createHash("sha256");
  for (const file of files.filter((each) => !/\.test\.tsx?$/.test(each))) {
    hash.update(relative(MOBILE_DIR, file)).update(readFileSync(file));
  }
  return hash.digest("hex").slice(0, 20);
}

/** Gives the service worker every file of the build, so that unopened screens work offline too. */
function completeServiceWorker(dir: string, version: string): void {
  const files = filesUnder(dir)
    .map((file) => relative(dir, file).replaceAll(sep, "/"))
    .filter((file) => file !== WORKER && file !== "metadata.json")
    .map((file) => `${BASE_URL}/${file}`);
  const worker = join(dir, WORKER);
  const build = JSON.stringify({ version, files });
  writeFileSync(worker, `const BUILD = ${build};\n${readFileSync(worker, "utf8")}`);
}

/** Exports the web app to the folder that the server serves, unless that is up to date. */
export async function buildWebApp(): Promise<void> {
  const version = fingerprintSources();
  const builtWorker = join(OUTPUT_DIR, WORKER);
  if (existsSync(builtWorker) && readFileSync(builtWorker, "utf8").includes(version)) return;

  console.error("Building the web app. The first build takes about a minute.");
  await runExpo(["export", "--platform", "web", "--output-dir", STAGING_DIR], {
    WEB_BASE_URL: BASE_URL,
  });
  completeServiceWorker(STAGING_DIR, version);
  rmSync(OUTPUT_DIR, { recursive: true, force: true });
  renameSync(STAGING_DIR, OUTPUT_DIR);
}
