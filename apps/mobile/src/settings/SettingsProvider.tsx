import AsyncStorage from "@react-native-async-storage/async-storage";
import { type ReactNode, useEffect, useState } from "react";
import { launcher } from "../device/app-icon";
import { useObservable } from "../lib/use-observable";
import { ThemeProvider } from "../ui/ThemeProvider";
import { showToast } from "../ui/toast";
import { openSettings } from "./settings";
import { ChangeSettingsContext, SettingsContext } from "./use-settings";

/** Shows nothing until the settings are read, so that the wrong theme never flashes. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const [store] = useState(() =>
    openSettings(AsyncStorage, (message) => showToast(message, { tone: "danger" })),
  );
  const settings = useObservable(store);
  const appIcon = settings?.appIcon;
  useEffect(() => appIcon && launcher.restoreIcon(appIcon), [appIcon]);
  if (!settings) return null;
  return (
    <SettingsContext value={settings}>
      <ChangeSettingsContext value={store.change}>
        <ThemeProvider preference={settings.theme} accent={settings.accent}>
          {children}
        </ThemeProvider>
      </ChangeSettingsContext>
    </SettingsContext>
  );
}
