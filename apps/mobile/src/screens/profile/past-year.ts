import type { Festival } from "@festival/shared/contract/catalog";
import { EARLIEST_PAST_YEAR } from "@festival/shared/contract/plans";
import { hasEnded } from "@festival/shared/rules/festival-time";

type Edition = Pick<Festival, "startDate" | "endsAt" | "usualMonth">;

type PastYear<E> = { problem: string } | { year: number; edition: E | undefined };

/** What a typed year means for a series: one of its editions, or a year that the catalog lacks. */
export function readPastYear<E extends Edition>(
  typed: string,
  editions: readonly E[],
  nowMs: number,
): PastYear<E> {
  const now = new Date(nowMs);
  const year = /^\d{4}$/.test(typed.trim()) ? Number(typed) : 0;
  if (year < EARLIEST_PAST_YEAR || year > now.getUTCFullYear()) {
    return { problem: `Enter a year from ${EARLIEST_PAST_YEAR} to ${now.getUTCFullYear()}` };
  }
  const ofYear = editions.filter(({ startDate }) => startDate?.startsWith(`${year}`));
  const edition = ofYear.find((each) => hasEnded(each, nowMs));
  const isUsuallyLater =
    year === now.getUTCFullYear() &&
    editions.some(({ usualMonth }) => (usualMonth ?? 0) > now.getUTCMonth() + 1);
  if (!edition && (ofYear.length > 0 || isUsuallyLater)) {
    return { problem: `The ${year} edition isn't over yet` };
  }
  return { year, edition };
}
