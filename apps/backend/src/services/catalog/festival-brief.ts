import { sql } from "drizzle-orm";
import { isoText } from "../../db/hot-query";

/** The contract's FestivalBrief as JSON, from the `festivals` row named `festival`. */
export const FESTIVAL_BRIEF = sql`json_build_object(
  'id', festival.id::text, 'name', festival.name,
  'startDate', festival.start_date, 'endDate', festival.end_date,
  'datesConfirmed', festival.dates_confirmed, 'usualMonth', festival.usual_month,
  'startsAt', ${isoText(sql`festival.starts_at`)}, 'endsAt', ${isoText(sql`festival.ends_at`)},
  'timezone', festival.timezone, 'dayStartHour', festival.day_start_hour,
  'city', festival.city, 'country', festival.country, 'genres', festival.genres,
  'state', festival.state, 'cancelled', festival.cancelled, 'isSample', festival.is_sample)`;
