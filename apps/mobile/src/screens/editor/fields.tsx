import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "../../ui/Chip";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { GenrePicker } from "../genres/GenrePicker";

interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** For dates, times, coordinates and codes: digits and signs, with nothing corrected. */
export const CODE_INPUT = {
  keyboardType: "numbers-and-punctuation",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export const DATE_INPUT = { ...CODE_INPUT, placeholder: "YYYY-MM-DD" } as const;

export function SwitchField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...words
}: Bound<Values, Parsed> & { title: string; subtitle?: string }) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.flush}>
      <SwitchRow {...words} value={field.value} onChange={field.onChange} />
    </View>
  );
}

interface ChoiceFieldProps {
  /** Without one, the chips are shortcuts for a text field, which shows the error. */
  label?: string;
  options: readonly { value: string; label: string }[];
}

export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  options,
}: Bound<Values, Parsed> & ChoiceFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      {label && <SectionHeading quiet title={label} />}
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipRow>
      {label && fieldState.error && (
        <Text variant="caption" tone="danger" role="alert">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}

export function GenresField<Values extends FieldValues, Parsed>(bound: Bound<Values, Parsed>) {
  const { field } = useController(bound);
  return (
    <View>
      <SectionHeading quiet title="Genres" />
      <GenrePicker value={field.value} onChange={field.onChange} />
    </View>
  );
}

/** Two fields side by side. */
export const pair = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  half: { flex: 1 },
});

const styles = StyleSheet.create({ flush: { marginHorizontal: -space.lg } });
