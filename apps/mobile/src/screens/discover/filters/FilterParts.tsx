import type { ComponentProps } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { tick } from "../../../device/haptics";
import { Chip } from "../../../ui/Chip";
import { space } from "../../../ui/metrics";
import { Text } from "../../../ui/Text";
import { numberText } from "../../catalog/festival-text";

export function FilterSection({
  title,
  children,
  onLayout,
}: { title: string } & Pick<ViewProps, "children" | "onLayout">) {
  return (
    <View role="group" aria-label={title} onLayout={onLayout} style={styles.section}>
      <Text role="heading" {...{ "aria-level": 3 }} variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface OptionProps extends ComponentProps<typeof Chip> {
  count: number | undefined;
  selected: boolean;
  onPress(): void;
}

/** A choice with what it would match. One that matches nothing is faded, unless it is chosen. */
export function Option({ label, count, onPress, ...chip }: OptionProps) {
  return (
    <Chip
      label={label}
      {...(count !== undefined && {
        detail: `(${numberText(count)})`,
        "aria-label": `${label} (${numberText(count)})`,
      })}
      disabled={count === 0 && !chip.selected}
      onPress={() => {
        tick();
        onPress();
      }}
      {...chip}
    />
  );
}

/** Undefined until there are counts, and zero for a value that they leave out. */
export const countIn = (tally: Record<string, number> | undefined, value: string) =>
  tally && (tally[value] ?? 0);

const styles = StyleSheet.create({
  section: { gap: space.xs, paddingTop: space.sm },
  title: { marginBottom: space.xs },
});
