import type { ImportKind, ReadingOptions } from "@festival/shared/contract/imports";
import type { CatalogChange } from "../catalog/change";
import type { Table } from "./columns/map-rows";
import type { Findings } from "./findings";
import type { ImportFile } from "./readers/import-file";
import type { Reading } from "./readers/sheet";

export const PHASES = ["Reading", "Checking", "Comparing", "Saving", "Indexing"] as const;
export type Phase = (typeof PHASES)[number];

export interface ImportRequest extends ReadingOptions {
  kind: ImportKind;
  file: ImportFile;
  /** A timetable's festival: a name, an alias or an id. */
  festival?: string;
  /** Field to header or column number. "" leaves the field without a column. */
  map?: Record<string, string>;
  /** Field to the value for rows that have none. */
  set?: Record<string, string>;
  dryRun?: boolean;
  /** The file is the whole timetable: sets that it lacks are cancelled. */
  replace?: boolean;
  /** What each festival records as its source. The file's name by default. */
  source?: string;
  /** False marks the file's dates as unconfirmed, and keeps them from replacing confirmed ones. */
  datesConfirmed?: boolean;
  /** The rows run from best known to least. */
  rankByOrder?: boolean;
  /** `share` is how much of the phase is done, from 0 to 1. */
  onProgress?(phase: Phase, share: number): void;
}

/** Carries out what has been reported. A preview never calls it. */
export type Plan = () => Promise<void>;

/** Checks a file's rows, then gives the step that compares them with the catalog. */
export type Importer = (input: {
  request: ImportRequest;
  reading: Reading;
  tables: Table[];
  findings: Findings;
}) => Promise<(change: CatalogChange) => Promise<Plan>>;
