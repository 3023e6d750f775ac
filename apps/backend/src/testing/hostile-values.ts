import fc from "fast-check";
import type { z } from "zod";

const NUMBERS = [
  ...[0, 1, -1, 1.5, 7, 12, 23, 90, -90, 100, 180, -180, 1900, 2999, 20_040, 2 ** 15, 2 ** 31],
  ...[10 ** 15 - 1, 2 ** 53 - 1, 1e300, 1e-320],
];
const TEXTS = [
  ...["", " ", "\0", "a\0b", "a\ud800", "\u200b", "🎪", "İ", "%", "\\", "'; --", '{"a":1}', "null"],
  ...["NULL", '{"', "a & !b:*", "\u0301\u0301", "\u202eabc", "a\r\nb", "@", "TBA", "A b2b A b2b"],
  ...["constructor", "__proto__", "NaN", "Infinity", "-", "x".repeat(300), "ﷺ".repeat(100)],
  ...["ﷺ".repeat(300), "a ".repeat(50), "techno", "AQ", "ZZ", "a,,b", "1,1", "windows-1252"],
  ...["0000-00-00", "2027-02-30", "1900-01-01", "2999-12-31", "2028-02-29", "2027-10-31"],
  ...["1900-01", "2999-12", "25:61", "00:00", "02:30", "23:59", "24:00"],
  ...["UTC", "+01:00", "Pacific/Kiritimati", "Etc/GMT+12", "Africa/Monrovia"],
  ...["1900-01-01T00:00:00+23:59", "2999-12-31T23:59:59-23:59", "2027-07-02T21:00:00"],
  ...[
    "00000000-0000-0000-0000-000000000000",
    "0".repeat(64),
    "/media/x",
    "https://",
    "https://a.example/%00'",
  ],
  ...['{"name":"__proto__"}', '{"artist":"999999999999"}', '{"day":"2999-12-31","stage":"%"}'],
];
const SCALARS = [...NUMBERS, ...NUMBERS.map(String), ...TEXTS, null, true, false];

const scalar = fc.constantFrom<unknown>(...SCALARS);

/** Anything at all. Most of it does not get past validation. */
export const anyValue = fc.oneof(
  { weight: 6, arbitrary: scalar },
  { weight: 1, arbitrary: fc.array(scalar, { maxLength: 3 }) },
  { weight: 1, arbitrary: fc.constantFrom(undefined, {}, new File(["\0PK"], "a.xlsx")) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
);

const cursorPart = fc.constantFrom<unknown>(...NUMBERS, "", "x", "2027-07-02T21:00:00.000Z");
export const anyCursor = fc
  .tuple(fc.array(cursorPart, { minLength: 1, maxLength: 4 }), fc.constantFrom(".", "_"))
  .map(([parts, separator]) => parts.join(separator));

/** The choices that a schema names, however it is wrapped. */
function choicesIn(schema: z.ZodType | undefined): unknown[] {
  if (!schema) return [];
  const { entries = {}, values = [], innerType, out, element } = schema.def as never;
  return [...Object.values(entries), ...values, ...choicesIn(innerType ?? out ?? element)];
}

/** The odd and extreme values that `field` lets through, among them the `ids` of real records. */
export function valuesAllowedBy(field: z.ZodType, ids: string[], isInUrl: boolean): unknown[] {
  const scalars = [...SCALARS, ...ids, ...choicesIn(field)];
  const values = isInUrl
    ? [...new Set(scalars.map(forUrl))]
    : [...scalars, undefined, [], ...scalars.map((each) => [each, each])];
  return values.filter((value) => field.safeParse(value).success);
}

/** Half of a surrogate pair has no form in a URL. */
export const forUrl = (value: unknown): string => Buffer.from(String(value)).toString();
