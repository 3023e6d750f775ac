import type { Services, Work } from "../services";

/** Periodic work. It runs in one transaction, on one server at a time. */
export interface Job {
  name: string;
  everyMs: number;
  run(work: Work, services: Services): Promise<void>;
}
