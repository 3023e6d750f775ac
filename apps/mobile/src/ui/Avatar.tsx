import { hueFor } from "@festival/shared/hues";
import { Image, type ImageSource } from "expo-image";
import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "./metrics";
import { Text } from "./Text";
import { useTheme } from "./use-theme";

interface AvatarProps {
  name: string;
  /** Defaults to a hue that follows from the name. */
  hue?: string;
  size?: number;
  /** Covers the initials once it has loaded. */
  photo?: ImageSource | null;
}

function initialsOf(name: string, count: number): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.slice(0, count).join("") || ([...name][0] ?? "")).toUpperCase();
}

/** Hidden from screen readers: the name belongs in the text beside it. */
export function Avatar({ name, hue = hueFor(name), size = 44, photo }: AvatarProps) {
  const { fill, onFill } = useTheme().tint(hue);
  const isSmall = size < 40;
  const fontSize = Math.round(size * (isSmall ? 0.44 : 0.38));
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        color={onFill}
        allowFontScaling={false}
        style={[styles.initials, { fontSize, lineHeight: size }]}
      >
        {initialsOf(name, isSmall ? 1 : 2)}
      </Text>
      {photo && <Image source={photo} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

interface AvatarStackProps {
  /** Avatars of one size, about 24. */
  children: ReactNode;
  /** How many more there are than shown. */
  more?: number;
  /** The colour behind the stack, if not a card's. */
  ground?: string;
  /** For screen readers, when no text beside the stack names the people. */
  label?: string;
}

export function AvatarStack({ children, more = 0, ground, label }: AvatarStackProps) {
  const { colors } = useTheme();
  return (
    <View
      style={styles.stack}
      {...(label && { accessible: true, role: "img", "aria-label": label })}
    >
      {Children.map(Children.toArray(children), (avatar, position) => (
        <View
          style={[
            styles.ring,
            { borderColor: ground ?? colors.card },
            position > 0 && styles.overlapping,
          ]}
        >
          {avatar}
        </View>
      ))}
      {more > 0 && (
        <Text variant="micro" tone="quiet" style={styles.more}>
          +{more}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: "center", overflow: "hidden" },
  initials: { fontWeight: "700" },
  stack: { flexDirection: "row", alignItems: "center" },
  ring: { borderWidth: 1.5, borderRadius: radius.pill },
  overlapping: { marginLeft: -5 },
  more: { marginLeft: space.xs },
});
