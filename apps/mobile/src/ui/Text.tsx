import type { Ref } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import type { Theme } from "./theme";
import { useTheme } from "./use-theme";

const COLOR_BY_TONE = {
  plain: "text",
  quiet: "quiet",
  accent: "accentText",
  danger: "danger",
  onAccent: "onAccent",
} as const;

export type Tone = keyof typeof COLOR_BY_TONE;

export const colorOfTone = ({ colors }: Theme, tone: Tone): string => colors[COLOR_BY_TONE[tone]];

const HEADING_LEVELS: Partial<Record<Variant, number>> = { title: 1, heading: 2 };

type Variant = keyof typeof variants;

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
  /** For a tint's `text`; otherwise use `tone`. */
  color?: string;
  bold?: boolean;
  centered?: boolean;
  struck?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = "body",
  tone = "plain",
  color,
  bold,
  centered,
  struck,
  style,
  ...rest
}: TextProps) {
  const theme = useTheme();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "title" ? 1.5 : 2}
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
      style={[
        variants[variant],
        { color: color ?? colorOfTone(theme, tone) },
        bold && styles.bold,
        centered && styles.centered,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

/** A run inside a `Text`, which keeps the size and colour around it unless told otherwise. */
export function Span({
  tone,
  bold,
  struck,
  style,
  ...rest
}: Pick<TextProps, "tone" | "bold" | "struck"> & NativeTextProps) {
  const theme = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        tone && { color: colorOfTone(theme, tone) },
        bold && styles.bold,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "600", letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
});

const styles = StyleSheet.create({
  bold: { fontWeight: "600" },
  centered: { textAlign: "center" },
  struck: { textDecorationLine: "line-through" },
});
