import { LINEUP_STATES } from "@festival/shared/contract/catalog";
import type { NewsTopic } from "@festival/shared/contract/feed";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { HOUR_MS, toIso } from "@festival/shared/time/zone";
import { and, gt, inArray, ne, sql } from "drizzle-orm";
import { inBatches, rowsOf } from "../../db/database";
import { festivals } from "../../db/schema/catalog";
import { festivalNews } from "../../db/schema/feed";
import type { Work } from "../../services";
import { addNotices } from "../notices/add-notice";

type Announced = Pick<typeof festivals.$inferSelect, "state" | "cancelled" | "datesConfirmed">;

/** What one transaction did to one festival. */
export interface CatalogChange {
  festivalId: string;
  /** Null when the festival is new. */
  previous: Announced | null;
  addedArtistIds: string[];
  movedSetIds: string[];
  cancelledSetIds: string[];
  /** Whether `lineupVersion` rose. */
  lineupChanged: boolean;
}

type Changed = CatalogChange & Announced & { lineupVersion: number };

/** A change to more festivals than this is the catalog catching up, not a day's news. */
const BULK_FESTIVALS = 20;
/** Names typed in this soon after a lineup are part of it. */
const SAME_ANNOUNCEMENT_MS = HOUR_MS;

function topicOf({ previous, addedArtistIds, ...now }: Changed): NewsTopic | undefined {
  if (now.cancelled) return previous && !previous.cancelled ? "cancelled" : undefined;
  const advanced =
    LINEUP_STATES.indexOf(now.state) > LINEUP_STATES.indexOf(previous?.state ?? "undated");
  if (advanced && (now.state === "lineup" || now.state === "timetable")) return now.state;
  const hadDates = previous?.state !== "undated" && previous?.datesConfirmed;
  if (previous && !hadDates && now.state !== "undated" && now.datesConfirmed) return "dates";
  return addedArtistIds.length > 0 ? "artists" : undefined;
}

async function addNews(work: Work, changed: Changed[], isBulk: boolean): Promise<void> {
  const news = changed.flatMap((change) => {
    const topic = topicOf(change);
    if (!topic || (isBulk && topic === "artists")) return [];
    const artistIds = topic === "artists" ? change.addedArtistIds : [];
    return { festivalId: change.festivalId, topic, artistIds, forFollowers: !isBulk, at: work.now };
  });
  if (news.length === 0) return;

  // A festival has one headline at a time: "Set times out" replaces "Lineup out".
  const headlines = news.filter(({ topic }) => topic !== "artists");
  const idsOf = (rows: typeof news): string[] => rows.map((row) => row.festivalId);
  await work.db.delete(festivalNews).where(inArray(festivalNews.festivalId, idsOf(headlines)));
  const justAnnounced = await work.db
    .select({ festivalId: festivalNews.festivalId })
    .from(festivalNews)
    .where(
      and(
        inArray(festivalNews.festivalId, idsOf(news)),
        ne(festivalNews.topic, "artists"),
        gt(festivalNews.at, toIso(work.nowMs - SAME_ANNOUNCEMENT_MS)),
      ),
    );
  const covered = new Set(justAnnounced.map((row) => row.festivalId));
  const added = news.filter((row) => !covered.has(row.festivalId));
  if (added.length > 0) await work.db.insert(festivalNews).values(added);
}

/** One notice a person for each new `lineupVersion`, listing only their own picks. */
async function tellPickers(work: Work, change: Changed): Promise<void> {
  const setIds = [...change.movedSetIds, ...change.cancelledSetIds];
  if (setIds.length === 0) return;
  const pickers = await rowsOf<{ userId: string; setIds: string[] }>(
    work.db,
    sql`select user_id as "userId", json_agg(set_id::text) as "setIds" from schedule_items
        where set_id = any(${sql.param(setIds)}::bigint[]) and not removed group by user_id`,
  );
  const cancelled = new Set(change.cancelledSetIds);
  await addNotices(
    work,
    pickers.map((picker) => ({
      kind: "sets.changed",
      userId: picker.userId,
      festivalId: change.festivalId,
      lineupVersion: String(change.lineupVersion),
      movedSetIds: picker.setIds.filter((id) => !cancelled.has(id)),
      cancelledSetIds: picker.setIds.filter((id) => cancelled.has(id)),
    })),
  );
}

/** Call once a transaction, after its writes. Editions that have ended make no news or notices. */
export async function announceCatalogChanges(
  work: Work,
  changes: readonly CatalogChange[],
): Promise<void> {
  const { id, state, cancelled, datesConfirmed, lineupVersion, endsAt } = festivals;
  const isBulk = changes.length > BULK_FESTIVALS;
  // Nobody has plans yet for what a bulk import adds.
  for (const batch of inBatches(isBulk ? changes.filter(({ previous }) => previous) : changes)) {
    const byId = new Map(batch.map((change) => [change.festivalId, change]));
    const rows = await work.db
      .select({ id, state, cancelled, datesConfirmed, lineupVersion, endsAt })
      .from(festivals)
      .where(inArray(id, [...byId.keys()]));
    const changed = rows.map((row) => ({ ...byId.get(row.id)!, ...row }));

    for (const { festivalId, lineupVersion, lineupChanged, previous } of changed) {
      if (!lineupChanged || !previous) continue;
      const event = { type: "lineup.changed", festivalId, lineupVersion } as const;
      work.publish({ kind: "socket", to: { festivalId }, event });
    }
    const upcoming = changed.filter((festival) => !hasEnded(festival, work.nowMs));
    await addNews(work, upcoming, isBulk);
    for (const change of upcoming) await tellPickers(work, change);
  }
}
