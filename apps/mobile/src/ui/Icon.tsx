import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { colorOfTone, type Tone } from "./Text";
import { useTheme } from "./use-theme";

/** Import each by its path, so that only it is bundled: `lucide-react-native/icons/star`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  color?: string;
  filled?: boolean;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export const Icon = memo(function Icon({
  icon: Drawing,
  size = 20,
  tone = "plain",
  color,
  filled,
  label,
}: IconProps) {
  const theme = useTheme();
  const stroke = color ?? colorOfTone(theme, tone);
  return (
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
    >
      <Drawing size={size} color={stroke} fill={filled ? stroke : "none"} />
    </View>
  );
});
