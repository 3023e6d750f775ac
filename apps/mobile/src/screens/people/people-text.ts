import type { Person } from "@festival/shared/contract/people";
import { countText } from "../catalog/festival-text";

type Named = Pick<Person, "displayName">;

export const firstName = ({ displayName }: Named): string => displayName.trim().split(/\s+/)[0]!;

/** ["Ana", "Sam", "3 others"]. Two people with one first name keep their whole names. */
export function peopleParts(people: readonly Named[], count = people.length): string[] {
  const named = people.slice(0, count <= 3 ? 3 : 2);
  const names = named.map((person) =>
    named.some((other) => other !== person && firstName(other) === firstName(person))
      ? person.displayName
      : firstName(person),
  );
  const others = count - named.length;
  return others > 0 ? [...names, countText(others, "other")] : names;
}

/** What comes before the part at `position` in a list of `length`. */
export const joinerAt = (position: number, length: number): string =>
  position === 0 ? "" : position === length - 1 ? " and " : ", ";

/** "Ana", "Ana and Sam", "Ana, Sam and Mei", "Ana, Sam and 3 others" */
export const peopleText = (people: readonly Named[], count = people.length): string =>
  peopleParts(people, count)
    .map((part, position, parts) => joinerAt(position, parts.length) + part)
    .join("");

export const isOrAre = (count: number): string => (count === 1 ? "is" : "are");

export const mutualText = (count: number): string => countText(count, "mutual friend");
