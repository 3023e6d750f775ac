import type { Festival } from "@festival/shared/contract/catalog";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { Card } from "../../ui/Card";
import { FestivalRow } from "../catalog/FestivalRow";
import { datesText } from "../catalog/festival-text";

interface NextEditionProps {
  festival: Festival;
  /** Latest first. */
  editions: readonly Festival[];
  nowMs: number;
}

/** Leads on from an edition that is over or cancelled. */
export function NextEdition({ festival, editions, nowMs }: NextEditionProps) {
  const isGone = (edition: Festival) => edition.cancelled || hasEnded(edition, nowMs);
  const next = isGone(festival) && editions.findLast((edition) => !isGone(edition));
  if (!next) return null;
  return (
    <Card flush>
      <FestivalRow
        festival={next}
        title="Next edition"
        subtitle={datesText(next, { long: true })}
        detail={undefined}
        chevron
      />
    </Card>
  );
}
