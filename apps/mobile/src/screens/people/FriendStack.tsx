import { AvatarStack } from "../../ui/Avatar";
import { type AvatarPerson, PersonAvatar } from "./PersonAvatar";
import { peopleText } from "./people-text";

interface FriendStackProps {
  people: readonly AvatarPerson[];
  /** How many there are in all, when `people` is only the first few. */
  count?: number;
  most?: number;
  size?: number;
  /** The colour behind the stack, if not a card's. */
  ground?: string;
  /** For a stack with no names beside it: adds "+2", and names the people to screen readers. */
  standalone?: boolean;
}

export function FriendStack({
  people,
  count = people.length,
  most = 3,
  size = 24,
  ground,
  standalone,
}: FriendStackProps) {
  const shown = people.slice(0, most);
  if (shown.length === 0) return null;
  return (
    <AvatarStack
      ground={ground}
      {...(standalone && { more: count - shown.length, label: peopleText(people, count) })}
    >
      {shown.map((person) => (
        <PersonAvatar key={person.id} person={person} size={size} />
      ))}
    </AvatarStack>
  );
}
