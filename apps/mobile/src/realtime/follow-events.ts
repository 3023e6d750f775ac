import type { Endpoint } from "@festival/shared/contract/endpoint";
import { getFeed } from "@festival/shared/contract/feed";
import { listFriendRequests, listSuggestions } from "@festival/shared/contract/friends";
import { getBadges, listNotices } from "@festival/shared/contract/notices";
import { getPost, type PostDetail } from "@festival/shared/contract/posts";
import type { QueryClient } from "@tanstack/react-query";
import type { ApiClient } from "../api/client";
import { isNotFound } from "../api/errors";
import { forgetPerson } from "../offline/feed/forget-person";
import { changePost, postKey, removePost, storedPost } from "../offline/feed/stored-feed";
import type { OfflineStore } from "../offline/store";
import type { LiveEvent, Socket } from "./socket";

/** A friend who picks forty sets sends forty events, which should cost one refetch. */
const GATHER_MS = 600;

interface Following {
  socket: Pick<Socket, "subscribe">;
  api: ApiClient;
  reads: QueryClient;
  store: Pick<OfflineStore, "sync" | "festivalChanged" | "dropFriend">;
}

/** Refetches what each event has made stale, until the result is called. */
export function followEvents({ socket, api, reads, store }: Following): () => void {
  const due = new Map<string, () => unknown>();
  const running = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function soon(name: string, task: () => unknown): void {
    due.set(name, task);
    timer ??= setTimeout(runDue, GATHER_MS);
  }

  // A refetch waits for its last run, so that a slow server is asked less often and not more.
  function runDue(): void {
    timer = undefined;
    for (const [name, task] of due) {
      if (running.has(name)) continue;
      due.delete(name);
      running.add(name);
      Promise.allSettled([task()]).then(() => {
        running.delete(name);
        if (due.has(name)) timer ??= setTimeout(runDue, GATHER_MS);
      });
    }
  }

  function refetch(...endpoints: Endpoint[]): void {
    for (const { path } of endpoints) {
      soon(path, () => reads.invalidateQueries({ queryKey: [path] }));
    }
  }

  /** Every read of one festival or person, such as its detail or their profile. */
  function refetchAbout(pathPrefix: string, id: string): void {
    soon(pathPrefix + id, () =>
      reads.invalidateQueries({
        predicate: ({ queryKey: [path, input] }) =>
          String(path).startsWith(pathPrefix) &&
          (input as { params?: { id?: string } } | undefined)?.params?.id === id,
      }),
    );
  }

  const refetchAll = (): void =>
    soon("all", () => Promise.all([reads.invalidateQueries(), store.sync()]));

  /** The feed's newest page would miss a post that is further down. */
  async function refetchPost(id: string): Promise<void> {
    if (!storedPost(reads, id)) return reads.invalidateQueries({ queryKey: postKey(id) });
    try {
      const post = await api.call(getPost, { params: { id } });
      const { reacted, reactionCount, replyCount } = post;
      reads.setQueryData<PostDetail>(postKey(id), (stored) => stored && post);
      changePost(reads, id, () => ({ reacted, reactionCount, replyCount }));
    } catch (error) {
      if (isNotFound(error)) removePost(reads, id);
    }
  }

  function handle(event: LiveEvent): void {
    switch (event.type) {
      case "connected":
        if (event.isFirst) refetch(getFeed, getBadges, listFriendRequests);
        else refetchAll();
        break;
      case "friend.request":
      case "friend.joined":
        refetch(listFriendRequests, listSuggestions, getBadges);
        refetchAbout("/users/", event.userId);
        break;
      case "friend.accepted":
        refetchAll();
        break;
      case "friend.removed":
        forgetPerson(reads, event.userId);
        store.dropFriend(event.userId);
        refetchAll();
        break;
      case "schedule.changed":
      case "lineup.changed": {
        const { festivalId } = event;
        const userId = "userId" in event ? event.userId : undefined;
        soon(`plans ${festivalId} ${userId}`, () => store.festivalChanged(festivalId, userId));
        refetch(getFeed, getBadges);
        refetchAbout("/festivals/", festivalId);
        if (userId) refetchAbout("/users/", userId);
        break;
      }
      case "feed.post":
        soon(`post ${event.postId}`, () => refetchPost(event.postId));
        refetch(getFeed, getBadges);
        break;
      case "notice.added":
        refetch(listNotices, getBadges, getFeed);
    }
  }

  const unsubscribe = socket.subscribe(handle);
  return () => {
    unsubscribe();
    due.clear();
    clearTimeout(timer);
  };
}
