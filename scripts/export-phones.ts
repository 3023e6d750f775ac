// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { join } from "node:path";
import { MOBILE_DIR, runExpo } from "./lib/expo";

const PLATFORMS = ["ios", "android"];
// Hermes's compiler ships for x64 alone on Linux.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
const folder = mkdtempSync(join(MOBILE_DIR, "node_modules/.phone-bundles-"));
try {
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runExpo(["export", ...platforms, ...bytecode, "--output-dir", folder]);
  for (const platform of PLATFORMS) {
    const bundles = join(folder, "_expo/static/js", platform);
    const bytes = readdirSync(bundles).reduce(
      (sum, file) => sum + statSync(join(bundles, file)).size,
      0,
    );
    console.log(`${platform}: ${(bytes / 2 ** 20).toFixed(1)} MB`);
  }
} finally {
  rmSync(folder, { recursive: true });
}
