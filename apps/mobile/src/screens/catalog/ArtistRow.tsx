import type { Artist } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import type { ComponentProps } from "react";
import { Avatar } from "../../ui/Avatar";
import { ListRow } from "../../ui/ListRow";
import { FollowButton } from "./FollowButton";
import { genresText } from "./festival-text";

interface ArtistRowProps extends Partial<ComponentProps<typeof ListRow>> {
  artist: Artist;
}

/** Opens the artist, beside a button to follow them. Any of `ListRow`'s props replaces its default. */
export function ArtistRow({ artist, ...row }: ArtistRowProps) {
  return (
    <ListRow
      leading={<Avatar name={artist.name} size={40} />}
      title={artist.name}
      subtitle={genresText(artist.genres, 2)}
      trailing={<FollowButton artist={artist} />}
      onPress={() => router.push(`/artist/${artist.id}`)}
      {...row}
    />
  );
}
