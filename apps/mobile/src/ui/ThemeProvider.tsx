import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useMemo } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { type Accent, createTheme, type Scheme } from "./theme";
import { ThemeContext } from "./use-theme";

interface ThemeProviderProps {
  preference: Scheme | "system";
  accent: Accent;
  children: ReactNode;
}

export function ThemeProvider({ preference, accent, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);
  const navigationTheme = useMemo(() => {
    const base = theme.scheme === "dark" ? DarkTheme : DefaultTheme;
    const { accentText, page, card, text, border } = theme.colors;
    const colors = { ...base.colors, primary: accentText, background: page, card, text, border };
    return { ...base, colors };
  }, [theme]);

  // The system's own dialogs, pickers and scroll bars follow the choice too.
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  }, [preference, scheme]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
