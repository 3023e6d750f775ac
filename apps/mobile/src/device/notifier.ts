import type { AlertScheduler } from "../offline/alerts/alerts";

export interface ShownNotification {
  id: string;
  title: string;
  body?: string;
  /** The route that a tap opens. */
  href: string;
}

/** Local notifications, on a phone or in a browser. */
export interface Notifier extends AlertScheduler {
  /** Says whether the system was allowed to show it. */
  showNow(notification: ShownNotification): Promise<boolean>;
  /** Also hears the tap that launched the app. */
  onTap(listener: (href: string) => void): () => void;
  /** Absent where a page cannot open the system's settings. */
  openSettings?(): void;
}

export const scheduleHref = (festivalId: string): string => `/schedule?festival=${festivalId}`;
