import { HOUR_MS, MINUTE_MS } from "@festival/shared/time/zone";
import { lt, sql } from "drizzle-orm";
import { rowsOf } from "../db/database";
import { withoutQuery } from "../db/errors";
import { passwordResets, rateLimits, sessions } from "../db/schema/accounts";
import { type Services, transact } from "../services";
import type { Job } from "./job";
import { refreshSearch } from "./search";
import { socialJobs } from "./social";
import { vacuumChangedTables } from "./vacuum";

const dropExpired: Job = {
  name: "drop expired",
  everyMs: HOUR_MS,
  async run({ db, now, nowMs }) {
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(passwordResets).where(lt(passwordResets.expiresAt, now));
    await db.delete(rateLimits).where(lt(rateLimits.expire, nowMs));
  },
};

const JOBS: Job[] = [dropExpired, refreshSearch, ...socialJobs];
const VACUUM_EVERY_MS = 30 * MINUTE_MS;

const runJob = (services: Services, job: Job): Promise<void> =>
  transact(services, async (work) => {
    const [turn] = await rowsOf<{ mine: boolean }>(
      work.db,
      sql`select pg_try_advisory_xact_lock(hashtext(${job.name})) as mine`,
    );
    if (turn?.mine) await job.run(work, services);
  });

export async function runJobsOnce(services: Services): Promise<void> {
  for (const job of JOBS) await runJob(services, job);
}

/** Runs each job now and then at its interval. The function returned waits for any that is running. */
export function startJobs(services: Services): () => Promise<void> {
  let running = Promise.resolve();
  const repeat = (name: string, everyMs: number, task: () => Promise<unknown>): NodeJS.Timeout => {
    const enqueue = (): void => {
      running = running.then(task).then(
        () => {},
        (error) => services.log.error({ stack: (withoutQuery(error) as Error).stack }, name),
      );
    };
    enqueue();
    return setInterval(enqueue, everyMs);
  };

  const timers = JOBS.map((job) => repeat(job.name, job.everyMs, () => runJob(services, job)));
  if (services.database.kind === "embedded") {
    timers.push(repeat("vacuum", VACUUM_EVERY_MS, () => vacuumChangedTables(services.database)));
  }
  return () => {
    for (const timer of timers) clearInterval(timer);
    return running;
  };
}
