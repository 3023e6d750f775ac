import type { FoundArtist, FoundFestival, FoundPerson } from "@festival/shared/contract/search";
import { type Href, router } from "expo-router";
import { memo, use } from "react";
import { useApi } from "../../api/use-api";
import { Avatar } from "../../ui/Avatar";
import { ListRow } from "../../ui/ListRow";
import { FestivalRow } from "../catalog/FestivalRow";
import { FollowButton } from "../catalog/FollowButton";
import { countText, datesText, joinFacts, placeText } from "../catalog/festival-text";
import { FriendButton } from "../people/FriendButton";
import { PersonRow } from "../people/PersonRow";
import { Marked, Matched, SearchedText } from "./Marked";
import { artistText, labelThatMatched, personText } from "./row-text";
import { SetChips } from "./SetChips";
import type { StoredCatalog } from "./stored-catalog";

interface RowProps<Found> {
  found: Found;
  /** Given the words that would find this row again. */
  onOpen(words: string): void;
}

const opening = (href: Href, words: string, onOpen: (words: string) => void) => () => {
  onOpen(words);
  router.push(href);
};

/** Dates and place, then why it is listed if its name does not say, and friends going. */
export function FestivalSubtitle({ found }: { found: FoundFestival }) {
  const text = use(SearchedText);
  const { name, city, venueName, aliases, featuring, friendsGoing } = found;
  const matched = labelThatMatched(text, name, [
    city,
    ...aliases,
    ...(venueName ? [venueName] : []),
  ]);
  const reason = matched === city ? undefined : (matched ?? featuring);
  const friends = friendsGoing > 0 && `${countText(friendsGoing, "friend")} going`;
  return (
    <>
      {datesText(found, { nowMs: useApi().now() })}
      {" · "}
      <Marked label={placeText(found)} text={matched === city ? text : ""} />
      {reason || friends ? "\n" : ""}
      {reason && !matched ? "With " : ""}
      {reason ? <Marked label={reason} text={text} /> : null}
      {friends ? `${reason ? " · " : ""}${friends}` : ""}
    </>
  );
}

export const FestivalResult = memo(function FestivalResult({
  found,
  onOpen,
}: RowProps<FoundFestival>) {
  return (
    <FestivalRow
      festival={found}
      title={<Matched label={found.name} />}
      subtitle={<FestivalSubtitle found={found} />}
      onPress={opening(`/festival/${found.id}`, found.name, onOpen)}
    />
  );
});

function MatchedAlias({ found: { name, aliases } }: { found: FoundArtist }) {
  const text = use(SearchedText);
  const alias = labelThatMatched(text, name, aliases);
  if (!alias) return null;
  return (
    <>
      Also known as <Marked label={alias} text={text} />
      {"\n"}
    </>
  );
}

export const ArtistResult = memo(function ArtistResult({
  found,
  onOpen,
  catalog,
}: RowProps<FoundArtist> & { catalog: StoredCatalog | undefined }) {
  const { id, name, mbid, genres, aliases, isSample } = found;
  const about = joinFacts([isSample && "Sample", artistText(found)]) || "No dates announced";
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={<Matched label={name} />}
        subtitle={
          <>
            {aliases.length > 0 && <MatchedAlias found={found} />}
            {about}
          </>
        }
        trailing={<FollowButton artist={{ id, name, mbid, genres, aliases, isSample }} />}
        onPress={opening(`/artist/${id}`, name, onOpen)}
      />
      {catalog && <SetChips artist={found} catalog={catalog} />}
    </>
  );
});

export const PersonResult = memo(function PersonResult({ found, onOpen }: RowProps<FoundPerson>) {
  const { id, displayName, handle, relationship, friendshipId, isSample } = found;
  const text = use(SearchedText);
  const isByHandle = text.startsWith("@") || labelThatMatched(text, displayName, [handle]);
  const about = joinFacts([isSample && "Sample", personText(found)]);
  return (
    <PersonRow
      person={found}
      title={<Marked label={displayName} text={isByHandle ? "" : text} />}
      subtitle={
        <>
          @<Marked label={handle} text={isByHandle ? text : ""} />
          {about && ` · ${about}`}
        </>
      }
      detail={null}
      trailing={
        relationship !== "friend" && (
          <FriendButton person={found} relationship={relationship} friendshipId={friendshipId} />
        )
      }
      onPress={opening(`/person/${id}`, `@${handle}`, onOpen)}
    />
  );
});
