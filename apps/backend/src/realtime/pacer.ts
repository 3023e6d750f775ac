import type { Connections } from "./connections";

const ROUND_MS = 250;
const PEOPLE_A_ROUND = 100;
const PEOPLE_A_ROUND_WHEN_BEHIND = 2;
const PACE_STEP = 4;

/**
 * Each event makes an app refetch, so events are a load that the server sets itself. They go out at
 * a pace that it can serve, and repeats merge while they wait.
 */
export function eventPacer(
  connections: Pick<Connections, "has" | "send">,
  isBehind: () => boolean,
) {
  const held = new Map<string, Set<string>>();
  let pace = PEOPLE_A_ROUND;
  let allowance = pace;

  function release(): void {
    for (const [userId, texts] of held) {
      if (allowance === 0) return;
      allowance -= 1;
      held.delete(userId);
      for (const text of texts) connections.send(userId, text);
    }
  }

  const rounds = setInterval(() => {
    // The pace recovers by steps, or one quiet moment would put the server behind again.
    pace = isBehind() ? PEOPLE_A_ROUND_WHEN_BEHIND : Math.min(pace + PACE_STEP, PEOPLE_A_ROUND);
    allowance = pace;
    release();
  }, ROUND_MS);

  return {
    send(userId: string, text: string): void {
      if (!connections.has(userId)) return;
      held.set(userId, (held.get(userId) ?? new Set<string>()).add(text));
      release();
    },
    stop: (): void => clearInterval(rounds),
  };
}
