import { getContrast, mix, toHex } from "color2k";

export type Scheme = "light" | "dark";

export const ACCENTS = {
  amber: { label: "Amber", fill: "#F5A524", onLight: "#8A4B00" },
  rose: { label: "Rose", fill: "#FB8FC2", onLight: "#A3195B" },
  violet: { label: "Violet", fill: "#B7A1FC", onLight: "#5B35C4" },
  sky: { label: "Sky", fill: "#62BCF5", onLight: "#0B5C94" },
  mint: { label: "Mint", fill: "#4ADE9B", onLight: "#0A6640" },
} as const;
export type Accent = keyof typeof ACCENTS;

const INK = "#0E0E10";
const TEXT_CONTRAST = 4.5;

const SURFACES = {
  dark: {
    page: INK,
    card: "#17171B",
    raised: "#26262D",
    selected: "#3A3A44",
    border: "#2A2A32",
    outline: "#3C3C46",
    fieldOutline: "#6A6A76",
    text: "#F2F2F5",
    quiet: "#A6A6B1",
    danger: "#FF8A80",
    scrim: "#000000A6",
    thumb: "#FFFFFF",
  },
  light: {
    page: "#F6F5F2",
    card: "#FFFFFF",
    raised: "#EAE8E3",
    selected: "#FFFFFF",
    border: "#DDDAD3",
    outline: "#CBC7BE",
    fieldOutline: "#8B8880",
    text: "#18181B",
    quiet: "#5B5B66",
    danger: "#B3261E",
    scrim: "#18181B73",
    thumb: "#FFFFFF",
  },
} as const;

type ColorRole =
  | keyof (typeof SURFACES)[Scheme]
  | "accent"
  | "onAccent"
  | "accentText"
  | "accentWash"
  | "dangerWash";

/** One identity hue, made fit for each use in this theme. */
interface Tint {
  fill: string;
  onFill: string;
  /** A faint opaque ground; plain and quiet text stay readable on it. */
  wash: string;
  /** The hue as text on the page, a card or its wash. */
  text: string;
}

export interface Theme {
  scheme: Scheme;
  colors: Record<ColorRole, string>;
  /** Works for any colour, since editors choose stage colours freely. */
  tint(hue: string): Tint;
}

export const blend = (from: string, to: string, amount: number): string =>
  toHex(mix(from, to, amount));

export function createTheme(scheme: Scheme, accent: Accent): Theme {
  const surfaces = SURFACES[scheme];
  const { fill, onLight } = ACCENTS[accent];
  const washOf = (hue: string) => blend(surfaces.card, hue, scheme === "dark" ? 0.16 : 0.14);

  function readableOn(grounds: string[], hue: string): string {
    for (let amount = 0; amount < 1; amount += 0.05) {
      const shade = blend(hue, surfaces.text, amount);
      if (grounds.every((ground) => getContrast(shade, ground) >= TEXT_CONTRAST + 0.1))
        return shade;
    }
    return surfaces.text;
  }

  const tints = new Map<string, Tint>();
  function tint(hue: string): Tint {
    if (!tints.has(hue)) {
      const wash = washOf(hue);
      const onFill = getContrast(hue, INK) > getContrast(hue, "#FFFFFF") ? INK : "#FFFFFF";
      tints.set(hue, { fill: hue, onFill, wash, text: readableOn([wash, surfaces.raised], hue) });
    }
    return tints.get(hue)!;
  }

  return {
    scheme,
    tint,
    colors: {
      ...surfaces,
      accent: fill,
      onAccent: INK,
      accentText: scheme === "dark" ? fill : onLight,
      accentWash: washOf(fill),
      dangerWash: blend(surfaces.card, surfaces.danger, 0.12),
    },
  };
}
