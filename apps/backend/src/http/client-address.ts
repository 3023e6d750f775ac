import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import type { Config } from "../config";

/** Each trusted proxy appends its peer to X-Forwarded-For; anything before that is the caller's claim. */
export function clientAddress(http: Context, { trustedProxies }: Config): string {
  const forwarded = trustedProxies > 0 ? http.req.header("x-forwarded-for") : undefined;
  return (
    forwarded?.split(",").at(-trustedProxies)?.trim() ??
    getConnInfo(http).remote.address ??
    "unknown"
  );
}
