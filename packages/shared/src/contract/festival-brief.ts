import type { z } from "zod";
import { festivalSchema } from "./catalog";

/** As much of a festival as a card, a notice or a profile row shows. */
export const festivalBriefSchema = festivalSchema
  .pick({
    id: true,
    name: true,
    startDate: true,
    endDate: true,
    datesConfirmed: true,
    usualMonth: true,
    startsAt: true,
    endsAt: true,
    timezone: true,
    dayStartHour: true,
    city: true,
    country: true,
    genres: true,
    state: true,
    cancelled: true,
    isSample: true,
  })
  .meta({ id: "FestivalBrief" });
export type FestivalBrief = z.infer<typeof festivalBriefSchema>;
