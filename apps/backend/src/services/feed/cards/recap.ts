import type { FestivalSet } from "@festival/shared/contract/catalog";
import type { CardOf } from "@festival/shared/contract/feed";
import { recapFigures } from "@festival/shared/rules/recap";
import { sql } from "drizzle-orm";
import { hasRecap } from "../../friends/history";
import { ACTOR, ACTOR_JSON, type CardType, FESTIVAL_JSON, ofFestival } from "./card-type";
import { picksJson } from "./schedule";

interface Facts extends Pick<CardOf<"recap">, "person" | "festival"> {
  picks: (Pick<FestivalSet, "id" | "stageId" | "startsAt" | "endsAt"> & {
    attended: boolean | null;
    stageName: string;
  })[];
}

/** The figures are worked out when read, so they follow the archive. */
export const recapCard: CardType<"recap", Facts> = {
  isTrue: ({ now }) => ofFestival(hasRecap(ACTOR, now)),
  facts: () => sql`json_build_object('person', ${ACTOR_JSON}, 'festival', ${FESTIVAL_JSON},
    'picks', ${picksJson(
      ACTOR,
      sql`, 'attended', item.attended, 'stageId', stage_id::text,
        'stageName', (select name from stages where id = stage_id)`,
    )})`,
  present({ person, festival, picks }, nowMs) {
    const figures = recapFigures(
      festival,
      picks.map((pick) => ({ set: { ...pick, cancelled: false }, attended: pick.attended })),
      nowMs,
    );
    return {
      id: `recap:${person.id}:${festival.id}`,
      person,
      festival,
      setCount: figures?.setIds.length ?? 0,
      totalMinutes: figures?.totalMinutes ?? 0,
      topStageName: picks.find((pick) => pick.stageId === figures?.topStageId)?.stageName ?? null,
    };
  },
};
