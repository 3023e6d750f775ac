import { MINUTE_MS } from "@festival/shared/time/zone";
import { compactWriters, refreshStandings } from "../services/search/name-index";
import type { Job } from "./job";

const EVERY_MS = 5 * MINUTE_MS;

export const refreshSearch: Job = {
  name: "refresh search",
  everyMs: EVERY_MS,
  async run(work) {
    await refreshStandings(work, Math.floor(work.nowMs / EVERY_MS));
    await compactWriters(work);
  },
};
