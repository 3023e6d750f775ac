import type { Endpoint } from "@festival/shared/contract/endpoint";
import type { QueryKey } from "@tanstack/react-query";

/**
 * Matches the cached reads of an endpoint: all of them, or those whose input contains `input`.
 * With the whole input it is the exact key of a `useRead`.
 */
export const readKey = (endpoint: Endpoint, input?: object): QueryKey =>
  input && Object.keys(input).length > 0 ? [endpoint.path, input] : [endpoint.path];

/** The exact key of a `usePagedRead`. `readKey` matches it too. */
export const pagedReadKey = (endpoint: Endpoint, input: object = {}): QueryKey => [
  endpoint.path,
  input,
  "pages",
];
