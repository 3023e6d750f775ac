// Lint, types and every test that needs only Node.
import { spawnSync } from "node:child_process";
import { MOBILE_DIR } from "./lib/expo";

const STEPS: [command: string, cwd?: string][] = [
  ["biome check --error-on-warnings ."],
  ["tsc -p ."],
  ["tsc -p apps/mobile"],
  ["knip"],
  ["vitest run"],
  ["jest", MOBILE_DIR],
];

for (const [command, cwd] of STEPS) {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(`npx ${command}`, { cwd, shell: true, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}
