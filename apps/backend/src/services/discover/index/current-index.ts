import { perServer, type Services } from "../../../services";
import { REVISION_SQL } from "../../catalog/revision";
import { CatalogIndex, type Entry } from "./catalog-index";

/** Past this share of the catalog, starting afresh is as quick, and puts the rows back in order. */
const MOST_CHANGED_SHARE = 0.25;

// The order is only for speed: a page is then found near the start of the rows.
const entriesWhere = (condition: string): string => `(
  select coalesce(json_agg(entry), '[]') from (
    select id, start_date as "startDate", end_date as "endDate", usual_month as "usualMonth",
      date_part('epoch', ends_at) * 1000 as "endsAtMs", state, city, country, lat, lng,
      genres, popularity, is_sample as "isSample", cancelled
    from festivals where ${condition} order by start_date, id
  ) entry)`;

// Each is one statement, so that the revision and the rows come from the same moment.
const EVERYTHING_SQL = `select ${REVISION_SQL} as revision, ${entriesWhere("true")} as entries`;

const CHANGES_SQL = `
  select ${REVISION_SQL} as revision, cardinality(changed) as "changedCount",
    (select count(*)::int from catalog_changes where revision > $1) as "knownRevisions",
    case when cardinality(changed) <= $2 then ${entriesWhere("id = any(changed)")} end as entries
  from (select array(select distinct unnest(festival_ids) from catalog_changes where revision > $1)
          as changed offset 0) since`;

async function build({ database }: Services): Promise<CatalogIndex> {
  const [all] = await database.query<{ revision: number; entries: Entry[] }>(EVERYTHING_SQL);
  return new CatalogIndex().update(all!.entries, all!.revision);
}

/** Reads only what changed, unless that is a lot, is no longer known, or includes a deletion. */
async function catchUp(services: Services, index: CatalogIndex): Promise<CatalogIndex> {
  const [since] = await services.database.query<
    Record<"revision" | "changedCount" | "knownRevisions", number> & { entries: Entry[] | null }
  >(CHANGES_SQL, [index.revision, Math.ceil(index.entries.length * MOST_CHANGED_SHARE)]);
  const { revision, changedCount, knownRevisions, entries } = since!;
  return entries?.length === changedCount && knownRevisions === revision - index.revision
    ? index.update(entries, revision)
    : build(services);
}

const cacheOf = perServer((): { index?: CatalogIndex; loading?: Promise<CatalogIndex> } => ({}));

export const heldIndex = (services: Services): CatalogIndex | undefined => cacheOf(services).index;

/** This server's index, at least as new as `revision`. Requests that wait share one load. */
export async function indexAt(services: Services, revision: number): Promise<CatalogIndex> {
  const cache = cacheOf(services);
  const load = () =>
    (cache.loading ??= (cache.index ? catchUp(services, cache.index) : build(services))
      .then((index) => (cache.index = index))
      .finally(() => (cache.loading = undefined)));
  if (cache.index && cache.index.revision >= revision) return cache.index;
  // A load that was already under way may have begun before the change.
  const index = await load();
  return index.revision >= revision ? index : load();
}
