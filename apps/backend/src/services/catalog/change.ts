import { sql } from "drizzle-orm";
import { type Services, transact, type Work } from "../../services";
import { finishChange } from "./finish";

/** What an editor writes is a correction, which later imports leave alone. */
export type Author = "editor" | "import";

interface FestivalChange {
  isNew: boolean;
  lineupChanged: boolean;
  /** Set when this change overwrote the value. */
  before: { cancelled?: boolean; datesConfirmed?: boolean };
  addedArtistIds: string[];
  movedSetIds: string[];
  cancelledSetIds: string[];
}

/** One transaction's writes. Made by `changeCatalog`, and passed to each write function. */
export class CatalogChange {
  readonly festivals = new Map<string, FestivalChange>();
  readonly namesToIndex = { festivals: new Set<string>(), artists: new Set<string>() };
  /** For writes that belong to no festival. */
  wroteElsewhere = false;
  /** Told what share of the names is indexed, which is most of a large import's time. */
  onIndexed?: (share: number) => Promise<void>;

  constructor(
    readonly work: Work,
    readonly author: Author,
  ) {}

  festival(id: string): FestivalChange {
    let change = this.festivals.get(id);
    if (!change) {
      change = {
        isNew: false,
        lineupChanged: false,
        before: {},
        addedArtistIds: [],
        movedSetIds: [],
        cancelledSetIds: [],
      };
      this.festivals.set(id, change);
    }
    return change;
  }

  lineup(festivalId: string): FestivalChange {
    return Object.assign(this.festival(festivalId), { lineupChanged: true });
  }
}

/** `changeCatalog`, inside a transaction that is already open. */
export async function changeCatalogIn<Result>(
  work: Work,
  author: Author,
  task: (change: CatalogChange) => Promise<Result>,
): Promise<Result> {
  // One writer at a time: artists and merges cross festivals, and readers are never blocked.
  await work.db.execute(sql`select pg_advisory_xact_lock(hashtext('catalog'))`);
  const change = new CatalogChange(work, author);
  const result = await task(change);
  await finishChange(change);
  return result;
}

/**
 * The one way to write to the catalog. Nothing else changes it while `task` runs. Afterwards, in
 * the same transaction, bookings, state, span and `lineupVersion` are brought in step, names are
 * indexed and the changes announced.
 */
export const changeCatalog = <Result>(
  services: Services,
  author: Author,
  task: (change: CatalogChange) => Promise<Result>,
): Promise<Result> => transact(services, (work) => changeCatalogIn(work, author, task));
