import type { Services } from "../services";
import type { BusMessage } from "./messages";

type SocketDelivery = Extract<BusMessage, { kind: "socket" }>;
type Members = { key: string; ids: string[] };
type Send = (userId: string, text: string) => void;

/** Twenty edits replayed at once reach each friend as one event. */
const GATHER_MS = 250;

// A person's own devices are told along with their friends'.
const MEMBERS = `
  select id::text as key, array(select friend_id from friend_links where user_id = id) || id as ids
  from unnest($1::uuid[]) id
  union all
  select festival::text, array(
    select user_id from attendance where festival_id = festival and status is not null
    union select user_id from schedule_items where festival_id = festival and not removed)
  from unnest($2::bigint[]) festival`;

/**
 * Turns audiences into people. Friends and festival-goers are looked up just before sending, so
 * someone who has been unfriended in the meantime hears nothing.
 */
export function audienceDispatcher({ database, log }: Services, send: Send) {
  let friendsOf = new Map<string, Set<string>>();
  let goersOf = new Map<string, Set<string>>();
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function sendGathered(): Promise<void> {
    const [people, festivals] = [friendsOf, goersOf];
    friendsOf = new Map();
    goersOf = new Map();
    try {
      const keys = [[...people.keys()], [...festivals.keys()]];
      for (const { key, ids } of await database.query<Members>(MEMBERS, keys)) {
        const texts = people.get(key) ?? festivals.get(key)!;
        for (const text of texts) for (const userId of ids) send(userId, text);
      }
    } catch (error) {
      log.warn({ code: (error as { code?: string }).code }, "socket events not sent yet");
      for (const [key, texts] of people) gather(friendsOf, key, ...texts);
      for (const [key, texts] of festivals) gather(goersOf, key, ...texts);
    }
  }

  // The next round waits for this one, so a busy database gets larger batches and not more of them.
  function schedule(): void {
    if (timer || isStopped || friendsOf.size + goersOf.size === 0) return;
    timer = setTimeout(async () => {
      await sendGathered();
      timer = undefined;
      schedule();
    }, GATHER_MS);
  }

  function gather(waiting: Map<string, Set<string>>, key: string, ...texts: string[]): void {
    waiting.set(key, new Set([...(waiting.get(key) ?? []), ...texts]));
    schedule();
  }

  return {
    dispatch({ to, event }: SocketDelivery): void {
      const text = JSON.stringify(event);
      if ("friendsOf" in to) gather(friendsOf, to.friendsOf, text);
      else if ("festivalId" in to) gather(goersOf, to.festivalId, text);
      else for (const userId of to.userIds) send(userId, text);
    },
    stop(): void {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
