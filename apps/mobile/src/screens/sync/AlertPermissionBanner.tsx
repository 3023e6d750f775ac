import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { notifier } from "../../device/notifications";
import { useObservable } from "../../lib/use-observable";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { Banner } from "../../ui/Banner";
import { showToast } from "../../ui/toast";

const explainBrowserSetting = (): void =>
  showToast("Allow notifications for this site in your browser's settings.");

/** Shows while there are alerts to come and the system may not deliver them. */
export function AlertPermissionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { alerts } = useOfflineStore();
  const permission = useObservable(alerts.permission);
  const hasUpcoming = useObservable(alerts.hasUpcoming);
  const [isDismissed, setDismissed] = useState(false);
  if (isDismissed || !hasUpcoming || permission === null || permission === "granted") return null;
  return (
    <Banner
      message="Notifications are off, so alerts show only in the app."
      action={
        permission === "denied"
          ? { label: "Settings", onPress: notifier.openSettings ?? explainBrowserSetting }
          : { label: "Turn on", onPress: alerts.requestPermission }
      }
      onDismiss={() => setDismissed(true)}
      style={style}
    />
  );
}
