import { Switch } from "react-native";
import type { Glyph } from "./Icon";
import { ListRow } from "./ListRow";
import { useTheme } from "./use-theme";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row toggles; screen readers and keyboards meet only the switch. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...words}
      role="none"
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          aria-label={words.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.fieldOutline, true: colors.accent }}
          thumbColor={colors.thumb}
          {...{ activeThumbColor: colors.thumb }}
        />
      }
    />
  );
}
