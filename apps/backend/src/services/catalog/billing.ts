import { foldName } from "@festival/shared/names/fold";

/** Anything longer is the title of a talk or a show, and would only clutter the artist list. */
const LONGEST_ARTIST_NAME = 80;

const HOST_PREFIX = /^.*\b(?:takeover|presents|showcase) ?: /i;
const SHARED_SLOT = / (?:b[2-9]b|f2f|back[ -](?:2|to)[ -]back|feat\.?|ft\.?|featuring) /i;
const PERFORMANCE_NOTE =
  / ?[([][^()[\]]*\b(?:live|set|dj|acoustic|a\/?v|takeover|presents)\b[^()[\]]*[)\]]$| (?:- )?dj[ -]set$| - live$/i;
const PLACEHOLDER =
  /^(?:(?:more )?(?:tb[acd]|t b [acd]|to be (?:announced|confirmed))|(?:(?:very )?special|secret|surprise|mystery) (?:guests?|acts?|set|headliner)|guests?|dj set)$/;

const isPlaceholder = (name: string): boolean =>
  /^[?\s–—-]*$/.test(name) || PLACEHOLDER.test(foldName(name));

/** True for "TBA" and the like: a slot whose act is not named yet. */
export const isUnnamed = (billing: string): boolean =>
  isPlaceholder(billing.replace(PERFORMANCE_NOTE, ""));

/** The artists in a billing: two for "A b2b B", A for "A (DJ set)", none for "TBA". */
export function artistsInBilling(billing: string): string[] {
  return billing
    .replace(HOST_PREFIX, "")
    .split(SHARED_SLOT)
    .map((name) => name.trim().replace(PERFORMANCE_NOTE, ""))
    .filter((name) => name.length <= LONGEST_ARTIST_NAME && !isPlaceholder(name));
}
