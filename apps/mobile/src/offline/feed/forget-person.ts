import { getFeed } from "@festival/shared/contract/feed";
import type { Query, QueryClient } from "@tanstack/react-query";
import { readKey } from "../../api/read-key";
import { without } from "./cards";
import { changeCards } from "./stored-feed";

/** Takes someone's cards out of the stored feed. */
export function dropCardsOf(reads: QueryClient, userId: string): void {
  changeCards(reads, (card) => without(card, userId));
  reads.invalidateQueries({ queryKey: readKey(getFeed) });
}

/**
 * For an ex-friend. The feed is edited, since it must stay readable offline. Any other read that
 * names them is dropped, or fetched again if it is on screen.
 */
export function forgetPerson(reads: QueryClient, userId: string): void {
  dropCardsOf(reads, userId);
  const predicate = ({ queryKey, state }: Query): boolean =>
    queryKey[0] !== getFeed.path && JSON.stringify([queryKey, state.data]).includes(userId);
  reads.removeQueries({
    predicate: (query) => query.getObserversCount() === 0 && predicate(query),
  });
  reads.invalidateQueries({ predicate });
}
