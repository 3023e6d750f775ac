import type { SearchKind } from "@festival/shared/contract/search";
import { matchName } from "@festival/shared/names/match";
import type { NameQuery } from "@festival/shared/names/query";
import type { Hit, Rankable } from "@festival/shared/names/rank";
import { type Spelled, spellOut } from "@festival/shared/names/spelling";
import type { Entry } from "./name-index";
import type { KeyRow } from "./read-keys";
import { readStanding } from "./standing";

export interface Candidate extends Rankable {
  kind: SearchKind;
  id: string;
  /** Negative for a block. */
  closeness: number;
}

export type CandidateHit = Hit<Candidate>;

/** Gathers what the statements of one search return, and keeps those that the shared rules match. */
export class Candidates {
  private readonly seen = new Map<string, Candidate>();
  private readonly all: { item: Candidate; spelled: Spelled }[] = [];
  private matches: CandidateHit[] = [];
  private withTypos = false;
  private readonly query: NameQuery;
  private readonly now: string;

  constructor(query: NameQuery, now: string) {
    this.query = query;
    this.now = now;
  }

  add(kind: SearchKind, rows: readonly KeyRow[]): void {
    for (const row of rows) {
      const item = this.seen.get(kind + row.id) ?? this.admit(kind, row);
      // A name can come from several reads, and not all of them weigh it.
      if (row.closeness !== 0 && !item.isPast) item.closeness = row.closeness;
    }
  }

  allowTypos(): void {
    this.withTypos = true;
    this.matches = [];
    for (const candidate of this.all) this.match(candidate);
  }

  hits(kinds: readonly SearchKind[]): CandidateHit[] {
    return this.matches.filter(({ item }) => kinds.includes(item.kind) && item.closeness >= 0);
  }

  private admit(kind: SearchKind, { id, standing, entry }: KeyRow): Candidate {
    const { name, aliases, handle, places, year, seriesId, endsAt }: Entry = JSON.parse(entry);
    const { isSample, popularity } = readStanding(standing);
    const isPast = Boolean(endsAt && endsAt <= this.now);
    // biome-ignore format: one shape for every kind keeps the ranking fast
    const item = {
      kind, id, name, aliases, handle, places, year, seriesId, isSample, isPast, popularity, closeness: 0,
    };
    const candidate = { item, spelled: spellOut(item) };
    this.seen.set(kind + id, item);
    this.all.push(candidate);
    this.match(candidate);
    return item;
  }

  private match({ item, spelled }: (typeof this.all)[number]): void {
    const match = matchName(this.query, spelled, this.withTypos);
    if (match) this.matches.push({ item, match });
  }
}
