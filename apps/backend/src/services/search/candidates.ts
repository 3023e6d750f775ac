import type { SearchKind } from "@festival/shared/contract/search";
import { matchName } from "@festival/shared/names/match";
import type { NameQuery } from "@festival/shared/names/query";
import type { Hit, Rankable } from "@festival/shared/names/rank";
import { type Spelled, spellOut } from "@festival/shared/names/spelling";
import type { KeyRow } from "./key-rows";
import type { Entry } from "./name-index";
import { readStanding } from "./standing";

export interface Candidate extends Rankable {
  kind: SearchKind;
  id: string;
}

export type CandidateHit = Hit<Candidate>;

/** Gathers what the statements of one search return, and keeps those that the shared rules match. */
export class Candidates {
  private readonly seen = new Set<string>();
  private readonly all: { item: Candidate; spelled: Spelled }[] = [];
  private matches: CandidateHit[] = [];
  private withTypos = false;
  private readonly query: NameQuery;
  private readonly now: string;

  constructor(query: NameQuery, now: string) {
    this.query = query;
    this.now = now;
  }

  add(rows: readonly KeyRow[]): void {
    for (const { kind, id, standing, entry } of rows) {
      if (this.seen.has(kind + id)) continue;
      this.seen.add(kind + id);
      const named: Entry = JSON.parse(entry);
      const isPast = Boolean(named.endsAt && named.endsAt <= this.now);
      const item = Object.assign(named, readStanding(standing), { kind, id, isPast });
      const candidate = { item, spelled: spellOut(item) };
      this.all.push(candidate);
      this.match(candidate);
    }
  }

  allowTypos(): void {
    this.withTypos = true;
    this.matches = [];
    for (const candidate of this.all) this.match(candidate);
  }

  hits(kinds: readonly SearchKind[]): CandidateHit[] {
    return this.matches.filter(({ item }) => kinds.includes(item.kind));
  }

  private match({ item, spelled }: (typeof this.all)[number]): void {
    const match = matchName(this.query, spelled, this.withTypos);
    if (match) this.matches.push({ item, match });
  }
}
