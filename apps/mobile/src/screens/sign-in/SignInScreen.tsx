import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Session } from "../../session/session";
import { useSettings } from "../../settings/use-settings";
import { AppMark } from "../../ui/AppMark";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Header } from "../../ui/Header";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { Text } from "../../ui/Text";
import { useBackButton } from "../../ui/use-back-button";
import { LoginForm } from "./LoginForm";
import { RegisterForm } from "./RegisterForm";
import { ResetPasswordForm } from "./ResetPasswordForm";

const MODES = [
  { value: "login", label: "Sign in" },
  { value: "register", label: "Create account" },
] as const;

interface SignInScreenProps {
  onSignedIn: Session["signIn"];
  expiredEmail?: string;
}

export function SignInScreen({ onSignedIn, expiredEmail }: SignInScreenProps) {
  const { appIcon } = useSettings();
  const [mode, setMode] = useState<"login" | "register" | "reset">("login");
  const [email, onEmailChange] = useState(expiredEmail ?? "");
  const formProps = { email, onEmailChange, onSignedIn };
  const backToLogin = () => setMode("login");
  useBackButton(mode === "reset" ? backToLogin : undefined);

  if (mode === "reset") {
    return (
      <Screen scroll header={<Header back={backToLogin} title="Reset password" />}>
        <ResetPasswordForm {...formProps} />
      </Screen>
    );
  }
  return (
    <Screen scroll contentStyle={styles.content}>
      <View style={styles.welcome}>
        <AppMark accent={appIcon} size={64} />
        <Text variant="title" style={styles.name}>
          Festival Schedule
        </Text>
        <Text tone="quiet">Pick your sets and find your friends, even with no signal.</Text>
      </View>
      {expiredEmail ? (
        <Banner message="You were signed out. Sign in again, and any unsent changes will be sent." />
      ) : null}
      <Segmented role="tab" label="Account" options={MODES} value={mode} onChange={setMode} />
      {mode === "register" ? (
        <RegisterForm {...formProps} />
      ) : (
        <>
          <LoginForm {...formProps} />
          <Button variant="text" label="Forgot your password?" onPress={() => setMode("reset")} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: 460, alignSelf: "center", paddingHorizontal: space.xl },
  welcome: { gap: space.xs, paddingTop: space.xxl + space.sm, paddingBottom: space.sm },
  name: { marginTop: space.md },
});
