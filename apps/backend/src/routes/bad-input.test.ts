import { type Endpoint, urlOf } from "@festival/shared/contract/endpoint";
import { errorSchema } from "@festival/shared/contract/errors";
import { LIMITS } from "@festival/shared/limits";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";
import { editorWithGoodInput, type Fields, type Input, shapeOf } from "../testing/good-input";
import { backendForSuite } from "../testing/suite";
import { ROUTES } from "./all";

const SEED = 2027;
const RUNS_PER_FIELD = 4;
const PARTS = ["params", "query", "body"] as const;

const backend = backendForSuite({ now: "2027-07-01T12:00Z" });
let scene: Awaited<ReturnType<typeof editorWithGoodInput>>;
let fingerprintSql: string;

beforeAll(async () => {
  scene = await editorWithGoodInput(backend);
  const tables = await backend.services.database.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const digests = tables.map(
    ({ name }) => `(select sum(hashtext(each::text)) from "${name}" each) as "${name}"`,
  );
  fingerprintSql = `select ${digests.join()}`;
});

const fingerprint = async () => (await backend.services.database.query(fingerprintSql))[0];

const NUMBERS = [0, -1, 1.5, 7, 2 ** 15, 2 ** 31, 10 ** 15 - 1, 2 ** 53 - 1, 1e300, 1e-320];
const TEXTS = [
  ...["", " ", "\0", "a\0b", "a\ud800", "\u200b", "🎪", "İ", "%", "\\", "'; --", '{"a":1}', "null"],
  ...["constructor", "__proto__", "NaN", "Infinity", "-", "x".repeat(300), "ﷺ".repeat(100)],
  ...["0000-00-00", "2027-02-30", "1900-01-01", "2999-12-31", "25:61", "00:00", "UTC", "+01:00"],
  ...["1900-01-01T00:00:00+23:59", "2999-12-31T23:59:59-23:59", "2027-07-02T21:00:00"],
  ...["00000000-0000-0000-0000-000000000000", "/media/x", "https://", "a,,b"],
];
const scalar = fc.constantFrom<unknown>(...NUMBERS, ...NUMBERS.map(String), ...TEXTS, null, true);
const badValue = fc.oneof(
  { weight: 6, arbitrary: scalar },
  { weight: 1, arbitrary: fc.array(scalar, { maxLength: 3 }) },
  { weight: 1, arbitrary: fc.constantFrom(undefined, {}, new File(["\0PK"], "a.xlsx")) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
);
const cursorPart = fc.constantFrom<unknown>(...NUMBERS, "", "x", "2027-07-02T21:00:00.000Z");
const badCursor = fc
  .tuple(fc.array(cursorPart, { minLength: 1, maxLength: 4 }), fc.constantFrom(".", "_"))
  .map(([parts, separator]) => parts.join(separator));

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

/** Half of a surrogate pair has no form in a URL. */
const forUrl = (value: unknown): string => Buffer.from(String(value)).toString();

const nameOf = ({ method, path }: Endpoint): string => `${method} ${path}`;
const endpoints = ROUTES.map(({ endpoint }) => endpoint);
const isDelete = ({ method }: Endpoint): number => Number(method === "DELETE");
const cases = (wanted: (endpoint: Endpoint) => unknown) =>
  endpoints
    .filter(wanted)
    // Deletes go last, so that the others find their records.
    .sort((a, b) => isDelete(a) - isDelete(b))
    .map((endpoint) => [nameOf(endpoint), endpoint] as const);

describe("a bad value gets a refusal that names a field and changes nothing", () => {
  it.each(cases((endpoint) => fieldsOf(endpoint).length))("%s", async (_, endpoint) => {
    const good = await scene.goodInput(endpoint);
    for (const part of PARTS) expect(endpoint[part]?.safeParse(good[part]).error).toBeUndefined();

    const fields = fieldsOf(endpoint);
    const fault = fc.constantFrom(...fields).chain((path) => {
      const value = path.includes("cursor") ? fc.oneof(badCursor, badValue) : badValue;
      return fc.tuple(fc.constant(path), path[0] === "body" ? value : value.map(forUrl));
    });
    let before = await fingerprint();
    const holds = fc.asyncProperty(fault, async ([path, value]) => {
      const input: Input = withValue(await scene.goodInput(endpoint), path, value);
      const { status, body } = await scene.editor.send(endpoint, input);
      const after = await fingerprint();
      const unchanged = before;
      before = after;
      if (status < 400) return;
      expect(status).toBeLessThan(500);
      const { field } = errorSchema.parse(body);
      if (status === 400) {
        expect(fields.map(([, key]) => key)).toContain(field?.split(".")[0]);
      }
      expect(after).toEqual(unchanged);
    });
    await fc.assert(holds, {
      seed: SEED + endpoints.indexOf(endpoint),
      numRuns: RUNS_PER_FIELD * fields.length,
      endOnFailure: true,
    });
  });
});

describe("a body as a whole", () => {
  async function sendRaw(endpoint: Endpoint, body: string | ReadableStream) {
    const path = urlOf(endpoint, { params: (await scene.goodInput(endpoint)).params });
    const response = await fetch(backend.url + path, {
      method: endpoint.method,
      headers: { authorization: `Bearer ${await scene.editor.accessToken()}` },
      body,
      duplex: "half",
    });
    return { status: response.status, ...errorSchema.parse(await response.json()) };
  }

  it.each(cases(({ body, uploadLimitBytes }) => body && !uploadLimitBytes))(
    "%s refuses one that is not a JSON object, or is over 1 MB",
    async (_, endpoint) => {
      const before = await fingerprint();
      for (const text of ['{"a":', "null", "[]"]) {
        expect(await sendRaw(endpoint, text)).toMatchObject({ status: 400, field: "body" });
      }
      const large = JSON.stringify({ text: "x".repeat(LIMITS.jsonBodyBytes) });
      // A stream is sent with no content-length.
      for (const body of [large, new Blob([large]).stream()]) {
        expect(await sendRaw(endpoint, body)).toMatchObject({ status: 413, field: "body" });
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
