import { formatDay, formatTimeRange } from "@festival/shared/time/format";
import { router } from "expo-router";
import { Avatar } from "../../ui/Avatar";
import { ListRow } from "../../ui/ListRow";
import { Tag } from "../../ui/Tag";
import { FollowButton } from "../catalog/FollowButton";
import { genresText } from "../catalog/festival-text";
import { SetRow } from "../catalog/SetRow";
import { type Act, NO_DAY } from "./lineup-items";

interface ActRowProps {
  act: Act;
  timezone: string;
  /** For a row that is not under its day and stage. */
  alone?: boolean;
  isFollowed?: boolean;
  onOpenArtists(artistIds: string[]): void;
}

export function ActRow({ act, timezone, alone, isFollowed, onOpenArtists }: ActRowProps) {
  const day = alone && act.day !== NO_DAY && formatDay(act.day);
  const line = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(" · ");
  if (act.kind === "artist") {
    const { artist } = act;
    return (
      <ListRow
        leading={<Avatar name={artist.name} size={40} />}
        title={artist.name}
        subtitle={line(day, genresText(artist.genres, 2))}
        trailing={<FollowButton artist={artist} />}
        onPress={() => router.push(`/artist/${artist.id}`)}
      />
    );
  }
  const { set, stage } = act;
  return (
    <SetRow
      set={set}
      title={set.billing}
      subtitle={line(day, formatTimeRange(set, timezone), alone && stage?.name)}
      tag={isFollowed && <Tag label="Following" />}
      onPress={set.artistIds.length > 0 ? () => onOpenArtists(set.artistIds) : undefined}
    />
  );
}
