import {
  answerFriendship,
  endFriendship,
  type Friendship,
  listSuggestions,
  requestFriendship,
  setMuted,
} from "@festival/shared/contract/friends";
import { blockPerson, unblockPerson } from "@festival/shared/contract/moderation";
import type { Person } from "@festival/shared/contract/people";
import { useQueryClient } from "@tanstack/react-query";
import { messageOf } from "../../api/errors";
import { useApi } from "../../api/use-api";
import { dropCardsOf, forgetPerson } from "../../offline/feed/forget-person";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { confirm } from "../../ui/confirm";
import { showToast } from "../../ui/toast";
import { firstName } from "./people-text";

export type NamedPerson = Pick<Person, "id" | "displayName">;

/** Online only. Each shows its own failure, and says whether it was done. */
export function useFriendActions(person: NamedPerson) {
  const api = useApi();
  const reads = useQueryClient();
  const store = useOfflineStore();
  const params = { id: person.id };
  const name = firstName(person);

  async function attempt(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      showToast(messageOf(error), { tone: "danger" });
      return false;
    } finally {
      // Who my friends are shows on nearly every screen.
      reads.invalidateQueries();
    }
  }

  function welcome({ status }: Friendship): void {
    if (status !== "accepted") return;
    showToast(`You and ${name} are now friends`);
    store.sync();
  }

  async function forget(): Promise<void> {
    forgetPerson(reads, person.id);
    await store.dropFriend(person.id);
  }

  const end = (id: string) => api.call(endFriendship, { params: { id } });

  const setMute = (muted: boolean): Promise<boolean> =>
    attempt(async () => {
      await api.call(setMuted, { params, body: { muted } });
      if (!muted) return showToast(`${name} is back in your feed`);
      dropCardsOf(reads, person.id);
      const action = { label: "Undo", onPress: () => setMute(false) };
      showToast(`${name} is muted. You're still friends.`, { action });
    });

  return {
    /** Accepts, if they have asked too. Throws, so that a form can show why it failed. */
    async request(): Promise<Friendship> {
      const friendship = await api.call(requestFriendship, { body: { addresseeId: person.id } });
      welcome(friendship);
      // A suggestion stays in view, now marked as requested, until the list is next opened.
      reads.invalidateQueries({ refetchType: "none" });
      reads.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== listSuggestions.path,
      });
      return friendship;
    },
    answer: (id: string, status: "accepted" | "declined") =>
      attempt(() => api.call(answerFriendship, { params: { id }, body: { status } }).then(welcome)),
    withdraw: (friendshipId: string) => attempt(() => end(friendshipId)),
    remove: async (friendshipId: string) =>
      (await confirm({
        title: `Remove ${person.displayName}?`,
        message: "You will no longer see each other's schedules and posts. They won't be told.",
        confirmLabel: "Remove",
        destructive: true,
      })) && attempt(() => end(friendshipId).then(forget)),
    block: async () =>
      (await confirm({
        title: `Block ${person.displayName}?`,
        message: "You will be hidden from each other everywhere. They won't be told.",
        confirmLabel: "Block",
        destructive: true,
      })) &&
      attempt(async () => {
        await api.call(blockPerson, { params });
        showToast(`${name} is blocked`);
        await forget();
      }),
    unblock: () => attempt(() => api.call(unblockPerson, { params })),
    setMute,
  };
}
