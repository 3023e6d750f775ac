import type { Festival } from "@festival/shared/contract/catalog";
import { monthName } from "@festival/shared/time/format";
import { DateTile } from "../../ui/DateTile";
import { genreHue } from "./genre-hue";

export type TileFestival = Pick<Festival, "name" | "startDate" | "usualMonth" | "genres">;

/** A festival's face: its first day, or its usual month, in the hue of its genre. */
export function FestivalTile({ festival, size }: { festival: TileFestival; size?: number }) {
  const { startDate, usualMonth } = festival;
  const month = startDate ? Number(startDate.slice(5, 7)) : usualMonth;
  return (
    <DateTile
      month={month ? monthName(month, "MMM") : "TBA"}
      day={startDate ? String(Number(startDate.slice(8))) : "?"}
      hue={genreHue(festival)}
      size={size}
    />
  );
}
