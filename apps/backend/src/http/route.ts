import type { Endpoint, OutputOf, ParsedInputOf } from "@festival/shared/contract/endpoint";
import type { Context } from "hono";
import type { Services } from "../services";
import type { Viewer } from "../services/accounts/access-tokens";

export type Call<E extends Endpoint> = ParsedInputOf<E> & {
  viewer: E["access"] extends "anyone" ? undefined : Viewer;
  http: Context;
};

export interface Route {
  endpoint: Endpoint;
  handle(call: never, services: Services): unknown;
}

// biome-ignore lint/suspicious/noConfusingVoidType: a call with no answer may return nothing
type Answer<E extends Endpoint> = Response | (E extends { response: unknown } ? OutputOf<E> : void);

/** Pairs a contract endpoint with its handler, which runs after sign-in and validation. */
export const serve = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>, services: Services) => Answer<E> | Promise<Answer<E>>,
): Route => ({ endpoint, handle });
