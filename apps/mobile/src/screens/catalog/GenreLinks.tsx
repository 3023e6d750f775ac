import { genreLabel } from "@festival/shared/genres";
import { router } from "expo-router";
import { Chip, ChipRow } from "../../ui/Chip";

/** Each genre opens Discover on its festivals. */
export function GenreLinks({ genres }: { genres: readonly string[] }) {
  return (
    <ChipRow wrap>
      {genres.map((genre) => (
        <Chip
          key={genre}
          label={genreLabel(genre)}
          accessibilityHint="Shows festivals of this genre"
          onPress={() => router.dismissTo(`/?genres=${encodeURIComponent(genre)}`)}
        />
      ))}
    </ChipRow>
  );
}
