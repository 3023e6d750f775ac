import type { SocketEvent } from "@festival/shared/contract/events";
import type { Services } from "../services";
import type { BusMessage } from "./messages";

type SocketDelivery = Extract<BusMessage, { kind: "socket" }>;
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
    const keys = [[...friendsOf.keys()], [...goersOf.keys()]];
    const texts = new Map([...friendsOf, ...goersOf]);
    friendsOf = new Map();
    goersOf = new Map();
    for (const { key, ids } of await database.query<{ key: string; ids: string[] }>(
      MEMBERS,
      keys,
    )) {
      for (const text of texts.get(key)!) for (const userId of ids) send(userId, text);
    }
  }

  // The next round waits for this one, so a busy database gets larger batches and not more of them.
  function schedule(): void {
    if (timer || isStopped || friendsOf.size + goersOf.size === 0) return;
    timer = setTimeout(async () => {
      await sendGathered().catch((err) => log.warn({ err }, "socket events not sent"));
      timer = undefined;
      schedule();
    }, GATHER_MS);
  }

  function gather(waiting: Map<string, Set<string>>, key: string, event: SocketEvent): void {
    waiting.set(key, (waiting.get(key) ?? new Set<string>()).add(JSON.stringify(event)));
    schedule();
  }

  return {
    dispatch({ to, event }: SocketDelivery): void {
      if ("friendsOf" in to) gather(friendsOf, to.friendsOf, event);
      else if ("festivalId" in to) gather(goersOf, to.festivalId, event);
      else for (const userId of to.userIds) send(userId, JSON.stringify(event));
    },
    stop(): void {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
