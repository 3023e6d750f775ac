import { SEARCH_KINDS, type SearchKind } from "@festival/shared/contract/search";
import { matchName, TIER } from "@festival/shared/names/match";
import { type NameQuery, parseQuery } from "@festival/shared/names/query";
import { type Named, spellOut } from "@festival/shared/names/spelling";
import type { Answer } from "./search-answer";

/** How surely a section's first row is what was meant, surest first. */
const CLAIM = { wholeName: 0, wordOfMine: 1, partOfName: 2, misspelt: 3, notByName: 4 } as const;

function claimOf(query: NameQuery, named: Named | undefined, isMine: boolean | undefined): number {
  const match = named && matchName(query, spellOut(named), true);
  if (!match) return CLAIM.notByName;
  if (match.typos > 0) return CLAIM.misspelt;
  if (match.tier <= TIER.exact) return CLAIM.wholeName;
  return isMine && match.endsWord ? CLAIM.wordOfMine : CLAIM.partOfName;
}

/**
 * The keyboard hides all but the first section, so that is the one likeliest to be meant. The
 * grades are coarse, so that sections do not trade places on every letter.
 */
export function sectionOrder(answer: Answer): readonly SearchKind[] {
  const kinds = SEARCH_KINDS.filter((kind) => answer[kind].length > 0);
  const query = kinds.length > 1 && parseQuery(answer.text);
  if (!query) return kinds;
  const [[festival], [artist], [person]] = [answer.festivals, answer.artists, answer.people];
  const claims = {
    festivals: claimOf(
      query,
      festival && { ...festival, year: festival.startDate?.slice(0, 4) },
      festival && festival.friendsGoing > 0,
    ),
    artists: claimOf(query, artist, artist?.following),
    people: claimOf(
      query,
      person && { name: person.displayName, handle: person.handle },
      person?.relationship === "friend",
    ),
  };
  return kinds.sort((a, b) => claims[a] - claims[b]);
}
