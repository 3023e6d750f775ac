import { type ErrorBoundaryProps, SplashScreen } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { Platform } from "react-native";
import { reportError } from "../../device/crash-reports";
import { SettingsProvider } from "../../settings/SettingsProvider";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => {
    reportError(error);
    SplashScreen.hideAsync();
  }, [error]);

  // On the web the cause may be a part of the app that failed to load, which only a reload mends.
  const restart = Platform.OS === "web" ? () => location.reload() : retry;
  return (
    <SettingsProvider>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your schedule and any unsent changes are safe on this phone."
          action={{ label: "Try again", onPress: restart }}
        />
      </Screen>
    </SettingsProvider>
  );
}
