import type { Booking } from "@festival/shared/contract/catalog";
import { and, arrayContains, eq } from "drizzle-orm";
import { bookings, sets } from "../../db/schema/catalog";
import { Refusal } from "../../errors";
import { announceArtists, withdrawArtists } from "../catalog/bookings";
import type { CatalogChange } from "../catalog/change";
import { artistToEdit } from "./artists";
import { changedMeanwhile, checkDay, festivalToEdit } from "./guards";

export async function saveBooking(
  change: CatalogChange,
  festivalId: string,
  { artistId, day }: Booking,
  basedOn: Booking | null,
): Promise<void> {
  const { db } = change.work;
  const festival = await festivalToEdit(db, festivalId);
  if ((await artistToEdit(db, artistId)).isSample !== festival.isSample) {
    throw new Refusal("conflict", "Sample and real records can't share a lineup");
  }
  const [stored] = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.festivalId, festivalId), eq(bookings.artistId, artistId)));
  if (stored?.day !== basedOn?.day) throw changedMeanwhile("lineup entry");
  if (day) checkDay(day, festival);
  await announceArtists(change, [{ festivalId, artistId, day }]);
}

export async function removeBooking(
  change: CatalogChange,
  festivalId: string,
  artistId: string,
): Promise<void> {
  const { db } = change.work;
  await festivalToEdit(db, festivalId);
  const [playing] = await db
    .select({ id: sets.id })
    .from(sets)
    .where(
      and(
        eq(sets.festivalId, festivalId),
        eq(sets.cancelled, false),
        arrayContains(sets.artistIds, [artistId]),
      ),
    )
    .limit(1);
  if (playing) throw new Refusal("conflict", "This artist has a set. Cancel that first.");
  await withdrawArtists(change, festivalId, [artistId]);
}
