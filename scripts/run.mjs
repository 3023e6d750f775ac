// Runs a TypeScript entry point, installing the workspace first if it is missing or out of date.
// Plain JavaScript on Node's own modules, because a fresh clone has nothing else.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const root = new URL("../", import.meta.url);
const read = (path) => readFileSync(new URL(path, root), "utf8");

const installedLockfile = "node_modules/.pnpm/lock.yaml";
const isInstalled =
  existsSync(new URL(installedLockfile, root)) &&
  read(installedLockfile) === read("pnpm-lock.yaml");

if (!isInstalled) {
  const { packageManager } = JSON.parse(read("package.json"));
  const { status } = spawnSync(`npx -y ${packageManager} install --frozen-lockfile`, {
    cwd: root,
    shell: true,
    stdio: ["ignore", process.stderr, process.stderr],
  });
  if (status !== 0) process.exit(status ?? 1);
}

// The entry runs in this process, so signals and exit codes need no forwarding.
const [entry] = process.argv.splice(2, 1);
const entryUrl = new URL(entry, root);
process.argv[1] = fileURLToPath(entryUrl);
(await import("tsx/esm/api")).register();
await import(entryUrl.href);
