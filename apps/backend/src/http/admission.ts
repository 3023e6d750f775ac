import { perServer } from "../services";
import { busy } from "./send-error";

/** A phone gives up after 15 seconds, which must also cover a weak signal and its own queue of calls. */
const LONGEST_WAIT_MS = 4000;
/** A long line that has waited this long takes no more. */
const FULL_AFTER_MS = 2000;
/** So that a stream of new connections cannot stop all work. */
const MOST_TURNS_YIELDED = 16;
const BEHIND_AFTER_MS = 200;
const BEHIND_FOR_MS = 1000;
const SMALL_BODY_BYTES = 16 * 1024;
const MOST_BODY_BYTES = 256 * 2 ** 20;

interface Waiter {
  sinceMs: number;
  start(): void;
}

/** Lets requests in by turns, and turns away with 503 those that would wait too long. */
class Admission {
  private readonly line = new Set<Waiter>();
  private atWork = 0;
  private bodyBytes = 0;
  private isTurnTaken = false;
  private hasJustAccepted = false;
  private turnsYielded = 0;
  private behindUntilMs = 0;

  constructor(private readonly mostAtWork: number) {}

  /** Whether requests have lately had to wait, so that work which can be put off should be. */
  get isBehind(): boolean {
    return performance.now() < this.behindUntilMs;
  }

  /** Call on each new connection, since more may be waiting behind it. */
  noteConnection(): void {
    this.hasJustAccepted = true;
  }

  async run<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.waitInLine();
    try {
      return await task();
    } finally {
      this.leave();
    }
  }

  /** For a part of a `run` that only waits, and for long. It gives up its place meanwhile. */
  async stepAside<Result>(task: () => Promise<Result>): Promise<Result> {
    this.leave();
    try {
      return await task();
    } finally {
      this.atWork += 1;
    }
  }

  /** One bar of signal can take minutes to send a body, so bodies are bounded by their memory. */
  async withBody<Result>(bytes: number, task: () => Promise<Result>): Promise<Result> {
    if (bytes > SMALL_BODY_BYTES && this.bodyBytes + bytes > MOST_BODY_BYTES) throw busy();
    this.bodyBytes += bytes;
    try {
      return await this.stepAside(task);
    } finally {
      this.bodyBytes -= bytes;
    }
  }

  private waitInLine(): Promise<void> {
    if (this.line.size >= this.mostAtWork && this.longestWaitMs() > FULL_AFTER_MS) throw busy();
    return new Promise((resolve, reject) => {
      const deadline = setTimeout(() => {
        this.line.delete(waiter);
        reject(busy());
      }, LONGEST_WAIT_MS);
      const start = (): void => {
        clearTimeout(deadline);
        resolve();
      };
      const waiter = { sinceMs: performance.now(), start };
      this.line.add(waiter);
      this.startNext();
    });
  }

  private longestWaitMs(): number {
    const [first] = this.line;
    return first ? performance.now() - first.sinceMs : 0;
  }

  private leave(): void {
    this.atWork -= 1;
    this.startNext();
  }

  // Node accepts one connection on each turn of its loop, and those still with the kernel cannot be
  // told 503. So a turn starts one request at most, and none while connections are coming in.
  private startNext(): void {
    const [first] = this.line;
    if (!first) return;
    if (this.longestWaitMs() > BEHIND_AFTER_MS)
      this.behindUntilMs = performance.now() + BEHIND_FOR_MS;
    if (this.isTurnTaken || this.atWork >= this.mostAtWork) return;
    this.isTurnTaken = true;
    setImmediate(() => {
      this.isTurnTaken = false;
      this.startNext();
    });
    const shouldYield = this.hasJustAccepted && this.turnsYielded < MOST_TURNS_YIELDED;
    this.hasJustAccepted = false;
    this.turnsYielded = shouldYield ? this.turnsYielded + 1 : 0;
    if (shouldYield) return;
    this.line.delete(first);
    this.atWork += 1;
    first.start();
  }
}

export const admissionOf = perServer(({ config }) => new Admission(config.maxOpenRequests));
