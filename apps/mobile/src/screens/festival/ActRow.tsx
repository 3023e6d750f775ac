import { formatDay, formatTimeRange } from "@festival/shared/time/format";
import { Tag } from "../../ui/Tag";
import { ArtistRow } from "../catalog/ArtistRow";
import { genresText, joinFacts } from "../catalog/festival-text";
import { SetRow } from "../sets/SetRow";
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

  if (act.kind === "artist") {
    const { artist } = act;
    return <ArtistRow artist={artist} subtitle={joinFacts([day, genresText(artist.genres, 2)])} />;
  }
  const { set, stage } = act;
  return (
    <SetRow
      set={set}
      title={set.billing}
      subtitle={joinFacts([day, formatTimeRange(set, timezone), alone && stage?.name])}
      tag={isFollowed && <Tag label="Following" />}
      onPress={set.artistIds.length > 0 ? () => onOpenArtists(set.artistIds) : undefined}
    />
  );
}
