import { deepStrictEqual } from "node:assert";
import {
  type Endpoint,
  type InputOf,
  type OutputOf,
  urlOf,
} from "@festival/shared/contract/endpoint";

type LooseInput = { params?: unknown; query?: unknown; body?: unknown };

export interface TestClient {
  /** Throws unless the call succeeds with an answer that fits the contract exactly. */
  call<E extends Endpoint>(endpoint: E, input?: InputOf<E>): Promise<OutputOf<E>>;
  /** Sends anything, and gives whatever came back. */
  send(
    endpoint: Endpoint,
    input?: LooseInput,
  ): Promise<{ status: number; headers: Headers; body: unknown }>;
}

function formOf(fields: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  return form;
}

export function testClient(baseUrl: string, accessToken?: () => Promise<string>): TestClient {
  const send: TestClient["send"] = async (endpoint, input = {}) => {
    const isForm = endpoint.uploadLimitBytes && input.body;
    const response = await fetch(baseUrl + urlOf(endpoint, input), {
      method: endpoint.method,
      headers: accessToken ? { authorization: `Bearer ${await accessToken()}` } : {},
      body: isForm ? formOf(input.body as object) : JSON.stringify(input.body),
    });
    const isJson = response.headers.get("content-type")?.startsWith("application/json");
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  };
  return {
    send,
    async call(endpoint, input) {
      const { status, body } = await send(endpoint, input);
      const name = `${endpoint.method} ${endpoint.path}`;
      if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
      if (!endpoint.response) return (endpoint.produces ? body : undefined) as never;
      // Parsing drops fields that the contract lacks, and such a field may be a leak.
      deepStrictEqual(body, endpoint.response.parse(body));
      return body as never;
    },
  };
}
