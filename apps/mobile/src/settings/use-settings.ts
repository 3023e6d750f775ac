import { createContext, use } from "react";
import { DEFAULT_SETTINGS, type Settings, type SettingsStore } from "./settings";

export const SettingsContext = createContext<Settings>(DEFAULT_SETTINGS);
export const ChangeSettingsContext = createContext<SettingsStore["change"]>(async () => false);

export const useSettings = (): Settings => use(SettingsContext);

export const useChangeSettings = (): SettingsStore["change"] => use(ChangeSettingsContext);
