import { refresh, type SignedIn } from "@festival/shared/contract/accounts";
import type { Endpoint, InputOf, OutputOf } from "@festival/shared/contract/endpoint";
import type { Observable } from "../lib/observable";
import type { CallOptions, Connection, RequestParts } from "./connection";
import { RefusedError, RetryLaterError } from "./errors";

/** A file as the web has it, or as React Native names one on disk. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

type Sendable<Body> = { [F in keyof Body]: Body[F] extends Blob ? UploadFile : Body[F] } | FormData;

type Parts<E extends Endpoint> = {
  [P in keyof InputOf<E>]: [P, E] extends ["body", { uploadLimitBytes: number }]
    ? Sendable<InputOf<E>[P]>
    : InputOf<E>[P];
};

/** `{params, query, body}`, where a query of optional fields may be left out. */
export type CallInput<E extends Endpoint> =
  Parts<E> extends { query: infer Query }
    ? object extends Query
      ? Omit<Parts<E>, "query"> & { query?: Query }
      : Parts<E>
    : Parts<E>;

/** The input, optional when nothing in it is required, and then the options. */
export type InputThen<E extends Endpoint, Options> =
  object extends CallInput<E>
    ? [input?: CallInput<E>, options?: Options]
    : [input: CallInput<E>, options?: Options];

export type CallResult<E extends Endpoint> = E extends { produces: string }
  ? ArrayBuffer
  : OutputOf<E>;

export interface Credentials {
  accessToken: string | null;
  /** Null when it is kept in a cookie. */
  refreshToken: string | null;
  user: { id: string };
}

export interface ApiClientOptions {
  connection: Connection;
  /** Absent for someone who is not signed in. */
  credentials?: Credentials;
  onRenewed?(signedIn: SignedIn): void | Promise<void>;
  /** The server no longer accepts this person's tokens. */
  onSignedOut?(): void;
}

/** Speaks for one person only, so that one user's edits can never leave with another's token. */
export interface ApiClient {
  baseUrl: string;
  /** Throws `RefusedError` or `RetryLaterError`. */
  call<E extends Endpoint>(endpoint: E, ...rest: InputThen<E, CallOptions>): Promise<CallResult<E>>;
  /** Epoch milliseconds, corrected by the server's clock. */
  now(): number;
  clockOffsetMs: Observable<number>;
  reachable: Observable<boolean>;
  /** For sockets and images. Pass a token that the server rejected to get a newer one. */
  accessToken(rejected?: string): Promise<string>;
  /** The token in hand, which may have expired. */
  currentAccessToken(): string | null;
  /** Fails every later call as signed out. */
  close(): void;
  isClosed(): boolean;
}

const isUnauthorized = (error: unknown): boolean =>
  error instanceof RefusedError && error.status === 401;

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { connection, onRenewed, onSignedOut } = options;
  let credentials = options.credentials;
  let renewal: Promise<string> | undefined;

  function signOut(): RetryLaterError {
    if (credentials) {
      credentials = undefined;
      onSignedOut?.();
    }
    return new RetryLaterError("signed-out");
  }

  async function renew({ refreshToken, user }: Credentials): Promise<string> {
    const signedIn = (await connection.send(refresh, { body: { refreshToken } }).catch((error) => {
      if (isUnauthorized(error)) throw signOut();
      // Whatever else went wrong was not a refusal of the edit that is waiting for this token.
      throw error instanceof RefusedError ? new RetryLaterError("busy") : error;
    })) as SignedIn;
    // Browser tabs share one cookie, which may have become someone else's.
    if (!credentials || signedIn.user.id !== user.id) throw signOut();
    credentials = signedIn;
    await onRenewed?.(signedIn);
    return signedIn.accessToken;
  }

  async function accessToken(rejected?: string): Promise<string> {
    if (!credentials) throw signOut();
    if (credentials.accessToken && credentials.accessToken !== rejected) {
      return credentials.accessToken;
    }
    renewal ??= renew(credentials).finally(() => {
      renewal = undefined;
    });
    return renewal;
  }

  async function call(endpoint: Endpoint, parts?: RequestParts, callOptions?: CallOptions) {
    if (endpoint.access === "anyone") return connection.send(endpoint, parts, callOptions);
    const sendWith = (token: string) =>
      connection.send(endpoint, parts, { ...callOptions, accessToken: token });

    const token = await accessToken();
    return sendWith(token).catch(async (error) => {
      if (!isUnauthorized(error)) throw error;
      return sendWith(await accessToken(token)).catch((again) => {
        throw isUnauthorized(again) ? signOut() : again;
      });
    });
  }

  return {
    baseUrl: connection.baseUrl,
    call: call as ApiClient["call"],
    now: connection.clock.now,
    clockOffsetMs: connection.clock.offsetMs,
    reachable: connection.reachable,
    accessToken,
    currentAccessToken: () => credentials?.accessToken ?? null,
    isClosed: () => !credentials,
    close() {
      credentials = undefined;
    },
  };
}
