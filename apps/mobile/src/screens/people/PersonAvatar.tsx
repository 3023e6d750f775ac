import type { Person } from "@festival/shared/contract/people";
import { hueFor } from "@festival/shared/hues";
import { usePhoto } from "../../offline/photos/use-photo";
import { Avatar } from "../../ui/Avatar";

export type AvatarPerson = Pick<Person, "id" | "displayName" | "avatarUrl">;

/** The same for one person on every screen, whatever they call themselves. */
export const personHue = ({ id }: Pick<Person, "id">): string => hueFor(id);

export function PersonAvatar({ person, size }: { person: AvatarPerson; size?: number }) {
  const uri = usePhoto(person.avatarUrl, "thumbnail");
  return (
    <Avatar
      name={person.displayName}
      hue={personHue(person)}
      size={size}
      photo={uri ? { uri } : null}
    />
  );
}
