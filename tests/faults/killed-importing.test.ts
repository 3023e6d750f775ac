import { describe, expect, it } from "vitest";
import { importFile } from "../../packages/shared/src/contract/imports";
import { artistsCsv } from "./support/inputs";
import { DATABASES, type Site, siteForTest } from "./support/site";

const ROWS = 8000;
const GROWTH_BYTES = 1_500_000;

/** Runs `start`, and gives its result once the import has written a good part of its rows. */
async function midway<Started>(site: Site, start: () => Started): Promise<{ started: Started }> {
  const before = await site.tableBytes();
  const started = start();
  const poll = { interval: 20 };
  await expect.poll(site.tableBytes, poll).toBeGreaterThan(before + GROWTH_BYTES);
  return { started };
}

it("Ctrl+C undoes an import that runs inside the embedded database's server", async () => {
  const site = await siteForTest("embedded");
  await site.serve();
  const args = ["import", "artists", site.file("artists.csv", artistsCsv(ROWS))];
  const { started } = await midway(site, () => site.launch(args));
  expect(await started.kill("SIGINT")).toMatchObject({ stdout: "" });

  const { code, stdout } = await site.cli(args);
  expect([code, stdout]).toEqual([0, expect.stringContaining("8,000 added, 0 changed")]);
});

describe.each(DATABASES)("%s: kill -9 during an import changes nothing", (kind) => {
  it("by the CLI, which then imports the file whole", async () => {
    const site = await siteForTest(kind);
    if (kind === "postgres") await site.query("select 1");
    const args = ["import", "artists", site.file("artists.csv", artistsCsv(ROWS))];
    const { started } = await midway(site, () => site.launch(args));
    expect(await started.kill()).toMatchObject({ code: null, stdout: "" });

    const { code, stdout } = await site.cli(args);
    expect([code, stdout]).toEqual([0, expect.stringContaining("8,000 added, 0 changed")]);
  });

  it("by the server, which then imports the file whole and keeps it", async () => {
    const site = await siteForTest(kind);
    let server = await site.serve();
    const editor = await site.signUpEditor();
    const csv = artistsCsv(ROWS);
    const body = { kind: "artists", file: new File([csv], "artists.csv") };

    // On the embedded database a command runs inside the server, and its user must be told.
    const { started } = await midway(site, () =>
      kind === "embedded"
        ? site.cli(["import", "artists", site.file("artists.csv", csv)]).then((end) => end.stderr)
        : editor.send(importFile, { body }).catch((error) => error.message),
    );
    await server.kill();
    expect(await started).toMatch(kind === "embedded" ? "safe to run it again" : "fetch failed");

    server = await site.serve();
    expect((await editor.call(importFile, { body })).counts).toMatchObject({ added: ROWS });
    await server.kill();
    expect(await site.query("select count(*)::int from artists")).toEqual([{ count: ROWS }]);
  });
});
