import { GENRE_FAMILIES, genreLabel } from "@festival/shared/genres";
import { View } from "react-native";
import { tick } from "../../device/haptics";
import { Chip, ChipRow } from "../../ui/Chip";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";

interface GenrePickerProps {
  value: readonly string[];
  onChange(genres: string[]): void;
}

/** The families first; choosing one offers its own genres below. */
export function GenrePicker({ value, onChange }: GenrePickerProps) {
  function chip(id: string) {
    const isChosen = value.includes(id);
    function toggle() {
      tick();
      onChange(isChosen ? value.filter((other) => other !== id) : [...value, id]);
    }
    return <Chip key={id} label={genreLabel(id)} selected={isChosen} onPress={toggle} />;
  }

  const opened = GENRE_FAMILIES.filter(
    ({ id, members }) =>
      members.length > 0 && [id, ...members].some((each) => value.includes(each)),
  );
  return (
    <View style={{ gap: space.md }}>
      <ChipRow wrap>{GENRE_FAMILIES.map(({ id }) => chip(id))}</ChipRow>
      {opened.map(({ id, label, members }) => (
        <View key={id}>
          <SectionHeading quiet title={`More in ${label}`} />
          <ChipRow wrap>{members.map(chip)}</ChipRow>
        </View>
      ))}
    </View>
  );
}
