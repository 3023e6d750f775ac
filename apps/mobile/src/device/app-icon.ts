import { requireOptionalNativeModule } from "expo";
import { BackHandler, Platform } from "react-native";
import type { Accent } from "../ui/theme";
import type { Launcher } from "./launcher";

type IconLibrary = { setAlternateAppIcon(name: string | null): Promise<unknown> };

/** The native names are capitalised; the standard icon has none. */
const nativeName = (icon: Accent): string | null =>
  icon === "amber" ? null : icon.charAt(0).toUpperCase() + icon.slice(1);

export const launcher: Launcher = {
  // Expo Go lacks the module, and its library throws when imported without it.
  canChangeIcon: () =>
    Boolean(requireOptionalNativeModule("ExpoAlternateAppIcons")?.supportsAlternateIcons),
  closesApp: Platform.OS === "android",
  async changeIcon(icon) {
    const library: IconLibrary = require("expo-alternate-app-icons");
    await library.setAlternateAppIcon(nativeName(icon));
    // Android has just disabled the running activity. A second change from it would leave two icons.
    if (Platform.OS === "android") BackHandler.exitApp();
  },
  restoreIcon() {},
};
