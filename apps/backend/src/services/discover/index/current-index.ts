import { perServer, type Services } from "../../../services";
import { buildIndex, type CatalogIndex, type Entry } from "./catalog-index";

export const REVISION_SQL = "coalesce((select revision from catalog_revision), 0)";

// One statement, so that the revision and the rows come from the same moment. The order is only
// for speed: a page is then found near the start of the rows.
const LOAD_SQL = `
  select ${REVISION_SQL} as revision, coalesce(json_agg(entry), '[]') as entries
  from (
    select id, start_date as "startDate", end_date as "endDate", usual_month as "usualMonth",
      (extract(epoch from ends_at) * 1000)::bigint as "endsAtMs", state, city, country, lat, lng,
      genres, popularity, is_sample as "isSample", cancelled
    from festivals order by start_date, id
  ) entry`;

async function loadIndex({ database }: Services): Promise<CatalogIndex> {
  const [loaded] = await database.query<{ revision: number; entries: Entry[] }>(LOAD_SQL);
  return buildIndex(loaded!.entries, loaded!.revision);
}

const cacheOf = perServer((): { index?: CatalogIndex; loading?: Promise<CatalogIndex> } => ({}));

/** This server's index, at least as new as `revision`. Requests that wait share one reload. */
export async function indexAt(services: Services, revision: number): Promise<CatalogIndex> {
  const cache = cacheOf(services);
  const load = () =>
    (cache.loading ??= loadIndex(services)
      .then((index) => (cache.index = index))
      .finally(() => (cache.loading = undefined)));
  if (cache.index && cache.index.revision >= revision) return cache.index;
  // A load that was already under way may have begun before the change.
  const index = await load();
  return index.revision >= revision ? index : load();
}
