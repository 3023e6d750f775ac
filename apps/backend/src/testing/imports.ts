import type { ImportKind } from "@festival/shared/contract/imports";
import { formatDate, formatTimeRange } from "@festival/shared/time/format";
import { dateInZone } from "@festival/shared/time/zone";
import { asc, eq, getTableColumns } from "drizzle-orm";
import { festivals, sets, stages } from "../db/schema/catalog";
import type { Services } from "../services";
import { changeCatalog } from "../services/catalog/change";
import { addFestivals, type NewFestival } from "../services/catalog/festivals";
import { fileOf } from "../services/import/readers/import-file";
import type { ImportRequest } from "../services/import/request";
import { runImport } from "../services/import/run-import";

const ZONE = "Europe/Amsterdam";

export function importTools(backend: { services: Services }) {
  const setsOf = (festivalId: string) =>
    backend.services.db
      .select({ ...getTableColumns(sets), stage: stages.name })
      .from(sets)
      .innerJoin(stages, eq(stages.id, sets.stageId))
      .where(eq(sets.festivalId, festivalId))
      .orderBy(asc(sets.id));

  return {
    setsOf,
    importText: (
      kind: ImportKind,
      content: string | Uint8Array,
      options: Partial<ImportRequest> = {},
    ) => runImport(backend.services, { kind, file: fileOf("list.csv", content), ...options }),

    /** In Amsterdam's zone, from Friday 9 to Sunday 11 July 2027, unless told otherwise. */
    newFestival: (fields: Partial<NewFestival> = {}) =>
      changeCatalog(backend.services, "import", async (change) => {
        const place = { city: "Zeist", country: "NL", lat: 52.09, lng: 5.23, timezone: ZONE };
        const dates = { startDate: "2027-07-09", endDate: "2027-07-11" };
        const [id] = await addFestivals(change, [
          { name: "Fernside", source: "test", ...place, ...dates, ...fields },
        ]);
        return id!;
      }),

    festivalWithId: async (id: string) =>
      (await backend.services.db.select().from(festivals).where(eq(festivals.id, id)))[0],

    /** Each set as "Oda Mint, Main, Fri 21:00–22:00", by calendar day, in the order added. */
    timetableOf: async (festivalId: string) =>
      (await setsOf(festivalId)).map((set) => {
        const when = `${formatDate(dateInZone(set.startsAt, ZONE), "EEE")} ${formatTimeRange(set, ZONE)}`;
        return `${set.billing}, ${set.stage}, ${when}${set.cancelled ? ", cancelled" : ""}`;
      }),
  };
}
