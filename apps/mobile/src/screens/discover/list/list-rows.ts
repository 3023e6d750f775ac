import type { FestivalCard } from "@festival/shared/contract/discover";
import { formatDate, monthName } from "@festival/shared/time/format";
import { datesText } from "../../catalog/festival-text";
import { monthAt, monthOfYear, yearFrom } from "../filters/months";
import type { DiscoverView } from "../filters/route-params";

/** Festivals with no dates yet that are usually in these months (1 to 12). */
export interface UndatedOffer {
  months: number[];
  count: number;
}

export type ListItem = { key: string } & (
  | { kind: "heading"; title: string }
  | { kind: "card"; festival: FestivalCard }
  | ({ kind: "undated"; alone?: boolean } & UndatedOffer)
);

/** The months of the year that the date filter touches. */
export function filteredMonths({ months, from, to }: DiscoverView, nowMs: number): number[] {
  const range = from || to ? yearFrom(from?.slice(0, 7) ?? monthAt(nowMs)) : [];
  const touched = months ? [...months].sort() : range.filter((month) => !to || month <= to);
  return [...new Set(touched.map(monthOfYear))];
}

export function undatedOffer(
  months: number[],
  byMonth: Record<string, number>,
): UndatedOffer | null {
  const usual = months.filter((month) => byMonth[month]);
  const count = usual.reduce((sum, month) => sum + byMonth[month]!, 0);
  return count > 0 ? { months: usual, count } : null;
}

/** A festival that began before the list's first month is shown under that month. */
function monthListedUnder(startDate: string, view: DiscoverView, nowMs: number): string {
  const earliest = [
    startDate.slice(0, 7),
    view.from?.slice(0, 7) ?? "",
    view.when ? "" : monthAt(nowMs),
  ]
    .sort()
    .at(-1)!;
  return [...(view.months ?? [])].sort().find((month) => month >= earliest) ?? earliest;
}

const SORT_HEADINGS = {
  nearest: "Nearest first",
  friends: "Most friends first",
  match: "Best match first",
};

interface ListParts {
  cards: readonly FestivalCard[];
  view: DiscoverView;
  undatedByMonth: Record<string, number>;
  isComplete: boolean;
  nowMs: number;
}

/** Cards under their headings. Each month, and the date filter, ends by offering its undated ones. */
export function listItems({
  cards,
  view,
  undatedByMonth,
  isComplete,
  nowMs,
}: ListParts): ListItem[] {
  const items: ListItem[] = [];
  const offered = new Set<number>();
  function offer(months: number[]): void {
    const undated = undatedOffer(
      months.filter((month) => !offered.has(month)),
      undatedByMonth,
    );
    if (undated) items.push({ kind: "undated", key: `undated ${undated.months}`, ...undated });
    for (const month of months) offered.add(month);
  }

  /** Months with no dated festival would otherwise be passed over, undated ones and all. */
  function offerMonthsPassed(before?: string): void {
    if (view.when || filteredMonths(view, nowMs).length > 0) return;
    const passed = yearFrom(monthAt(nowMs))
      .filter((month) => !before || month < before)
      .map(monthOfYear)
      .filter((month) => !offered.has(month));
    const undated = undatedOffer(passed, undatedByMonth);
    if (!undated) return;
    const { months } = undated;
    const title = [...new Set([months[0]!, months.at(-1)!])].map((month) => monthName(month));
    items.push(
      { kind: "heading", key: `above undated ${months}`, title: title.join(" to ") },
      { kind: "undated", key: `undated ${months}`, alone: true, ...undated },
    );
    for (const month of months) offered.add(month);
  }

  const sortHeading = view.sort && view.sort !== "soonest" && SORT_HEADINGS[view.sort];
  // A festival that an editor moves while the list is being read can arrive twice.
  const unique = new Map(cards.map((card) => [card.id, card]));
  let section: { key: string; months: number[] } | undefined;
  for (const festival of unique.values()) {
    const { startDate } = festival;
    const month = !sortHeading && startDate && monthListedUnder(startDate, view, nowMs);
    const key = sortHeading || month || datesText(festival);
    if (key !== section?.key) {
      offer(section?.months ?? []);
      if (month || section?.months.length) offerMonthsPassed(month || undefined);
      section = { key, months: month ? [monthOfYear(month)] : [] };
      const title = month ? formatDate(`${month}-01`, "MMMM yyyy") : key;
      items.push({ kind: "heading", key: `above ${festival.id}`, title });
    }
    items.push({ kind: "card", key: festival.id, festival });
  }
  if (isComplete && section)
    offer([...new Set([...section.months, ...filteredMonths(view, nowMs)])]);
  return items;
}
