import { MINUTE_MS } from "@festival/shared/time/zone";
import { refreshStandings } from "../services/search/name-index";
import type { Job } from "./job";

const EVERY_MS = 5 * MINUTE_MS;

export const refreshSearch: Job = {
  name: "refresh search standings",
  everyMs: EVERY_MS,
  run: (work) => refreshStandings(work, Math.floor(work.nowMs / EVERY_MS)),
};
