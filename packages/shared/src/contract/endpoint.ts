import type { z } from "zod";

/** One API call. The server validates and documents from it, and the app is typed by it. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: "anyone" | "user" | "editor";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes `body` a multipart form of at most this size, in place of JSON. */
  uploadLimitBytes?: number;
  /** Absent when the answer has no body (204) or is not JSON. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  status?: 201;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = "params" | "query" | "body";

/** What a caller sends. */
export type InputOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** What a handler receives, after validation. */
export type ParsedInputOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type OutputOf<E extends Endpoint> = E extends { response: infer R }
  ? z.output<R>
  : undefined;

/** The path and query string for a call. Lists become comma lists; empty values are left out. */
export function urlOf(
  { path }: Pick<Endpoint, "path">,
  { params, query }: { params?: unknown; query?: unknown } = {},
): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => String(value ?? "") !== "")
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${filled}?${pairs.join("&")}` : filled;
}
