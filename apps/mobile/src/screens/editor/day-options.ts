import type { Festival } from "@festival/shared/contract/catalog";
import { formatDay } from "@festival/shared/time/format";
import { festivalDays } from "../timeline/days";

export const dayOptions = (festival: Festival): { value: string; label: string }[] =>
  festivalDays(festival, []).map((day) => ({ value: day, label: formatDay(day) }));
