import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@festival/shared/time/zone";
import { lt } from "drizzle-orm";
import { photos } from "../db/schema/posts";
import { wrapUpEndedFestivals } from "../services/feed/wrap-up";
import { dropUnusedPhotos } from "../services/media/photos";
import type { Job } from "./job";

/** Long enough for a post whose photos went up on Friday to follow once its author is home. */
const UNUSED_PHOTO_KEPT_MS = 7 * DAY_MS;

export const socialJobs: Job[] = [
  { name: "wrap up festivals", everyMs: MINUTE_MS, run: wrapUpEndedFestivals },
  {
    name: "sweep unused photos",
    everyMs: HOUR_MS,
    run: (work, { media }) =>
      dropUnusedPhotos(
        work,
        media,
        lt(photos.uploadedAt, toIso(work.nowMs - UNUSED_PHOTO_KEPT_MS)),
      ),
  },
  {
    name: "sweep unfinished photos",
    everyMs: DAY_MS,
    run: ({ nowMs }, { media }) => media.removeUnfinished(nowMs - HOUR_MS),
  },
];
