import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build, type Metafile } from "esbuild";
import { dependencies } from "../../package.json";
import { ROOT_DIR } from "./root";

const OUTPUT_DIR = join(ROOT_DIR, "apps/backend/dist");

// Bundled CommonJS packages call `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

/** The notice of each package that was bundled, which their licences ask for. */
function noticesOf({ inputs }: Metafile): string {
  const folders = Object.keys(inputs).flatMap(
    (file) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? [],
  );
  const notices = [...new Set(folders)].map((folder) => {
    const read = (file: string): string => readFileSync(join(ROOT_DIR, folder, file), "utf8");
    const { name, version, license } = JSON.parse(read("package.json"));
    const files = readdirSync(join(ROOT_DIR, folder)).filter((file) => /^licen[cs]e/i.test(file));
    return [`== ${name} ${version} (${license})`, ...files.map(read)].join("\n\n");
  });
  return notices.sort().join("\n\n");
}

/**
 * Builds the `festival-schedule` command as plain JavaScript, split so that a command loads only
 * what it runs. The root package's dependencies carry binaries or data, and stay outside.
 */
export async function bundleServer(): Promise<void> {
  rmSync(OUTPUT_DIR, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT_DIR,
    entryPoints: ["apps/backend/src/main.ts"],
    outdir: OUTPUT_DIR,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies),
    banner: { js: BANNER },
    metafile: true,
  });
  writeFileSync(join(OUTPUT_DIR, "third-party-notices.txt"), noticesOf(metafile));
}
