import type { SearchKind, SearchResults } from "@festival/shared/contract/search";

/** Results, with the text that they answer, which may be a keystroke behind the field. */
export type Answer = Pick<SearchResults, SearchKind> & { text: string };

export const NOTHING_FOUND: Answer = { text: "", festivals: [], artists: [], people: [] };

export const countOf = ({ festivals, artists, people }: Answer): number =>
  festivals.length + artists.length + people.length;
