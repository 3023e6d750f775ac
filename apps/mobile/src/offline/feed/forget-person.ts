import { getArchive, getRecap } from "@festival/shared/contract/archive";
import { getFeed } from "@festival/shared/contract/feed";
import { getPost, type PostDetail } from "@festival/shared/contract/posts";
import type { Query, QueryClient } from "@tanstack/react-query";
import { readKey } from "../../api/read-key";
import { without } from "./cards";
import { changeCards } from "./stored-feed";

/** Takes someone's cards out of the stored feed. */
export function dropCardsOf(reads: QueryClient, userId: string): void {
  changeCards(reads, (card) => without(card, userId));
  reads.invalidateQueries({ queryKey: readKey(getFeed) });
}

/** Whose archive, recap or post a read holds. */
function ownerOf({ queryKey: [path, input], state }: Query): string | undefined {
  if (state.data === undefined) return undefined;
  if (path === getPost.path) return (state.data as PostDetail).author.id;
  const isTheirPast = path === getArchive.path || path === getRecap.path;
  return isTheirPast ? (input as { params: { id: string } }).params.id : undefined;
}

export const storedOwners = (reads: QueryClient): string[] =>
  reads
    .getQueryCache()
    .getAll()
    .flatMap((query) => ownerOf(query) ?? []);

/**
 * For an ex-friend. The feed is edited, since it must stay readable offline. What they own is erased
 * even from an open screen. Any other read that names them is dropped, or fetched again if shown.
 */
export function forgetPerson(reads: QueryClient, userId: string): void {
  dropCardsOf(reads, userId);
  const predicate = ({ queryKey, state }: Query): boolean =>
    queryKey[0] !== getFeed.path && JSON.stringify([queryKey, state.data]).includes(userId);
  reads.removeQueries({
    predicate: (query) => query.getObserversCount() === 0 && predicate(query),
  });
  reads.invalidateQueries({ predicate });
  const owned = reads.getQueryCache().findAll({ predicate: (query) => ownerOf(query) === userId });
  reads.resetQueries({ predicate: (query) => owned.includes(query) });
}
