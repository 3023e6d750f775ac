import { type Endpoint, urlOf } from "@festival/shared/contract/endpoint";
import { errorSchema } from "@festival/shared/contract/errors";
import { SERVER_TIME_HEADER, TOKEN_TRANSPORT_HEADER } from "@festival/shared/contract/headers";
import axios, { type AxiosAdapter, type AxiosResponse } from "axios";
import { observable, type WritableObservable } from "../lib/observable";
import { RefusedError, RetryLaterError } from "./errors";
import { createPauses } from "./pauses";
import { createServerClock, type ServerClock } from "./server-clock";

const TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export interface ConnectionOptions {
  baseUrl: string;
  /** Asks for the refresh token as an HttpOnly cookie, as the web app does. */
  usesCookie?: boolean;
  timeoutMs?: number;
  deviceNow?: () => number;
  /** Replaces axios's transport, to simulate a bad link. */
  adapter?: AxiosAdapter;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** The way to our server, whoever is signed in. */
export interface Connection {
  baseUrl: string;
  clock: ServerClock;
  /** Whether the last call was answered by our server. Being on a network does not prove that. */
  reachable: WritableObservable<boolean>;
  send(
    endpoint: Endpoint,
    parts?: RequestParts,
    options?: CallOptions & { accessToken?: string },
  ): Promise<unknown>;
}

export function createConnection({
  baseUrl,
  usesCookie = false,
  timeoutMs = TIMEOUT_MS,
  deviceNow,
  adapter,
}: ConnectionOptions): Connection {
  const clock = createServerClock(deviceNow);
  const reachable = observable(true);
  const pauses = createPauses();
  const http = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    proxy: false,
    validateStatus: null,
    headers: usesCookie ? { [TOKEN_TRANSPORT_HEADER]: "cookie" } : {},
    ...(adapter && { adapter }),
  });

  function unreachable(): RetryLaterError {
    reachable.set(false);
    return new RetryLaterError("unreachable");
  }

  const send: Connection["send"] = async (endpoint, parts = {}, options = {}) => {
    const isUpload = endpoint.uploadLimitBytes !== undefined;
    const isTransfer = isUpload || endpoint.produces !== undefined;
    const url = urlOf(endpoint, parts);
    const call = options.accessToken && `${options.accessToken} ${endpoint.method} ${url}`;
    pauses.check(call);
    const finishReading = clock.startReading();
    const response = await http
      .request({
        method: endpoint.method,
        url,
        data: isUpload ? toFormData(parts.body as object) : parts.body,
        headers: {
          ...(options.accessToken && { authorization: `Bearer ${options.accessToken}` }),
          // Without this, axios labels React Native's FormData as URL-encoded.
          ...(isUpload && { "content-type": "multipart/form-data" }),
        },
        responseType: endpoint.produces ? "arraybuffer" : "json",
        timeout: options.timeoutMs ?? (isTransfer ? TRANSFER_TIMEOUT_MS : timeoutMs),
        signal: options.signal,
      })
      .catch((error: unknown) => {
        throw axios.isCancel(error) ? error : unreachable();
      });

    // A captive portal or a proxy answers too, but without our clock.
    const serverMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverMs) throw unreachable();
    finishReading(serverMs);

    const isSuccess = response.status < 300;
    const wasCutShort = isSuccess && endpoint.response && typeof response.data === "string";
    if (wasCutShort) throw unreachable();
    reachable.set(true);
    if (!isSuccess) {
      const failure = failureOf(response);
      pauses.note(call, response.status, failure);
      throw failure;
    }
    return endpoint.response || endpoint.produces ? response.data : undefined;
  };

  return { baseUrl, clock, reachable, send };
}

function failureOf({ status, data, headers }: AxiosResponse): Error {
  const isBinary = data instanceof ArrayBuffer || data instanceof Uint8Array;
  const body = errorSchema.safeParse(isBinary ? JSON.parse(new TextDecoder().decode(data)) : data);
  const isTemporary = status >= 500 || status === 408 || status === 429;
  if (body.success && !isTemporary) return new RefusedError(status, body.data);
  return new RetryLaterError("busy", {
    message: body.data?.message,
    retryAfterMs: Number(headers["retry-after"]) * 1000 || undefined,
  });
}

function toFormData(fields: object): FormData {
  if (fields instanceof FormData) return fields;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  return form;
}
