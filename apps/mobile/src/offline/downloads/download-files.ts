import type { Festival } from "@festival/shared/contract/catalog";
import type { FriendPlans, LineupRecords } from "@festival/shared/contract/plans";
import type { Documents, Stored } from "../storage/documents";
import { hasFriendPlans } from "./friend-plans";
import { hasLineup, recordsOf } from "./lineup";

/** The small part of a download, which changes often. The lineup is a file of its own. */
export interface Summary {
  festival: Festival;
  friendPlans: FriendPlans;
  picksVersion: string | null;
  fetchedAtMs: number;
  lineupBytes: number;
}

const summaryName = (id: string): string => `festivals/${id}`;
const lineupName = (id: string): string => `lineups/${id}`;
const declinedName = (id: string): string => `declined/${id}`;

export function createDownloadFiles(documents: Documents) {
  return {
    listKept: (): Promise<string[]> => documents.list("festivals"),
    /** Festivals whose download the user removed, and which must not come back by themselves. */
    listDeclined: (): Promise<string[]> => documents.list("declined"),
    readSummary: (id: string): Promise<Stored<Summary>> =>
      documents.read<Summary>(
        summaryName(id),
        (summary) => summary.festival.id === id && hasFriendPlans(summary.friendPlans),
      ),
    readLineup: (id: string): Promise<Stored<LineupRecords>> =>
      documents.read<LineupRecords>(lineupName(id), hasLineup),
    writeSummary: (summary: Summary): Promise<number> =>
      documents.write(summaryName(summary.festival.id), summary),
    writeLineup: (id: string, lineup: LineupRecords): Promise<number> =>
      documents.write(lineupName(id), recordsOf(lineup)),
    async remove(id: string): Promise<void> {
      await documents.remove(summaryName(id));
      await documents.remove(lineupName(id));
    },
    decline: (id: string): Promise<number> => documents.write(declinedName(id), true),
    undecline: (id: string): Promise<void> => documents.remove(declinedName(id)),
  };
}

export type DownloadFiles = ReturnType<typeof createDownloadFiles>;
