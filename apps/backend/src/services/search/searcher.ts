import type { SearchKind } from "@festival/shared/contract/search";
import { toIso } from "@festival/shared/time/zone";
import type { Database } from "../../db/database";
import type { Services } from "../../services";
import { type Guide, guideOf } from "./guide";

/** Who is searching, and when. */
export interface Searcher {
  database: Database;
  guide: Guide;
  viewerId: string;
  now: string;
  /** The rows that this one request has read so far, by id. */
  shown: Record<SearchKind, Map<string, object | null>>;
}

export const searcherFor = (services: Services, viewerId: string): Searcher => ({
  database: services.database,
  guide: guideOf(services),
  viewerId,
  now: toIso(services.clock.now()),
  shown: { festivals: new Map(), artists: new Map(), people: new Map() },
});
