import { createHash } from "node:crypto";
import { LRUCache } from "lru-cache";
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";
import { Refusal } from "../errors";
import { perServer, type Services } from "../services";

interface Allowance {
  points: number;
  seconds: number;
  /** Points taken from the shared count at once, to spare the database a write on each request. */
  lease?: number;
}

const HOUR = 3600;

// By account wherever there is one: a whole festival shares a few addresses.
const ALLOWANCES = {
  requests: { points: 1800, seconds: 60, lease: 30 },
  passwordByAccount: { points: 10, seconds: 15 * 60 },
  passwordByAddress: { points: 1200, seconds: 60 },
  registerByAddress: { points: 2000, seconds: HOUR },
  peopleSearch: { points: 300, seconds: 60, lease: 10 },
  friendRequests: { points: 100, seconds: HOUR },
  contactUploads: { points: 10, seconds: 24 * HOUR },
  ownNumberChanges: { points: 5, seconds: 24 * HOUR },
  photoUploads: { points: 200, seconds: HOUR },
  posts: { points: 200, seconds: HOUR },
  reports: { points: 30, seconds: HOUR },
  festivalSuggestions: { points: 20, seconds: HOUR },
} satisfies Record<string, Allowance>;

type Bucket = keyof typeof ALLOWANCES;

const stateOf = perServer(({ database }) => {
  const storeClient = {
    async query({ text, values }: { text: string; values: unknown[] }) {
      const rows = await database.query(text, values);
      return { rows, rowCount: rows.length };
    },
  };
  const table = { tableName: "rate_limits", tableCreated: true, clearExpiredByTimeout: false };
  const shared = { storeClient, storeType: "pool", ...table };
  const limiters = Object.entries<Allowance>(ALLOWANCES).map(
    ([keyPrefix, { points, seconds, lease }]) => {
      const options = { keyPrefix, points, duration: seconds };
      // A block kept in memory spares the database, but another server could not forgive it.
      const inMemoryBlockOnConsumed = lease ? points + 1 : 0;
      return [
        keyPrefix,
        database.kind === "postgres"
          ? new RateLimiterPostgres({ ...options, ...shared, inMemoryBlockOnConsumed })
          : new RateLimiterMemory(options),
      ];
    },
  );
  return {
    limiters: Object.fromEntries(limiters) as Record<Bucket, RateLimiterAbstract>,
    leases: new LRUCache<string, { left: number }>({ max: 100_000, ttl: 60_000 }),
  };
});

// Stored keys name nobody, so they can outlive a deleted account.
const anonymous = (key: string): string => createHash("sha256").update(key).digest("base64url");

/** Counts one use against `key`, or refuses with 429. Call it outside any transaction. */
export async function spend(services: Services, bucket: Bucket, key: string): Promise<void> {
  if (!services.config.rateLimits) return;
  const { limiters, leases } = stateOf(services);
  const leaseKey = `${bucket}:${key}`;
  const held = leases.get(leaseKey);
  if (held && held.left > 0) {
    held.left -= 1;
    return;
  }
  // The lease is noted before it is paid for, so that parallel requests share one.
  const { lease = 1 }: Allowance = ALLOWANCES[bucket];
  if (lease > 1) leases.set(leaseKey, { left: lease - 1 });
  try {
    await limiters[bucket].consume(anonymous(key), lease);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    leases.delete(leaseKey);
    const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const wait = minutes === 1 ? "a minute" : `${minutes} minutes`;
    throw new Refusal("rate_limited", `Too many tries. Wait ${wait}.`, { retryAfterSeconds });
  }
}

/** Forgets the uses counted against `key`, as after a right password. */
export async function forgive(services: Services, bucket: Bucket, key: string): Promise<void> {
  if (services.config.rateLimits) await stateOf(services).limiters[bucket].delete(anonymous(key));
}
