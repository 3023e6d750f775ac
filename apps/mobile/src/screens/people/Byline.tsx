import { formatAge } from "@festival/shared/time/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../api/use-now";
import { space, TARGET_SIZE } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

export const BYLINE_AVATAR_SIZE = 36;

interface BylineProps {
  /** An avatar, a stack of them or an icon. */
  face: ReactNode;
  /** The sentence, with `Span`s for its names. */
  children: ReactNode;
  caption: ReactNode;
  onPress?(): void;
  /** A `PersonMenu`. */
  menu?: ReactNode;
}

/** The top of a card: who did what, and when. */
export function Byline({ face, children, caption, onPress, menu }: BylineProps) {
  const Frame = onPress ? Touchable : View;
  return (
    <View style={styles.byline}>
      <Frame style={styles.main} {...(onPress && { onPress })}>
        {face}
        <View style={styles.words}>
          <Text numberOfLines={4}>{children}</Text>
          <Text variant="caption" tone="quiet">
            {caption}
          </Text>
        </View>
      </Frame>
      {menu && <View style={styles.menu}>{menu}</View>}
    </View>
  );
}

/** "12 min ago", kept up to date. It belongs inside a `Text`. */
export const Age = ({ of }: { of: string }): string => formatAge(of, useNow());

const styles = StyleSheet.create({
  byline: { flexDirection: "row", alignItems: "flex-start" },
  main: {
    flex: 1,
    minHeight: TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  words: { flex: 1, paddingVertical: 2 },
  menu: { marginRight: -space.md, marginLeft: -space.xs },
});
