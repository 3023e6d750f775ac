import type { Artist } from "@festival/shared/contract/catalog";
import { getArtist } from "@festival/shared/contract/discover";
import { artistForm, createArtist, editArtist } from "@festival/shared/contract/editor";
import { useApi } from "../../api/use-api";
import { FormField } from "../../ui/FormField";
import { EditSheet } from "./EditSheet";
import { GenresField } from "./fields";

const valuesOf = (artist: Artist | undefined) => ({
  name: artist?.name ?? "",
  mbid: artist?.mbid ?? "",
  genres: artist?.genres ?? [],
  aliases: artist?.aliases.join("; ") ?? "",
});

interface ArtistSheetProps {
  artist?: Artist;
  onAdded?(artist: Pick<Artist, "id" | "name">): void;
  onClosed(): void;
}

export function ArtistSheet({ artist, onAdded, onClosed }: ArtistSheetProps) {
  const api = useApi();
  return (
    <EditSheet
      tall
      title={artist ? "Edit artist" : "New artist"}
      schema={artistForm}
      stored={artist}
      valuesOf={valuesOf}
      reload={async (stored) => stored && (await api.call(getArtist, { params: stored })).artist}
      save={async (values, basedOn) => {
        if (basedOn) return api.call(editArtist, { params: basedOn, body: { values, basedOn } });
        const { id } = await api.call(createArtist, { body: { values } });
        onAdded?.({ id, name: values.name });
      }}
      onClosed={onClosed}
    >
      {({ control }) => (
        <>
          <FormField control={control} name="name" label="Name" autoCorrect={false} />
          <FormField control={control} name="aliases" label="Other names" hint="Separate with ;" />
          <FormField
            control={control}
            name="mbid"
            label="MusicBrainz id (optional)"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <GenresField control={control} name="genres" />
        </>
      )}
    </EditSheet>
  );
}
