import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import Calendar from "lucide-react-native/icons/calendar";
import Compass from "lucide-react-native/icons/compass";
import Search from "lucide-react-native/icons/search";
import Rows from "lucide-react-native/icons/stretch-horizontal";
import User from "lucide-react-native/icons/user";
import { StyleSheet, View } from "react-native";
import { useBadges } from "../../realtime/use-badges";
import { CountBadge } from "../../ui/CountBadge";
import { Icon } from "../../ui/Icon";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useTheme } from "../../ui/use-theme";
import { useFeedPrefetch } from "../feed/use-feed-prefetch";
import { TabContent } from "./TabContent";

const TABS = [
  { name: "index", label: "Discover", icon: Compass },
  { name: "schedule", label: "My Schedule", icon: Calendar },
  { name: "feed", label: "Feed", icon: Rows },
  { name: "search", label: "Search", icon: Search },
  { name: "profile", label: "Profile", icon: User },
];

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { newCards, friendRequests } = useBadges();
  const counts: Record<string, number> = { feed: newCards, profile: friendRequests };
  useFeedPrefetch(state.routes[state.index]?.name === "feed");
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, label, icon }) => {
        const route = state.routes.find((each) => each.name === name)!;
        const isCurrent = route === state.routes[state.index];
        const tone = isCurrent ? "accent" : "quiet";
        const count = counts[name] ?? 0;
        function open() {
          // Lists listen for this, to scroll to the top when their own tab is tapped.
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isCurrent) navigation.navigate(route.name, route.params);
        }
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={count > 0 ? `${label}, ${count} new` : label}
            aria-selected={isCurrent}
            onPress={open}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} tone={tone} />
            <Text
              variant="micro"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </Text>
            <CountBadge count={count} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexBasis: "17%",
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
  badge: { top: 3, left: "50%", marginLeft: space.xs },
  label: { fontWeight: "500", letterSpacing: -0.2, maxWidth: "120%" },
});
