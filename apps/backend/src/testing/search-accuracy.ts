import { readFileSync } from "node:fs";
import { foldName } from "@festival/shared/names/fold";
import type { Services } from "../services";
import { fileAt } from "../services/import/readers/import-file";
import { runImport } from "../services/import/run-import";
import { realFile } from "./real-data";

export interface LabelledQuery {
  section: "artists" | "festivals";
  queryClass: string;
  query: string;
  expected: string;
}

/** Tab-separated, under a header. Quotes are literal. */
export const readLabelledQueries = (file: string): LabelledQuery[] =>
  readFileSync(file, "utf8")
    .trimEnd()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => {
      const [section, queryClass, query, expected] = line.split("\t");
      return { section, queryClass, query, expected } as LabelledQuery;
    });

export interface Accuracy {
  queries: number;
  inFirstFive: number;
  first: number;
}

export const ALL_CLASSES = "all";

const bare = (name: string): string => foldName(name).replaceAll(" ", "") || name;

/** Counts by class. An alias counts as the name, since merged festivals keep theirs as aliases. */
export async function measureAccuracy(
  queries: readonly LabelledQuery[],
  find: (query: LabelledQuery) => Promise<{ name: string; aliases: string[] }[]>,
): Promise<Map<string, Accuracy>> {
  const byClass = new Map<string, Accuracy>();
  for (const labelled of queries) {
    const place = (await find(labelled))
      .slice(0, 5)
      .findIndex(({ name, aliases }) =>
        [name, ...aliases].map(bare).includes(bare(labelled.expected)),
      );
    for (const queryClass of [ALL_CLASSES, labelled.queryClass]) {
      const tally = byClass.get(queryClass) ?? { queries: 0, inFirstFive: 0, first: 0 };
      tally.queries += 1;
      if (place >= 0) tally.inFirstFive += 1;
      if (place === 0) tally.first += 1;
      byClass.set(queryClass, tally);
    }
  }
  return byClass;
}

export const QUERIES_FILE = realFile("search/queries.tsv");

export async function importRealCatalog(services: Services): Promise<void> {
  const french = {
    map: {
      name: "Nom du festival",
      city: "Commune principale de déroulement",
      coordinates: "Géocodage xy",
      id: "Identifiant",
    },
    set: { country: "FR" },
  };
  const fileOf = (name: string) => fileAt(realFile(`catalog/${name}.csv`));
  await runImport(services, {
    kind: "festivals",
    file: await fileOf("festivals-france"),
    ...french,
  });
  await runImport(services, { kind: "festivals", file: await fileOf("festivals-wikidata") });
  await runImport(services, { kind: "artists", file: await fileOf("artists") });
  await services.database.query("vacuum analyze");
}
