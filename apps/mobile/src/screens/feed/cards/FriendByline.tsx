import type { Person } from "@festival/shared/contract/people";
import { router } from "expo-router";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { Span } from "../../../ui/Text";
import { Age, BYLINE_AVATAR_SIZE, Byline } from "../../people/Byline";
import { PersonAvatar } from "../../people/PersonAvatar";
import { PersonMenu } from "../../people/PersonMenu";
import { firstName } from "../../people/people-text";

interface FriendBylineProps {
  person: Person;
  at: string;
  /** Follows their name. */
  children: ReactNode;
  /** Opens their profile unless given. */
  onPress?(): void;
}

export function FriendByline({ person, at, children, onPress }: FriendBylineProps) {
  const openProfile = () => router.push(`/person/${person.id}`);
  return (
    <Byline
      face={<PersonAvatar person={person} size={BYLINE_AVATAR_SIZE} />}
      caption={<Age of={at} />}
      onPress={onPress ?? openProfile}
      menu={
        <PersonMenu
          person={person}
          relationship="friend"
          actions={[{ label: "View profile", icon: User, onPress: openProfile }]}
        />
      }
    >
      <Span bold>{firstName(person)}</Span>
      {children}
    </Byline>
  );
}
