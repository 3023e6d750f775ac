import { planAlerts, type SetAlert } from "@festival/shared/rules/alerts";
import { MINUTE_MS } from "@festival/shared/time/zone";
import type { ApiClient } from "../../api/client";
import { type Observable, observable } from "../../lib/observable";
import { coalescing } from "../in-turn";
import { pickedSets } from "../plans/selectors";
import type { PlansState } from "../plans/state";

export type AlertPermission = "granted" | "denied" | "undetermined";

/** The device's pending notifications for sets. Times are on the device's own clock. */
export interface AlertScheduler {
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  pending(): Promise<SetAlert[]>;
  /** Replaces a pending alert with the same id. */
  schedule(alert: SetAlert): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface Alerts {
  permission: Observable<AlertPermission | null>;
  hasUpcoming: Observable<boolean>;
  /** Alerts that came due while the system was not allowed to show them. */
  showing: Observable<readonly SetAlert[]>;
  dismiss(id: string): void;
  /** Makes the pending notifications match the schedule. Never throws. */
  reconcile(): Promise<void>;
  requestPermission(): Promise<void>;
  start(): () => void;
  cancelAll(): Promise<void>;
}

interface AlertsOptions {
  plans: Observable<PlansState>;
  clock: Pick<ApiClient, "now" | "clockOffsetMs">;
  scheduler: AlertScheduler;
  onError(error: unknown): void;
}

/** A sleeping phone delivers late, and an alert that late is still of use. */
const STILL_USEFUL_MS = 15 * MINUTE_MS;

/** The estimate of the server's clock wavers, and that is no reason to schedule again. */
const SAME_TIME_MS = 5_000;

const isSame = (a: SetAlert, b: SetAlert): boolean =>
  a.id === b.id &&
  a.title === b.title &&
  a.body === b.body &&
  Math.abs(a.fireAtMs - b.fireAtMs) < SAME_TIME_MS;

export function createAlerts({ plans, clock, scheduler, onError }: AlertsOptions): Alerts {
  const permission = observable<AlertPermission | null>(null);
  const hasUpcoming = observable(false);
  const showing = observable<readonly SetAlert[]>([]);
  let upcoming: SetAlert[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;

  const onDeviceClock = (alert: SetAlert): SetAlert => ({
    ...alert,
    fireAtMs: alert.fireAtMs - clock.clockOffsetMs.get(),
  });

  async function matchPending(wanted: SetAlert[], overdue: SetAlert[]): Promise<void> {
    const pending = await scheduler.pending();
    const allowed = [...wanted, ...overdue];
    for (const alert of pending) {
      if (!allowed.some((each) => isSame(each, alert))) await scheduler.cancel(alert.id);
    }
    for (const alert of wanted) {
      if (!pending.some((each) => isSame(each, alert))) await scheduler.schedule(alert);
    }
  }

  async function apply(): Promise<void> {
    permission.set(await scheduler.permission());
    if (!isStarted) return;
    const nowMs = clock.now();
    const picks = pickedSets(plans.get());
    const overdue = planAlerts(picks, nowMs - STILL_USEFUL_MS).filter((a) => a.fireAtMs <= nowMs);
    const cameDue = overdue.filter((alert) => upcoming.some((each) => isSame(each, alert)));
    upcoming = planAlerts(picks, nowMs);
    hasUpcoming.set(upcoming.length > 0);

    clearTimeout(timer);
    const [next] = upcoming;
    if (next) timer = setTimeout(reconcile, Math.min(next.fireAtMs - nowMs, STILL_USEFUL_MS));

    if (permission.get() === "granted") {
      return matchPending(upcoming.map(onDeviceClock), overdue.map(onDeviceClock));
    }
    const stillShown = showing.get().filter((alert) => overdue.some(({ id }) => id === alert.id));
    if (cameDue.length > 0 || stillShown.length < showing.get().length) {
      showing.set([...stillShown, ...cameDue]);
    }
    await matchPending([], []);
  }

  const reconcile = coalescing(() => apply().catch(onError));

  return {
    permission,
    hasUpcoming,
    showing,
    dismiss: (id) => showing.set(showing.get().filter((alert) => alert.id !== id)),
    reconcile,
    async requestPermission() {
      await scheduler.requestPermission().catch(onError);
      await reconcile();
    },
    start() {
      isStarted = true;
      const stops = [plans.subscribe(reconcile), clock.clockOffsetMs.subscribe(reconcile)];
      reconcile();
      return () => {
        isStarted = false;
        clearTimeout(timer);
        for (const stop of stops) stop();
      };
    },
    async cancelAll() {
      // Lets a pass that is under way finish first.
      await reconcile();
      await matchPending([], []).catch(onError);
    },
  };
}
