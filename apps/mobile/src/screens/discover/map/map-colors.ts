/** Apart from the theme, because the script that makes the sea tiles reads them too. */
export const MAP_COLORS = {
  dark: { sea: "#0F1620", land: "#27272F", border: "#4A4A57" },
  light: { sea: "#D5E4EF", land: "#FAF9F6", border: "#B9B5AB" },
} as const;
