import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import { afterAll, afterEach, beforeAll, expect } from "vitest";
import { getHealth } from "../../../packages/shared/src/contract/accounts";
import { type DATABASES, newSite, type Site } from "../../faults/support/site";
import { MB, measure } from "./measure";

export const heapCap = (heapMb: number) => ({ nodeFlags: [`--max-old-space-size=${heapMb}`] });

/** One server for a `describe`, which must still be healthy after each test. */
export function cappedServer(kind: (typeof DATABASES)[number], heapMb: number) {
  let server: Awaited<ReturnType<Site["serve"]>>;
  const capped = {
    site: undefined as Site,
    editor: undefined as Awaited<ReturnType<Site["signUp"]>>,
    /** Gives the result of `work`, during which the server may take `mostMb` more memory. */
    async within<Result>(mostMb: number, work: () => Promise<Result>): Promise<Result> {
      const label = expect.getState().currentTestName.replace(/ > /g, ": ");
      const { result, grownMb } = await measure(label, server.child.pid, work);
      expect(grownMb, "megabytes taken").toBeLessThan(mostMb);
      return result;
    },
    /** Sends a body with no end, chunked unless `headers` give a length, until the server answers. */
    async sendEndless({ method, path }, headers: Record<string, string>, start: string) {
      const filler = Buffer.alloc(MB / 16, "x");
      const body = Readable.from(
        (async function* () {
          yield start;
          // The pause lets the answer be read before a write meets the closed connection.
          while (true) yield await setImmediate(filler);
        })(),
      );
      const outgoing = request(capped.site.url + path, {
        method,
        agent: false,
        headers: {
          connection: "keep-alive",
          authorization: `Bearer ${capped.editor.token}`,
          ...headers,
        },
      });
      body.pipe(outgoing);
      try {
        const [response] = await once(outgoing, "response");
        outgoing.on("error", () => {});
        body.unpipe();
        return { status: response.statusCode, body: await json(response) };
      } finally {
        outgoing.destroy();
      }
    },
  };
  beforeAll(async () => {
    capped.site = await newSite(kind);
    server = await capped.site.serve(heapCap(heapMb));
    capped.editor = await capped.site.signUpEditor();
  });
  afterEach(async () => {
    const health = await capped.site.nobody.send(getHealth).catch(() => undefined);
    const { stderr } = server.output;
    if (health) return expect([health.status, stderr]).toEqual([200, ""]);
    // So that one crash fails one test.
    await server.kill();
    server = await capped.site.serve(heapCap(heapMb));
    throw new Error(`The server stopped: ${stderr.slice(0, 1000)}`);
  });
  afterAll(() => capped.site.remove());
  return capped;
}

export const refusal = (status: number, message: RegExp) => ({
  status,
  body: { message: expect.stringMatching(message) },
});
