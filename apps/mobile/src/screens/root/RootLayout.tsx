import { SplashScreen, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ApiContext } from "../../api/context";
import { startCrashReports } from "../../device/crash-reports";
import { useObservable } from "../../lib/use-observable";
import type { Session } from "../../session/session";
import { useUserScope } from "../../session/use-account";
import { useSession } from "../../session/use-session";
import { SettingsProvider } from "../../settings/SettingsProvider";
import { ConfirmHost } from "../../ui/ConfirmHost";
import { KeyboardProvider } from "../../ui/keyboard";
import { COLUMN_WIDTH } from "../../ui/metrics";
import { ToastHost } from "../../ui/ToastHost";
import { useTheme } from "../../ui/use-theme";
import { OnboardingScreen } from "../onboarding/OnboardingScreen";
import { SignInScreen } from "../sign-in/SignInScreen";
import { AppBanners } from "./AppBanners";
import { Coverable } from "./Coverable";
import { UserProvider } from "./UserProvider";
import { useWarmUp } from "./use-warm-up";

startCrashReports();
SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const session = useSession();
  return (
    <KeyboardProvider>
      <SettingsProvider>
        <Column>
          <Gate session={session} />
        </Column>
        <ToastHost />
        <ConfirmHost />
      </SettingsProvider>
    </KeyboardProvider>
  );
}

/** Keeps every screen clear of the status bar, and centres the app on a wide window. */
function Column({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const clearance = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.fill, clearance, { backgroundColor: colors.page }]}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

/**
 * Sign-in and onboarding stand in front of the routes and are not routes themselves. So no route
 * can be reached without an account, and a link that opened the app is still there afterwards.
 */
function Gate({ session }: { session: Session }) {
  const state = useObservable(session.state);
  useEffect(() => {
    if (state.status !== "starting") SplashScreen.hideAsync();
  }, [state.status]);
  useWarmUp(state.status === "signed-in" ? state.user.reads : undefined);

  if (state.status === "starting") return null;
  if (state.status === "signed-out") {
    return (
      <ApiContext value={session.guest}>
        <SignInScreen onSignedIn={session.signIn} expiredEmail={state.expiredEmail} />
      </ApiContext>
    );
  }
  return (
    <UserProvider key={state.user.id} user={state.user}>
      <AppBanners />
      <Routes />
    </UserProvider>
  );
}

function Routes() {
  const { needsOnboarding } = useObservable(useUserScope().profile);
  if (needsOnboarding) return <OnboardingScreen />;
  // On the web, any other presentation collapses the screen below, and its list loses its place.
  const presentation = Platform.OS === "web" ? "transparentModal" : undefined;
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation }}
      screenLayout={({ children }) => <Coverable>{children}</Coverable>}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
});
