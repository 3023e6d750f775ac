import { StyleSheet, View } from "react-native";
import { type Glyph, Icon } from "../../ui/Icon";
import { radius } from "../../ui/metrics";
import { useTheme } from "../../ui/use-theme";
import { BYLINE_AVATAR_SIZE } from "./Byline";

interface IconFaceProps {
  icon: Glyph;
  hue: string;
  size?: number;
}

/** Stands where an avatar would, for something that no person did. */
export function IconFace({ icon, hue, size = BYLINE_AVATAR_SIZE }: IconFaceProps) {
  const { wash, text } = useTheme().tint(hue);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: wash }]}>
      <Icon icon={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
