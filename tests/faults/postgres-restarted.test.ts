import { expect, it, onTestFinished } from "vitest";
import { getHealth, getMe } from "../../packages/shared/src/contract/accounts";
import { startPostgresCluster } from "../../scripts/lib/postgres-cluster";
import { siteForTest } from "./support/site";
import { addTimetable, keepWriting } from "./support/writers";

function expectTryLater({ status, headers, body }): void {
  expect({ status, body }).toMatchObject({ status: 503, body: { code: "unavailable" } });
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
}

it("answers 503 while PostgreSQL is stopped or has crashed, and recovers by itself", async () => {
  const cluster = await startPostgresCluster();
  onTestFinished(cluster.remove);
  const site = await siteForTest("postgres", { postgresUrl: cluster.url });
  const server = await site.serve();
  await addTimetable(site);
  const user = await site.signUp();
  const writing = keepWriting(user);

  for (const mode of ["fast", "immediate"] as const) {
    await writing.progress();
    cluster.stop(mode);
    for (const endpoint of [getHealth, getMe]) expectTryLater(await user.send(endpoint));
    expect(await site.cli(["editor", "grant", user.handle])).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^The database .*DATABASE_URL.*\n$/),
    });
    cluster.start();
  }
  await writing.progress();
  await writing.expectAllKept();
  expect(server.output.stderr).not.toContain("request failed");
  for (const answer of writing.setbacks) expectTryLater(answer);
  expect((await server.kill("SIGTERM")).code).toBe(0);
});
