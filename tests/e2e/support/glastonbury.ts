import type { Services } from "../../../apps/backend/src/services";
import { fileAt } from "../../../apps/backend/src/services/import/readers/import-file";
import { runImport } from "../../../apps/backend/src/services/import/run-import";
import { realFile } from "../../../apps/backend/src/testing/real-data";

const NAME = "Glastonbury Festival 2025";

const timetable = (name: string) => fileAt(realFile(`timetables/${name}`));

/** Imports its 4,075 sets on 96 stages, and returns the festival's id. */
export async function importGlastonbury(services: Services): Promise<string> {
  await runImport(services, { kind: "festivals", file: await timetable("festivals.csv") });
  const file = await timetable("glastonbury-2025.clashfinder.json");
  await runImport(services, { kind: "timetable", festival: NAME, file });
  const [festival] = await services.database.query<{ id: string }>(
    "select id from festivals where name = $1",
    [NAME],
  );
  return festival!.id;
}
