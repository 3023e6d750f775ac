// Runs Vitest on a throwaway PostgreSQL. Arguments, such as the projects to run, go to Vitest.
import { spawnSync } from "node:child_process";
import { startPostgresCluster } from "./lib/postgres-cluster";

const cluster = await startPostgresCluster({ fsync: "off", max_connections: "200" });
// A signal's default ending skips the exit handler that removes the cluster.
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(1));
const { status } = spawnSync("npx", ["vitest", "run", ...process.argv.slice(2)], {
  stdio: "inherit",
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
process.exitCode = status ?? 1;
