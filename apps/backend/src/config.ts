import { resolve } from "node:path";
import { z } from "zod";
import { OperatorError } from "./errors";

const wholeNumber = z.coerce.number().int();

const environmentSchema = z
  .object({
    PORT: wholeNumber.min(0).max(65_535).default(8787),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z.string().default(".data"),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    DATABASE_POOL: wholeNumber.min(2).default(10),
    MEDIA_DIR: z.string().optional(),
    SIGNING_SECRET: z.string().min(32, "must have at least 32 characters").optional(),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    RATE_LIMITS: z.enum(["on", "off"]).default("on"),
    TRUSTED_PROXIES: wholeNumber.min(0).default(0),
    MAX_OPEN_REQUESTS: wholeNumber.min(1).default(64),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    databasePool: env.DATABASE_POOL,
    mediaDir: resolve(env.MEDIA_DIR ?? `${env.DATA_DIR}/media`),
    signingSecret: env.SIGNING_SECRET,
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ""),
    rateLimits: env.RATE_LIMITS === "on",
    trustedProxies: env.TRUSTED_PROXIES,
    maxOpenRequests: env.MAX_OPEN_REQUESTS,
    logLevel: env.LOG_LEVEL,
  }));

export type Config = z.output<typeof environmentSchema>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = environmentSchema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new OperatorError(`Check these settings.\n${problems.join("\n")}`);
}
