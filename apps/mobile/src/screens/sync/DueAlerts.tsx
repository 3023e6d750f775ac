import { type Href, router } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useEffect } from "react";
import { Platform, StyleSheet, Vibration } from "react-native";
import { notifier } from "../../device/notifications";
import { scheduleHref } from "../../device/notifier";
import { useObservable } from "../../lib/use-observable";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { Banner } from "../../ui/Banner";
import { space } from "../../ui/metrics";

// A browser honours only a request that comes from a tap, so there the banner's button asks.
const CAN_ASK_UNPROMPTED = Platform.OS !== "web";

const open = (href: string): void => router.navigate(href as Href);

/** Alerts shown in the app, for when the system may not show them. Also follows taps on those. */
export function DueAlerts() {
  const { alerts, plans } = useOfflineStore();
  const showing = useObservable(alerts.showing);
  const latestId = showing.at(-1)?.id;

  useEffect(() => notifier.onTap(open), []);

  // The question makes sense when the user has just picked a set, and is asked once a launch.
  useEffect(() => {
    if (!CAN_ASK_UNPROMPTED) return;
    const stop = plans.lane.entries.subscribe(() => {
      if (plans.lane.entries.get().at(-1)?.payload.kind !== "item") return;
      stop();
      if (alerts.permission.get() === "undetermined") alerts.requestPermission();
    });
    return stop;
  }, [alerts, plans]);

  useEffect(() => {
    if (latestId && Platform.OS !== "web") Vibration.vibrate();
  }, [latestId]);

  return showing.map(({ id, title, body, festivalId }) => (
    <Banner
      key={id}
      tone="accent"
      icon={BellRing}
      message={`${title} · ${body}`}
      action={{
        label: "View",
        onPress() {
          alerts.dismiss(id);
          open(scheduleHref(festivalId));
        },
      }}
      onDismiss={() => alerts.dismiss(id)}
      style={styles.banner}
    />
  ));
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm },
});
