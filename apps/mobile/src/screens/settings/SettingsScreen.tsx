import Constants from "expo-constants";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import BookUser from "lucide-react-native/icons/book-user";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useAccount, useUserScope } from "../../session/use-account";
import { confirm } from "../../ui/confirm";
import { Header } from "../../ui/Header";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { countText } from "../catalog/festival-text";
import { AppearanceSettings } from "./AppearanceSettings";
import { NotificationSettings } from "./NotificationSettings";
import { Section } from "./Section";

const linkTo = (page: string) => ({
  chevron: true,
  onPress: () => router.push(`/settings/${page}`),
});

export function SettingsScreen() {
  const user = useUserScope();
  const { email } = useAccount();

  async function signOut() {
    const unsent = user.unsentCount();
    const isSure = await confirm({
      title: unsent > 0 ? `Sign out and lose ${countText(unsent, "unsent change")}?` : "Sign out?",
      message:
        unsent > 0
          ? "What hasn't reached the server will be erased. To keep it, sign out once you have signal."
          : "Downloads, alerts and unfinished posts are erased from this phone. Your plans stay in your account.",
      confirmLabel: "Sign out",
      destructive: true,
    });
    if (isSure) await user.signOut();
  }

  return (
    <Screen scroll header={<Header back title="Settings" />}>
      <AppearanceSettings />
      <NotificationSettings />
      <Section title="Data and privacy">
        <RowGroup>
          <ListRow icon={Download} title="Downloads" {...linkTo("downloads")} />
          <ListRow icon={BookUser} title="Contacts" {...linkTo("contacts")} />
          <ListRow icon={Ban} title="Blocked people" {...linkTo("blocked")} />
          <ListRow icon={Info} title="Data credits" {...linkTo("credits")} />
        </RowGroup>
      </Section>
      <Section title="Account">
        <RowGroup>
          <ListRow icon={KeyRound} title="Change password" {...linkTo("password")} />
          <ListRow icon={LogOut} title="Sign out" subtitle={email} onPress={signOut} />
          <ListRow
            icon={Trash}
            title="Delete account"
            tone="danger"
            {...linkTo("delete-account")}
          />
        </RowGroup>
      </Section>
      <Text variant="caption" tone="quiet" centered>
        Festival Schedule {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
