import { type Endpoint, urlOf } from "@festival/shared/contract/endpoint";
import { errorSchema } from "@festival/shared/contract/errors";
import { LIMITS } from "@festival/shared/limits";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";
import { fingerprintOf } from "../testing/fingerprint";
import { type Fields, goodCalls, type Input, nameOf, shapeOf } from "../testing/good-input";
import { anyCursor, anyValue, forUrl, valuesAllowedBy } from "../testing/hostile-values";
import { EFFORT, seeded } from "../testing/seeded";
import { backendForSuite } from "../testing/suite";
import { ROUTES } from "./all";

const SEED = 2027;
const PARTS = ["params", "query", "body"] as const;

const backend = backendForSuite({ now: "2027-07-01T12:00Z" });
let scene: Awaited<ReturnType<typeof goodCalls>>;

beforeAll(async () => {
  scene = await goodCalls(backend);
});

const fingerprint = () => fingerprintOf(backend.services.database);

const pathsIn = (schema: unknown): string[][] =>
  Object.entries(shapeOf(schema)).flatMap(([key, field]) => [
    [key],
    ...(key === "values" ? pathsIn(field).map((path) => [key, ...path]) : []),
  ]);

const fieldsOf = (endpoint: Endpoint): string[][] =>
  PARTS.flatMap((part) => pathsIn(endpoint[part]).map((path) => [part, ...path]));

const withValue = (fields: Fields, [key, ...rest]: string[], value: unknown): Fields => ({
  ...fields,
  [key!]: rest.length > 0 ? withValue(fields[key!] as Fields, rest, value) : value,
});

const endpoints = ROUTES.map(({ endpoint }) => endpoint);
const cases = (wanted: (endpoint: Endpoint) => unknown) =>
  endpoints.filter(wanted).map((endpoint) => [nameOf(endpoint), endpoint] as const);

/** PROPERTY_EFFORT multiplies `runs`. */
const optionsFor = (endpoint: Endpoint, runs: number) => ({
  ...seeded(SEED + endpoints.indexOf(endpoint), runs),
  endOnFailure: true,
});

/** `call` throws unless the answer is a success that fits the contract. */
async function callWell(endpoint: Endpoint): Promise<void> {
  const { caller, input } = await scene.goodCall(endpoint);
  await caller.call(endpoint, input as never);
}

async function readEverything(): Promise<void> {
  for (const endpoint of endpoints) if (endpoint.method === "GET") await callWell(endpoint);
}

// A new route fails here until testing/good-input.ts can call it, so none is tried only on a 404.
describe("the input that the cases below start from succeeds", () => {
  it.each(cases(() => true))("%s", (_, endpoint) => callWell(endpoint));
});

describe("a bad value gets a refusal that names a field and changes nothing", () => {
  it.each(cases((endpoint) => fieldsOf(endpoint).length))("%s", async (_, endpoint) => {
    const fields = fieldsOf(endpoint);
    const faults = fields.map((path) => {
      const value = path.includes("cursor") ? fc.oneof(anyCursor, anyValue) : anyValue;
      return fc.tuple(fc.constant(path), path[0] === "body" ? value : value.map(forUrl));
    });
    async function tryFault([path, value]): Promise<void> {
      const { caller, input } = await scene.goodCall(endpoint);
      const before = await fingerprint();
      const { status, body } = await caller.send(endpoint, withValue(input, path, value));
      if (status < 400) return;
      expect(status).toBeLessThan(500);
      const { field } = errorSchema.parse(body);
      if (status === 400) {
        expect(fields.flatMap(([, ...keys]) => keys)).toContain(field?.split(".")[0]);
      }
      expect(await fingerprint()).toEqual(before);
    }
    const holds = fc.asyncProperty(fc.tuple(...faults), async (oneForEachField) => {
      for (const fault of oneForEachField) await tryFault(fault);
    });
    await fc.assert(holds, optionsFor(endpoint, 1));
    await callWell(endpoint);
  });
});

describe("odd values that pass validation, several at once, break neither the call nor a read", () => {
  it.each(cases((endpoint) => fieldsOf(endpoint).some(([, key]) => key !== "file")))(
    "%s",
    async (_, endpoint) => {
      // The other routes still need the scene's friend and post.
      const ids = /^DELETE|blocks/.test(nameOf(endpoint)) ? [] : scene.ids;
      const changes = fieldsOf(endpoint).flatMap(([part, ...keys]) => {
        const field = keys.reduce((schema, key) => shapeOf(schema)[key], endpoint[part]);
        const isInUrl = part !== "body" || endpoint.uploadLimitBytes !== undefined;
        const allowed = valuesAllowedBy(field, ids, isInUrl);
        const value =
          keys[0] === "cursor" ? anyCursor : allowed.length && fc.constantFrom(...allowed);
        return value ? [fc.tuple(fc.constant([part, ...keys]), value)] : [];
      });
      expect(changes).not.toEqual([]);
      const someChanges = fc.tuple(...changes).chain((all) => fc.subarray(all, { minLength: 1 }));
      const holds = fc.asyncProperty(fc.noBias(someChanges), async (chosen) => {
        const { caller, input: good } = await scene.goodCall(endpoint);
        const input: Input = chosen.reduce(
          (all, [path, value]) => withValue(all, path, value),
          good,
        );
        fc.pre(PARTS.every((part) => endpoint[part]?.safeParse(input[part]).success ?? true));
        const { status, body } = await caller.send(endpoint, input);
        expect(status).toBeLessThan(500);
        (status < 400 ? endpoint.response : errorSchema)?.parse(body);
        if (EFFORT > 1 && status < 400 && endpoint.path.startsWith("/editor"))
          await readEverything();
      });
      await fc.assert(holds, optionsFor(endpoint, changes.length));
      if (endpoint.method === "PUT" && endpoint.path.startsWith("/editor")) await readEverything();
      // Puts an edited record back as the other routes expect it.
      await callWell(endpoint);
    },
  );

  it("nor the periodic jobs, now or once the festivals are over", async () => {
    for (const moment of [backend.clock.iso(), "2027-08-01T12:00Z"]) {
      backend.clock.set(moment);
      await backend.runJobs();
      await readEverything();
    }
  });
});

describe("a body as a whole", () => {
  async function sendRaw(endpoint: Endpoint, { caller, input }, body: string | ReadableStream) {
    const response = await fetch(backend.url + urlOf(endpoint, { params: input.params }), {
      method: endpoint.method,
      headers: { authorization: `Bearer ${await caller.accessToken()}` },
      body,
      duplex: "half",
    });
    return { status: response.status, ...errorSchema.parse(await response.json()) };
  }

  it.each(cases(({ body, uploadLimitBytes }) => body && !uploadLimitBytes))(
    "%s refuses one that is not a JSON object, or is over 1 MB",
    async (_, endpoint) => {
      const good = await scene.goodCall(endpoint);
      const before = await fingerprint();
      for (const text of ['{"a":', "null", "[]"]) {
        expect(await sendRaw(endpoint, good, text)).toMatchObject({ status: 400, field: "body" });
      }
      const large = JSON.stringify({ text: "x".repeat(LIMITS.jsonBodyBytes) });
      // A stream is sent with no content-length.
      for (const body of [large, new Blob([large]).stream()]) {
        expect(await sendRaw(endpoint, good, body)).toMatchObject({ status: 413, field: "body" });
      }
      expect(await fingerprint()).toEqual(before);
    },
  );
});

it("lists every route in /openapi.json", async () => {
  const document = await (await fetch(`${backend.url}/openapi.json`)).json();
  const listed = Object.entries((document as { paths: Record<string, object> }).paths).flatMap(
    ([path, methods]) =>
      Object.keys(methods).map(
        (each) => `${each.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
      ),
  );
  expect(listed.sort()).toEqual(endpoints.map(nameOf).sort());
});
