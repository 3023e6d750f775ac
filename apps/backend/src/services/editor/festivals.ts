import type { Festival } from "@festival/shared/contract/catalog";
import type { FestivalValues } from "@festival/shared/contract/editor";
import { and, eq, isNull, sql } from "drizzle-orm";
import { festivals } from "../../db/schema/catalog";
import { notFound } from "../../errors";
import type { CatalogChange } from "../catalog/change";
import { addFestivals, updateFestivals } from "../catalog/festivals";
import { EDITOR_SOURCE, STARTER_SOURCE } from "../catalog/sources";
import { findCity, zoneAt } from "../places/cities";
import { alreadyThere, badValue, festivalToEdit, refuseIfStale } from "./guards";

function located({ lat, lng, timezone, ...rest }: FestivalValues) {
  if (lat !== null && lng !== null) {
    return { ...rest, lat, lng, timezone: timezone ?? zoneAt(lat, lng) };
  }
  const city = findCity(rest.city, rest.country);
  if (!city) throw badValue("lat", `${rest.city} is not a known city, so give its coordinates`);
  return { ...rest, lat: city.lat, lng: city.lng, timezone: timezone ?? city.timezone };
}

export async function addFestivalByHand(
  change: CatalogChange,
  values: FestivalValues,
  seriesId: string | undefined,
): Promise<string> {
  const { db } = change.work;
  const [twin] = await db
    .select({ id: festivals.id })
    .from(festivals)
    .where(
      and(
        sql`lower(${festivals.name}) = lower(${values.name})`,
        sql`lower(${festivals.city}) = lower(${values.city})`,
        values.startDate ? eq(festivals.startDate, values.startDate) : isNull(festivals.startDate),
      ),
    )
    .limit(1);
  if (twin) throw alreadyThere("name", "The catalog already has this festival on these dates");

  const [edition] = seriesId
    ? await db.select().from(festivals).where(eq(festivals.seriesId, seriesId)).limit(1)
    : [];
  if (seriesId && !edition) throw notFound("Series");
  const inherited = { isSample: edition?.isSample, popularity: edition?.popularity };
  const [id] = await addFestivals(change, [
    { ...located(values), ...inherited, seriesId, source: EDITOR_SOURCE },
  ]);
  return id!;
}

export async function saveFestival(
  change: CatalogChange,
  id: string,
  values: FestivalValues,
  basedOn: Festival,
): Promise<void> {
  const { db, now } = change.work;
  const stored = await festivalToEdit(db, id);
  refuseIfStale("festival", stored, basedOn, values);
  // Other sources stay, since a file without ids finds its festivals again by its source.
  const isVerified = stored.source === STARTER_SOURCE && values.startDate && values.datesConfirmed;
  const credit = isVerified ? { source: EDITOR_SOURCE, sourcedAt: now } : {};
  await updateFestivals(change, [{ id, ...located(values), ...credit }]);
}
