import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { createApiClient } from "../../../apps/mobile/src/api/client";
import { createConnection } from "../../../apps/mobile/src/api/connection";
import { pickedSets } from "../../../apps/mobile/src/offline/plans/selectors";
import { createOfflineStore } from "../../../apps/mobile/src/offline/store";
import { createMemoryFiles } from "../../../apps/mobile/src/offline/testing/memory-files";
import { axiosAdapter } from "../../../apps/mobile/src/testing/link";
import { HOUR_MS, toIso, toMs } from "../../../packages/shared/src/time/zone";
import { GOOD_SIGNAL } from "./social-phone";

/** Sets of an hour each, one after another from 2 July 2027 at 10:00 UTC. */
export const hourlySets = (count: number) =>
  Array.from({ length: count }, (_, n) => ({
    artist: `Act ${n % 5}`,
    startsAt: toIso(toMs("2027-07-02T10:00Z") + n * HOUR_MS),
    endsAt: toIso(toMs("2027-07-02T10:00Z") + (n + 1) * HOUR_MS),
  }));

/** The offline store on the real server. Its storage and alerts outlast each `launch`. */
export function plannerPhone(backend, user, files = createMemoryFiles()) {
  const pending = new Map();
  let credentials = { accessToken: null, refreshToken: user.refreshToken, user };
  let quit = () => {};

  const phone = {
    files,
    pending,
    link: GOOD_SIGNAL,
    clockErrorMs: 0,
    store: undefined,
    quit: () => quit(),
    picks: () => pickedSets(phone.store.plans.view.get()),
    async launch() {
      quit();
      let isAlive = true;
      const tab = files.openTab();
      // A process that has been killed finishes nothing.
      const mortal =
        (work) =>
        (...input) =>
          isAlive ? work(...input) : new Promise(() => {});
      const api = createApiClient({
        connection: createConnection({
          baseUrl: backend.url,
          adapter: axiosAdapter((url, send) => phone.link(url, send)),
          deviceNow: () => backend.clock.now() + phone.clockErrorMs,
        }),
        credentials,
        onRenewed(renewed) {
          if (isAlive) credentials = renewed;
        },
      });
      const store = createOfflineStore({
        userId: user.id,
        api,
        files: { ...tab, write: mortal(tab.write), remove: mortal(tab.remove) },
        scheduler: {
          permission: async () => "granted",
          requestPermission: async () => "granted",
          pending: async () => [...pending.values()],
          schedule: async (alert) => void pending.set(alert.id, alert),
          cancel: async (id) => void pending.delete(id),
        },
        newId: randomUUID,
        defaultAlertMinutes: () => 15,
        onError(error) {
          throw error;
        },
      });
      quit = () => {
        isAlive = false;
        store.stop();
        api.close();
      };
      phone.store = store;
      await store.load();
      store.start();
      return store;
    },
  };
  onTestFinished(phone.quit);
  return phone;
}
