import { expect, onTestFinished, test } from "vitest";
import { startTestBackend } from "../../apps/backend/src/testing/backend";
import { hasRealData } from "../../apps/backend/src/testing/real-data";
import { downloadFestival } from "../../packages/shared/src/contract/plans";
import { importGlastonbury } from "../e2e/support/glastonbury";

test.runIf(hasRealData)("Glastonbury downloads in 150 KB, and refreshes in 2 KB", async () => {
  const backend = await startTestBackend();
  onTestFinished(backend.close);
  const params = { id: await importGlastonbury(backend.services) };
  const me = await backend.signUp();
  const { festival, picksVersion } = await me.call(downloadFestival, { params });
  async function bytesOnWire(query) {
    const { headers } = await me.send(downloadFestival, { params, query });
    return Number.parseInt(headers.get("content-length"), 10);
  }
  expect(await bytesOnWire({})).toBeLessThanOrEqual(150_000);
  const { lineupVersion } = festival;
  expect(await bytesOnWire({ lineupVersion, picksVersion })).toBeLessThanOrEqual(2_000);
});
