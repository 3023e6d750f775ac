import type { CardOf } from "@festival/shared/contract/feed";
import { router } from "expo-router";
import { Fragment, useState } from "react";
import { ActionSheet } from "../../../ui/ActionSheet";
import { Card } from "../../../ui/Card";
import { Span } from "../../../ui/Text";
import { Age, BYLINE_AVATAR_SIZE, Byline } from "../../people/Byline";
import { cardStyles } from "../../people/card-styles";
import { FriendStack } from "../../people/FriendStack";
import { PersonAvatar } from "../../people/PersonAvatar";
import { isOrAre, joinerAt, peopleParts } from "../../people/people-text";
import { AttendChip, FestivalLine } from "./FestivalLine";

export function GoingCard({ card }: { card: CardOf<"going"> }) {
  const { festival, going, goingCount, interested, interestedCount } = card;
  const [isListing, setListing] = useState(false);
  const everyone = [...going, ...interested];
  const only = everyone.length === 1 ? everyone[0] : undefined;
  const isAnyoneGoing = going.length > 0;
  const count = isAnyoneGoing ? goingCount : interestedCount;
  const names = peopleParts(isAnyoneGoing ? going : interested, count);
  const unnamedCount = goingCount + interestedCount - everyone.length;

  const people = everyone.map((person, position) => ({
    label: person.displayName,
    subtitle: `@${person.handle} · ${position < going.length ? "Going" : "Interested"}`,
    onPress: () => router.push(`/person/${person.id}`),
  }));
  const others = {
    label: `${unnamedCount} more`,
    onPress: () => router.push(`/festival/${festival.id}`),
  };

  return (
    <Card testID="going-card" style={cardStyles.card}>
      <Byline
        face={
          only ? (
            <PersonAvatar person={only} size={BYLINE_AVATAR_SIZE} />
          ) : (
            <FriendStack people={everyone} size={26} />
          )
        }
        caption={
          <>
            {isAnyoneGoing &&
              interestedCount > 0 &&
              `${interestedCount} ${isOrAre(interestedCount)} interested · `}
            <Age of={card.at} />
          </>
        }
        onPress={only ? people[0]!.onPress : () => setListing(true)}
      >
        {names.map((name, position) => (
          <Fragment key={position}>
            {joinerAt(position, names.length)}
            <Span bold>{name}</Span>
          </Fragment>
        ))}
        {` ${isOrAre(count)} ${isAnyoneGoing ? "going" : "interested"}`}
      </Byline>
      <FestivalLine
        festival={festival}
        action={<AttendChip festival={festival} status="going" />}
      />
      <ActionSheet
        open={isListing}
        onClose={() => setListing(false)}
        title={`Friends at ${festival.name}`}
        actions={unnamedCount > 0 ? [...people, others] : people}
      />
    </Card>
  );
}
