import { GENRE_FAMILIES, genreFamily, genreLabel } from "@festival/shared/genres";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ChipRow } from "../../../ui/Chip";
import { space } from "../../../ui/metrics";
import { Text } from "../../../ui/Text";
import { useTheme } from "../../../ui/use-theme";
import { genreHue } from "../../catalog/genre-hue";
import { countIn, FilterSection, Option } from "./FilterParts";
import { type FilterPartProps, genreToggled, withGroup } from "./view-edits";

/** Families first. Choosing one opens its members, to narrow it down. */
export function GenreFilter({ view, counts, onChange }: FilterPartProps) {
  const { tint } = useTheme();
  const chosen = view.genres ?? [];
  const [lastTouched, setLastTouched] = useState<string>();
  const isOpen = (family: string) =>
    family === lastTouched || chosen.some((genre) => genreFamily(genre) === family);
  const isOffered = (genre: string) =>
    chosen.includes(genre) || countIn(counts?.genres, genre) !== 0;

  const optionFor = (genre: string) => (
    <Option
      key={genre}
      label={genreLabel(genre)}
      count={countIn(counts?.genres, genre)}
      selected={chosen.includes(genre)}
      onPress={() => {
        setLastTouched(genre === genreFamily(genre) ? undefined : genreFamily(genre));
        onChange(withGroup(view, "genres", { genres: genreToggled(chosen, genre) }));
      }}
    />
  );

  return (
    <FilterSection title="Genres">
      <ChipRow wrap>{GENRE_FAMILIES.map(({ id }) => optionFor(id))}</ChipRow>
      {GENRE_FAMILIES.filter(({ id, members }) => isOpen(id) && members.some(isOffered)).map(
        ({ id, label, members }) => {
          const { fill, text } = tint(genreHue({ genres: [id], name: label }));
          return (
            <View key={id} style={[styles.members, { borderColor: fill }]}>
              <Text variant="caption" bold color={text}>
                Within {label}
              </Text>
              <ChipRow wrap>{members.filter(isOffered).map(optionFor)}</ChipRow>
            </View>
          );
        },
      )}
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  members: { marginTop: space.xs, paddingLeft: space.md, borderLeftWidth: 3 },
});
