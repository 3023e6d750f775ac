import { toIso } from "@festival/shared/time/zone";
import type { Database } from "../../db/database";
import type { Services } from "../../services";

/** Who is searching, and when. */
export interface Searcher {
  database: Database;
  viewerId: string;
  now: string;
}

export const searcherFor = ({ database, clock }: Services, viewerId: string): Searcher => ({
  database,
  viewerId,
  now: toIso(clock.now()),
});
