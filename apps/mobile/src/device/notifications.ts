import type { SetAlert } from "@festival/shared/rules/alerts";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { AlertPermission } from "../offline/alerts/alerts";
import { type Notifier, scheduleHref } from "./notifier";

const ALERT_CHANNEL = "set-alerts";
const NOTICE_CHANNEL = "notices";

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let channels: Promise<unknown> | undefined;

/** Android shows nothing, and does not ask for permission, until a channel exists. */
async function ensureChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  channels ??= Promise.all([
    Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
      name: "Set alerts",
      importance: Notifications.AndroidImportance.HIGH,
      vibrationPattern: [0, 400, 200, 400],
    }),
    Notifications.setNotificationChannelAsync(NOTICE_CHANNEL, {
      name: "Friends and lineup changes",
      importance: Notifications.AndroidImportance.DEFAULT,
    }),
  ]);
  await channels;
}

// Android reports "denied" before it has ever asked, so what counts is whether it can ask.
const permissionOf = (status: Notifications.NotificationPermissionsStatus): AlertPermission =>
  status.granted ? "granted" : status.canAskAgain ? "undetermined" : "denied";

const permission = async (): Promise<AlertPermission> =>
  permissionOf(await Notifications.getPermissionsAsync());

export const notifier: Notifier = {
  permission,
  async requestPermission() {
    await ensureChannels();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap(({ content }) => (content.data?.alert as SetAlert | undefined) ?? []);
  },
  async schedule(alert) {
    await ensureChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: {
        title: alert.title,
        body: alert.body,
        sound: true,
        data: { alert, href: scheduleHref(alert.festivalId) },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: alert.fireAtMs,
        channelId: ALERT_CHANNEL,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async showNow({ id, title, body, href }) {
    if ((await permission()) !== "granted") return false;
    await ensureChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { href } },
      trigger: Platform.OS === "android" ? { channelId: NOTICE_CHANNEL } : null,
    });
    return true;
  },
  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener(href);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
