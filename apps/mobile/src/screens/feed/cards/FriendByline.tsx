import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import type { Person } from "@festival/shared/contract/people";
import { router } from "expo-router";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { Span } from "../../../ui/Text";
import { Age, BYLINE_AVATAR_SIZE, Byline } from "../../people/Byline";
import { openFestivalAction } from "../../people/open-festival-action";
import { PersonAvatar } from "../../people/PersonAvatar";
import { PersonMenu } from "../../people/PersonMenu";
import { firstName } from "../../people/people-text";

interface FriendBylineProps {
  person: Person;
  at: string;
  /** The menu offers to open it. */
  festival?: FestivalBrief;
  /** Comes before the age of the card. */
  detail?: string;
  /** Follows their name. */
  children: ReactNode;
  /** Opens their profile unless given. */
  onPress?(): void;
}

export function FriendByline({
  person,
  at,
  festival,
  detail,
  children,
  onPress,
}: FriendBylineProps) {
  const openProfile = () => router.push(`/person/${person.id}`);
  return (
    <Byline
      face={<PersonAvatar person={person} size={BYLINE_AVATAR_SIZE} />}
      caption={
        <>
          {detail && `${detail} · `}
          <Age of={at} />
        </>
      }
      onPress={onPress ?? openProfile}
      menu={
        <PersonMenu
          person={person}
          relationship="friend"
          actions={[
            ...(festival ? [openFestivalAction(festival)] : []),
            { label: "View profile", icon: User, onPress: openProfile },
          ]}
        />
      }
    >
      <Span bold>{firstName(person)}</Span>
      {children}
    </Byline>
  );
}
