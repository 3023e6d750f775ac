import type { Person } from "@festival/shared/contract/people";
import type { QueryClient } from "@tanstack/react-query";
import { peopleOf } from "../offline/feed/cards";
import { forgetPerson, storedOwners } from "../offline/feed/forget-person";
import { storedCards } from "../offline/feed/stored-feed";
import type { SeenPhotos } from "../offline/photos/seen-photos";
import type { OfflineStore } from "../offline/store";

interface Following {
  me: Pick<Person, "id" | "avatarUrl">;
  reads: QueryClient;
  store: Pick<OfflineStore, "friends" | "plans">;
  photos: SeenPhotos;
}

/**
 * Removes an ex-friend's cards and photos whenever the stored list of friends loses someone, which
 * also covers a friendship that ended while the app was closed. Returns the way to stop.
 */
export function followFriends({ me, reads, store, photos }: Following): () => void {
  let before = store.friends.get();

  function forgetOthers(): boolean {
    const allowed = new Set([me.id, ...store.friends.get().map(({ id }) => id)]);
    const known = [...before, ...storedCards(reads).flatMap(peopleOf)].map(({ id }) => id);
    const gone = new Set([...known, ...storedOwners(reads)].filter((id) => !allowed.has(id)));
    before = store.friends.get();
    for (const id of gone) forgetPerson(reads, id);
    return gone.size > 0;
  }

  // The read cache is bounded, so this bounds the photos too.
  function dropUnusedPhotos(): void {
    const answers = reads.getQueriesData({}).map(([, data]) => data);
    photos
      .keepMentioned(JSON.stringify([me.avatarUrl, answers, store.friends.get()]))
      .catch(() => {});
  }

  const isListKnown = store.plans.fetchedAtMs.get() !== null;
  if (isListKnown) forgetOthers();
  dropUnusedPhotos();
  return store.friends.subscribe(() => forgetOthers() && dropUnusedPhotos());
}
