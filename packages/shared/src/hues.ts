/** The identity hues of stages, avatars and genre families. */
export const HUES = {
  violet: "#A78BFA",
  green: "#3DD68C",
  blue: "#4CA7E8",
  pink: "#F472B6",
  tan: "#D4B896",
  teal: "#2DD4BF",
  lime: "#A3D95A",
  indigo: "#818CF8",
} as const;

const HUE_VALUES = Object.values(HUES);

/** Neighbouring positions get different hues. */
export const hueAt = (position: number): string => HUE_VALUES[position % HUE_VALUES.length]!;

/** The same key always gets the same hue. */
export function hueFor(key: string): string {
  let hash = 0;
  for (const character of key) hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  return hueAt(hash);
}
