import type { Accent } from "../ui/theme";
import type { Launcher } from "./launcher";

function showInTab(icon: Accent): void {
  document.querySelector("link[rel=icon]")?.setAttribute("href", `/app/icon-${icon}.png`);
}

export const launcher: Launcher = {
  canChangeIcon: () => true,
  closesApp: false,
  changeIcon: async (icon) => showInTab(icon),
  restoreIcon: showInTab,
};
