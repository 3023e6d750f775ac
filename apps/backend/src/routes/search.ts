import {
  closeFestivalSuggestion,
  listFestivalSuggestions,
  listSearchIdeas,
  search,
  suggestFestival,
} from "@festival/shared/contract/search";
import { isSearchable, parseQuery } from "@festival/shared/names/query";
import { toIso } from "@festival/shared/time/zone";
import { admissionOf } from "../http/admission";
import { type Route, serve } from "../http/route";
import { spend } from "../services/rate-limits";
import {
  listSuggestions,
  removeSuggestion,
  saveSuggestion,
} from "../services/search/festival-suggestions";
import { searchIdeas } from "../services/search/ideas";
import { NO_RESULTS, searchAll, searchKind } from "../services/search/search";
import { searcherFor } from "../services/search/searcher";

export const searchRoutes: Route[] = [
  serve(search, async ({ query: { q, type, cursor, limit }, viewer }, services) => {
    const query = isSearchable(q) ? parseQuery(q) : null;
    if (!query) return NO_RESULTS;
    if (!type || type === "people") await spend(services, "peopleSearch", viewer.userId);
    const searcher = searcherFor(services, viewer.userId);
    const { guide } = searcher;
    if (guide.isLoading) await admissionOf(services).stepAside(() => guide.known());
    return type
      ? searchKind(searcher, query, { kind: type, offset: Number(cursor ?? 0), limit })
      : searchAll(searcher, query);
  }),

  serve(listSearchIdeas, ({ viewer }, services) =>
    searchIdeas(searcherFor(services, viewer.userId)),
  ),

  serve(suggestFestival, async ({ body, viewer: { userId } }, services) => {
    await spend(services, "festivalSuggestions", userId);
    await saveSuggestion(services.db, { ...body, userId, createdAt: toIso(services.clock.now()) });
  }),

  serve(listFestivalSuggestions, ({ query }, { db }) => listSuggestions(db, query)),

  serve(closeFestivalSuggestion, ({ params }, { db }) => removeSuggestion(db, params.id)),
];
