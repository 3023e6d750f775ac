import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { Services } from "../../../apps/backend/src/services";
import { fileAt } from "../../../apps/backend/src/services/import/readers/import-file";
import { runImport } from "../../../apps/backend/src/services/import/run-import";

const FOLDER = fileURLToPath(new URL("../../../../shared/data/timetables/", import.meta.url));
const NAME = "Glastonbury Festival 2025";

/** The real timetables lie beside the repository, and are no part of it. */
export const hasGlastonbury = existsSync(FOLDER);

/** Imports its 4,075 sets on 96 stages, and returns the festival's id. */
export async function importGlastonbury(services: Services): Promise<string> {
  await runImport(services, { kind: "festivals", file: await fileAt(`${FOLDER}festivals.csv`) });
  const file = await fileAt(`${FOLDER}glastonbury-2025.clashfinder.json`);
  await runImport(services, { kind: "timetable", festival: NAME, file });
  const [festival] = await services.database.query<{ id: string }>(
    "select id from festivals where name = $1",
    [NAME],
  );
  return festival!.id;
}
