import { listFestivalCities } from "@festival/shared/contract/discover";
import { toIso } from "@festival/shared/time/zone";
import { useMemo } from "react";
import { useApi } from "../../api/use-api";
import { useRead } from "../../api/use-read";
import { completeFilters, readFilters } from "./filter-ideas";
import type { Answer } from "./search-answer";

/** The Discover filters that the text asks for, if it does. */
export function useFilterIdea(answer: Answer | null): ReturnType<typeof completeFilters> {
  const text = answer?.text ?? "";
  const today = toIso(useApi().now()).slice(0, 10);
  const idea = useMemo(() => readFilters(text, today), [text, today]);
  const mayNameCity = idea.labels.length > 0 && idea.leftover.length > 2;
  // Even a read that is off gets a cache entry for each input, so it has the same one on every key.
  const query = mayNameCity
    ? { q: idea.leftover.slice(0, 50), country: idea.view.country }
    : { q: "" };
  const cities = useRead(listFestivalCities, { query }, { enabled: mayNameCity, keep: "never" });
  const named = (mayNameCity && cities.data?.items) || [];
  return completeFilters(idea, [...named, ...(answer?.festivals ?? [])]);
}
