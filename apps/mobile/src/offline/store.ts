import type { Person } from "@festival/shared/contract/people";
import type { AlertMinutes } from "@festival/shared/contract/plans";
import { createBackoff } from "../api/backoff";
import type { ApiClient } from "../api/client";
import { isApiError } from "../api/errors";
import type { Observable } from "../lib/observable";
import { type AlertScheduler, type Alerts, createAlerts } from "./alerts/alerts";
import { createDownloads, type Downloads } from "./downloads/downloads";
import { createStoredFriends } from "./friends";
import { coalescing } from "./in-turn";
import { createLanes, type Lanes } from "./lanes/lanes";
import { createPlanActions, type PlanActions } from "./plans/actions";
import { createMyPlans, type MyPlans, PLANS_DOCUMENT } from "./plans/plans";
import { myFestivals } from "./plans/selectors";
import { createProblems, type Problems } from "./problems";
import { createDocuments } from "./storage/documents";
import type { FileStore } from "./storage/file-store";

export interface OfflineStoreOptions {
  userId: string;
  api: ApiClient;
  files: FileStore;
  scheduler: AlertScheduler;
  newId(): string;
  defaultAlertMinutes(): AlertMinutes;
  /** For faults that are not the network's or the user's. */
  onError(error: unknown): void;
}

/** Everything that one person keeps on this device, and its way to and from the server. */
export interface OfflineStore {
  plans: MyPlans;
  actions: PlanActions;
  downloads: Downloads;
  friends: Observable<Person[]>;
  alerts: Alerts;
  problems: Problems;
  lanes: Lanes;
  /** Reads storage, and never the network. */
  load(): Promise<void>;
  /** Begins syncing and alerting, after `load`. */
  start(): void;
  stop(): void;
  /** Sends, then fetches. Says whether all of it worked, and tries again by itself if not. */
  sync(): Promise<boolean>;
  /** For `schedule.changed` and `lineup.changed`. Pass whose schedule it was, if anyone's. */
  festivalChanged(festivalId: string, userId?: string): Promise<void>;
  /** Takes an ex-friend out of every download, with no need for the network. */
  dropFriend(userId: string): Promise<void>;
  /** Stops, and removes this person's data and alerts from the device. */
  erase(): Promise<void>;
}

export function createOfflineStore(options: OfflineStoreOptions): OfflineStore {
  const { userId, api, newId, onError } = options;
  const documents = createDocuments(options.files, userId);
  const context = { documents, now: api.now, newId };
  const problems = createProblems(context);
  const lanes = createLanes(context, problems);
  const friends = createStoredFriends(documents);
  const plans = createMyPlans({ api, userId, documents, problems, openLane: lanes.create });
  const downloads = createDownloads({
    api,
    documents,
    warn: problems.warn,
    onLineup: plans.learnLineup,
  });
  const actions = createPlanActions({ ...options, plans, downloads, problems, now: api.now });
  const alerts = createAlerts({ ...options, plans: plans.view, clock: api });
  let isSyncing = false;
  const backoff = createBackoff(() => sync());
  let stops: (() => void)[] | null = null;

  async function fetchPlans(): Promise<void> {
    const people = await plans.fetch();
    const friendIds = new Set(people.map((person) => person.id));
    await friends.replace(people);
    await downloads.keepOnlyFriends((id) => friendIds.has(id));
  }

  async function sendThenFetch(): Promise<boolean> {
    lanes.flushAll();
    const isAllSent = await plans.lane.flush();
    if (!isAllSent && !api.reachable.get()) return false;
    await fetchPlans();
    const going = myFestivals(plans.view.get(), api.now()).filter((my) => my.status === "going");
    return (await downloads.refreshAll(going.map(({ festival }) => festival.id))) && isAllSent;
  }

  const sync = coalescing(async () => {
    if (!stops) return false;
    backoff.cancel();
    isSyncing = true;
    let failure: unknown;
    const isDone = await sendThenFetch().catch((error) => {
      if (!isApiError(error)) onError(error);
      failure = error;
      return false;
    });
    isSyncing = false;
    if (isDone) backoff.reset();
    else if (stops) backoff.retryLater(failure);
    alerts.reconcile();
    return isDone;
  });

  const refetchPlans = coalescing(async () => {
    if (await plans.lane.flush()) await fetchPlans().catch(() => stops && backoff.retryLater());
  });

  // A sync's own calls change what is reachable, and must not set off another.
  function syncOnReconnect(): void {
    if (api.reachable.get() && !isSyncing) sync();
  }

  function stop(): void {
    for (const each of stops ?? []) each();
    stops = null;
    backoff.reset();
  }

  return {
    plans,
    actions,
    downloads,
    friends: friends.all,
    alerts,
    problems,
    lanes,
    async load() {
      await problems.load();
      await Promise.all([plans.load(), plans.lane.load(), friends.load(), downloads.load()]);
    },
    start() {
      stops ??= [
        lanes.attach(plans.lane),
        alerts.start(),
        api.reachable.subscribe(syncOnReconnect),
        documents.watch(PLANS_DOCUMENT, plans.load),
        documents.watch("problems/", problems.load),
      ];
      sync();
    },
    stop,
    sync,
    async festivalChanged(festivalId, changedBy) {
      if (changedBy === userId) return refetchPlans();
      const isMine = changedBy === undefined && festivalId in plans.view.get().festivals;
      await Promise.all([downloads.refresh(festivalId), isMine && refetchPlans()]);
    },
    async dropFriend(friendId) {
      await downloads.keepOnlyFriends((id) => id !== friendId);
      await friends.replace(friends.all.get().filter((person) => person.id !== friendId));
    },
    async erase() {
      stop();
      await Promise.all([alerts.cancelAll(), documents.erase()]);
    },
  };
}
