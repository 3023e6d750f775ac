import { sql } from "drizzle-orm";
import { textOf } from "../../db/hot-query";
import { friendIdsOf, hiddenFrom, seesPlans } from "../friends/visibility";
import { opaque } from "./opaque";

// The visibility rules as plain text, for prepared statements that take the viewer, then the time.

export const ME = opaque(1, "uuid");
export const NOW = opaque(2, "timestamptz");
export const MY_FRIENDS = textOf(friendIdsOf(sql.raw(ME)));
export const HIDDEN_FROM_ME = textOf(hiddenFrom(sql.raw(ME)));
export const showsPlansToMe = (person: string): string =>
  textOf(seesPlans(sql.raw(ME), sql.raw(person)));
