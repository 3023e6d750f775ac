import type { FestivalSet } from "@festival/shared/contract/catalog";
import type { CardOf, PlannedSet } from "@festival/shared/contract/feed";
import { clashes } from "@festival/shared/rules/sets";
import { type SQL, sql } from "drizzle-orm";
import { isoText } from "../../../db/hot-query";
import { standingPicks } from "../../friends/history";
import { ACTOR, ACTOR_JSON, type CardType, FESTIVAL_JSON, isStillOn } from "./card-type";

const MOST_SETS_SHOWN = 100;

type Slot = Pick<FestivalSet, "id" | "startsAt" | "endsAt">;

interface Facts extends Pick<CardOf<"schedule">, "person" | "festival"> {
  theirs: Omit<PlannedSet, "fit">[];
  mine: Slot[];
}

/** A JSON list, by start time, of someone's picks at the card's festival. */
export const picksJson = (user: SQL, moreFields = sql``): SQL => sql`array(
  select json_build_object('id', sets.id::text, 'startsAt', ${isoText(sql`sets.starts_at`)},
    'endsAt', ${isoText(sql`sets.ends_at`)} ${moreFields})
  from ${standingPicks(user, sql`card.festival_id`)} order by sets.starts_at, sets.id)`;

/** The reader's picks, once for each festival that the rows in `people` have a schedule card for. */
export const myPicks = (viewer: SQL): SQL => sql`
  select festival_id, to_json(${picksJson(viewer)}) as picks
  from (select distinct festival_id from people where kind = 'schedule') card`;

/** Both lists are in order of start, so one pass finds every clash. */
function fitted({ theirs, mine }: Facts): PlannedSet[] {
  const myIds = new Set(mine.map((set) => set.id));
  let next = 0;
  return theirs.map((set) => {
    if (myIds.has(set.id)) return { ...set, fit: "match" };
    while (mine[next] && mine[next]!.endsAt <= set.startsAt) next += 1;
    const rival = mine[next];
    const isClash = rival && clashes({ ...rival, cancelled: false }, { ...set, cancelled: false });
    return { ...set, fit: isClash ? "clash" : "free" };
  });
}

export const scheduleCard: CardType<"schedule", Facts> = {
  isTrue: ({ now }) => sql`${isStillOn(now)}
    and exists (select from ${standingPicks(ACTOR, sql`card.festival_id`)})`,
  facts: () => sql`json_build_object(
    'person', ${ACTOR_JSON}, 'festival', ${FESTIVAL_JSON},
    'mine', (select picks from my_picks where festival_id = card.festival_id),
    'theirs', ${picksJson(
      ACTOR,
      sql`, 'billing', billing, 'colorHex', (select color_hex from stages where id = stage_id)`,
    )})`,
  present(facts) {
    const { person, festival } = facts;
    const sets = fitted(facts);
    return {
      id: `schedule:${person.id}:${festival.id}`,
      person,
      festival,
      setCount: sets.length,
      matchCount: sets.filter((set) => set.fit === "match").length,
      clashCount: sets.filter((set) => set.fit === "clash").length,
      sets: sets.slice(0, MOST_SETS_SHOWN),
    };
  },
};
