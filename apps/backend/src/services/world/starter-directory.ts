import { join } from "node:path";
import { STARTER_DIR } from "../../paths";
import type { Services } from "../../services";
import { STARTER_SOURCE } from "../catalog/sources";
import { fileAt } from "../import/readers/import-file";
import { runImport } from "../import/run-import";

export async function loadStarterDirectory(services: Services): Promise<void> {
  for (const kind of ["artists", "festivals"] as const) {
    await runImport(services, {
      kind,
      file: await fileAt(join(STARTER_DIR, `${kind}.csv`)),
      source: STARTER_SOURCE,
      datesConfirmed: false,
      rankByOrder: true,
    });
  }
}
