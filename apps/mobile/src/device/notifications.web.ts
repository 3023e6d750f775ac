import type { SetAlert } from "@festival/shared/rules/alerts";
import type { AlertPermission } from "../offline/alerts/alerts";
import { type Notifier, type ShownNotification, scheduleHref } from "./notifier";

// A browser cannot schedule a notification, so these fire only while the page is open.
const timers = new Map<string, { alert: SetAlert; timer: ReturnType<typeof setTimeout> }>();
const tapListeners = new Set<(href: string) => void>();

/** A longer delay overflows, and the timer fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

// Phone browsers either lack `Notification` or throw on `new Notification`.
const isSupported = "Notification" in globalThis && !/Android/.test(navigator.userAgent);

async function permission(): Promise<AlertPermission> {
  if (!isSupported) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

async function showNow({ id, title, body, href }: ShownNotification): Promise<boolean> {
  if ((await permission()) !== "granted") return false;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    for (const listener of tapListeners) listener(href);
  };
  return true;
}

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id)?.timer);
  timers.delete(id);
}

export const notifier: Notifier = {
  permission,
  async requestPermission() {
    if (isSupported) await Notification.requestPermission();
    return permission();
  },
  pending: async () => [...timers.values()].map(({ alert }) => alert),
  async schedule(alert) {
    cancel(alert.id);
    const waitMs = alert.fireAtMs - Date.now();
    if (waitMs > LONGEST_TIMER_MS) return;
    const timer = setTimeout(() => {
      timers.delete(alert.id);
      showNow({ ...alert, href: scheduleHref(alert.festivalId) });
    }, waitMs);
    timers.set(alert.id, { alert, timer });
  },
  cancel,
  showNow,
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
