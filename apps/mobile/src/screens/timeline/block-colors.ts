import { blend, type Theme } from "../../ui/theme";

/** `solid` stands out among `plain` blocks; `faded` is over or cancelled. */
export type Ground = "plain" | "tinted" | "solid" | "faded";
/** `overlap` would be a clash if it were picked. */
export type Outline = "clash" | "overlap" | "highlight";

type Part =
  "ground" | "border" | "stripe" | "title" | "caption" | "star" | "mark" | "action" | "elapsed";

export function blockColors(
  { colors, tint }: Theme,
  hue: string,
  ground: Ground,
  outline: Outline | undefined,
): Record<Part, string> {
  const { fill, onFill, wash } = tint(hue);
  // The clash colour cannot be read on a full hue.
  if (ground === "solid" && outline !== "clash") {
    const words = { title: onFill, caption: onFill, star: onFill, mark: onFill, action: onFill };
    return { ground: fill, border: fill, stripe: fill, elapsed: "transparent", ...words };
  }
  const isTinted = ground === "tinted" || ground === "solid";
  const outlines = {
    clash: colors.danger,
    overlap: colors.fieldOutline,
    highlight: colors.accentText,
    none: isTinted ? blend(wash, fill, 0.25) : colors.border,
  };
  return {
    ground: isTinted ? wash : ground === "faded" ? colors.page : colors.card,
    border: outlines[outline ?? "none"],
    stripe: ground === "faded" ? blend(colors.card, fill, 0.4) : fill,
    title: ground === "faded" ? colors.quiet : colors.text,
    caption: colors.quiet,
    star: colors.accentText,
    mark: outline === "clash" ? colors.danger : colors.accentText,
    action: colors.accentText,
    elapsed: `${colors.page}80`,
  };
}
