import { festivalSchema } from "@festival/shared/contract/catalog";
import { toSnakeCase } from "drizzle-orm/casing";
import { textOf } from "../../db/hot-query";
import { personJson } from "../friends/visibility";

const NAMES_SHOWN = 2;

/** The columns of a contract `Festival`, from the table `festivals`. */
export const FESTIVAL_COLUMNS = Object.keys(festivalSchema.shape)
  .map((field) => `festivals.${toSnakeCase(field)} as "${field}"`)
  .join(", ");

/** A contract `Person`, from the table `users`. It has the photo, so it is for friends only. */
export const FRIEND_JSON = textOf(personJson("users", "a friend"));

/** A contract `Names`: those of some artists who play the row's festival, best known first. */
export const playingAmong = (artists: string): string => `(
  select json_build_object('count', count(*), 'names',
    coalesce((array_agg(artists.name order by artists.popularity desc, artists.name))[1:${NAMES_SHOWN}], '{}'))
  from bookings join artists on artists.id = bookings.artist_id
  where bookings.festival_id = festivals.id and bookings.artist_id in (${artists}))`;

/** The festivals whose ids are in an array parameter, in its order. */
export const festivalsListedIn = (parameter: string): string => `
  unnest(${parameter}::bigint[]) with ordinality as listed (id, place)
  join festivals on festivals.id = listed.id
  order by listed.place`;
