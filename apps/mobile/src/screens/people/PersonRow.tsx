import type { Person } from "@festival/shared/contract/people";
import { router } from "expo-router";
import type { ComponentProps } from "react";
import { ListRow } from "../../ui/ListRow";
import { joinFacts } from "../catalog/festival-text";
import { PersonAvatar } from "./PersonAvatar";

interface PersonRowProps extends Partial<ComponentProps<typeof ListRow>> {
  person: Person;
  /** Follows the handle, as in "@ana · 3 mutual friends". */
  note?: string | false;
}

/** A row that opens the person's profile. Any of `ListRow`'s props replaces its default. */
export function PersonRow({ person, note, ...row }: PersonRowProps) {
  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={person.displayName}
      subtitle={joinFacts([`@${person.handle}`, note, person.isSample && "Sample"])}
      onPress={() => router.push(`/person/${person.id}`)}
      {...row}
    />
  );
}
