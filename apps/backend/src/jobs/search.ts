import { HOUR_MS } from "@festival/shared/time/zone";
import { refreshStandings } from "../services/search/name-index";
import type { Job } from "./job";

export const refreshSearch: Job = {
  name: "refresh search standings",
  everyMs: 6 * HOUR_MS,
  run: refreshStandings,
};
