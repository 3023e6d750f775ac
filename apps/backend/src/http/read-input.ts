import type { Endpoint } from "@festival/shared/contract/endpoint";
import type { Context } from "hono";
import type { z } from "zod";
import { invalidField } from "../errors";

// PostgreSQL cannot store NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function pathToUnstorableText(value: unknown): string[] | undefined {
  if (typeof value === "string") return UNSTORABLE.test(value) ? [] : undefined;
  if (typeof value !== "object" || value === null) return undefined;
  for (const [key, child] of Object.entries(value)) {
    const path = pathToUnstorableText(child);
    if (path) return [key, ...path];
  }
  return undefined;
}

function validated(schema: z.ZodType, value: unknown, part: string): unknown {
  const result = schema.safeParse(value);
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    throw invalidField(path.join(".") || part, message);
  }
  const path = pathToUnstorableText(result.data);
  if (path) throw invalidField(path.join(".") || part, "Has a character that cannot be stored");
  return result.data;
}

async function readBody(http: Context, isUpload: boolean): Promise<unknown> {
  try {
    return isUpload ? await http.req.parseBody() : JSON.parse((await http.req.text()) || "{}");
  } catch {
    throw invalidField("body", isUpload ? "Not a multipart form" : "Not valid JSON");
  }
}

export async function readInput(
  { params, query, body, uploadLimitBytes }: Endpoint,
  http: Context,
): Promise<Record<"params" | "query" | "body", unknown>> {
  return {
    params: params && validated(params, http.req.param(), "params"),
    query: query && validated(query, http.req.query(), "query"),
    body: body && validated(body, await readBody(http, uploadLimitBytes !== undefined), "body"),
  };
}
