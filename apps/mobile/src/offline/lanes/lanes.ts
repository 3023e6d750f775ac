import { type Observable, observable } from "../../lib/observable";
import type { Problems } from "../problems";
import { createLane, type Lane, type LaneContext, type LaneOptions } from "./lane";

type AnyLane = Pick<Lane<unknown>, "entries" | "flush" | "start">;

/** Lanes send side by side, so photos never hold up a pick. */
export interface Lanes {
  /** Across the attached lanes, held entries included. */
  unsentCount: Observable<number>;
  /** The unsent entries that will leave by themselves: held ones wait for the user. */
  sendableCount: Observable<number>;
  /** A lane stored with this person's other data. Load it, then attach it. */
  create<Payload>(options: LaneOptions<Payload>): Lane<Payload>;
  /** Lets a lane send, now and on every reconnect, and counts it, until the result is called. */
  attach(lane: AnyLane): () => void;
  flushAll(): void;
}

export function createLanes(context: Omit<LaneContext, "onDamaged">, problems: Problems): Lanes {
  const attached = new Set<AnyLane>();
  const unsentCount = observable(0);
  const sendableCount = observable(0);

  function count(): void {
    const entries = [...attached].flatMap((lane) => lane.entries.get());
    unsentCount.set(entries.length);
    sendableCount.set(entries.filter(({ failure }) => failure === null).length);
  }

  async function onDamaged(damaged: number): Promise<void> {
    const title = `${damaged} unsent ${damaged === 1 ? "change" : "changes"} couldn't be read`;
    const reason = "A file on this device was damaged. Check what you last did offline.";
    await problems.record({ title, reason }).catch(() => problems.warn(`${title}. ${reason}`));
  }

  return {
    unsentCount,
    sendableCount,
    create: (options) => createLane({ ...context, onDamaged }, options),
    attach(lane) {
      attached.add(lane);
      const stops = [lane.start(), lane.entries.subscribe(count)];
      count();
      lane.flush();
      return () => {
        attached.delete(lane);
        for (const stop of stops) stop();
        count();
      };
    },
    flushAll() {
      for (const lane of attached) lane.flush();
    },
  };
}
