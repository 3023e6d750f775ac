import { observable, type WritableObservable } from "../lib/observable";

/** The device's clock, corrected by the server's. */
export interface ServerClock {
  now(): number;
  /** Server time less device time. The app stores it, so that it holds after an offline restart. */
  offsetMs: WritableObservable<number>;
  /** Call as a request leaves, and call the result with the time on its answer. */
  startReading(): (serverMs: number) => void;
}

const TOLERANCE_MS = 50;

export function createServerClock(deviceNow: () => number = () => Date.now()): ServerClock {
  const offsetMs = observable(0);
  return {
    offsetMs,
    now: () => deviceNow() + offsetMs.get(),
    startReading() {
      const sentAtMs = deviceNow();
      return (serverMs) => {
        // The server read its clock at some point of the round trip. Moving only when the offset
        // cannot be right keeps a slow answer from spoiling what a quick one found.
        const least = serverMs - deviceNow() - TOLERANCE_MS;
        const most = serverMs - sentAtMs + TOLERANCE_MS;
        const current = offsetMs.get();
        if (current < least || current > most) offsetMs.set(Math.round((least + most) / 2));
      };
    },
  };
}
