import { listSuggestions } from "@festival/shared/contract/friends";
import { listSearchIdeas, type SearchKind } from "@festival/shared/contract/search";
import { useMemo } from "react";
import { useRead } from "../../api/use-read";
import { type Answer, NOTHING_FOUND } from "./search-answer";

const MOST_PEOPLE = 10;
const STRANGER = { relationship: "none", friendshipId: null, alsoAt: null } as const;

/** What a tab offers before anything is typed. */
export function useIdeas(kind: SearchKind | undefined): { ideas: Answer; isPending: boolean } {
  const isPeople = kind === "people";
  const catalog = useRead(listSearchIdeas);
  const people = useRead(listSuggestions, { query: { limit: MOST_PEOPLE } }, { enabled: isPeople });
  const ideas = useMemo(() => {
    if (!kind) return { ...NOTHING_FOUND, ...catalog.data };
    const strangers = people.data?.items.map((person) => ({ ...person, ...STRANGER }));
    return { ...NOTHING_FOUND, [kind]: { ...catalog.data, people: strangers }[kind] ?? [] };
  }, [kind, catalog.data, people.data]);
  return { ideas, isPending: (isPeople ? people : catalog).isPending };
}
