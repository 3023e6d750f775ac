import { HUES } from "@festival/shared/hues";
import { getContrast } from "color2k";
import { describe, expect, it } from "vitest";
import { ACCENTS, createTheme } from "./theme";

const themes = ["light", "dark"].flatMap((scheme) =>
  Object.keys(ACCENTS).map((accent) => ({ scheme, accent, ...createTheme(scheme, accent) })),
);

const faintPairs = (inks, grounds, least = 4.5) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => getContrast(ink, ground) < least)
      .map((ground) => `${ink} on ${ground}`),
  );

describe.each(themes)("the $scheme theme in $accent", ({ colors, tint }) => {
  const surfaces = [colors.page, colors.card, colors.raised];

  it("keeps every text colour readable on every ground", () => {
    const inks = [colors.text, colors.quiet, colors.accentText, colors.danger];
    expect(faintPairs(inks, [...surfaces, colors.accentWash, colors.dangerWash])).toEqual([]);
    expect(faintPairs([colors.text], [colors.selected])).toEqual([]);
    expect(faintPairs([colors.onAccent], [colors.accent])).toEqual([]);
    expect(faintPairs([colors.fieldOutline], [colors.page, colors.card], 3)).toEqual([]);
  });

  it("makes any hue readable, even one that an editor chose badly", () => {
    for (const hue of [...Object.values(HUES), "#000000", "#FFFFFF", "#FFFF00", "#0000FF"]) {
      const { fill, onFill, wash, text } = tint(hue);
      expect(faintPairs([text], [...surfaces, wash])).toEqual([]);
      expect(faintPairs([colors.text, colors.quiet, colors.danger], [wash])).toEqual([]);
      expect(faintPairs([onFill], [fill])).toEqual([]);
    }
  });
});
