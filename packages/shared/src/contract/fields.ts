import { z } from "zod";
import { LIMITS } from "../limits";

/** Catalog ids are sequential numbers, carried as strings. */
export const catalogId = z.string().regex(/^[1-9]\d{0,14}$/, "Not a valid id");

export const uuid = z.uuid("Not a valid id").toLowerCase();

// The database has no year 0, and nothing here needs one.
const inSupportedYears = (text: string): boolean => text >= "1900" && text < "3000";

export const plainDate = z.iso
  .date("Use a date such as 2027-07-09")
  .refine(inSupportedYears, "Use a year from 1900 to 2999");

/** Accepts any offset and gives UTC with milliseconds, so that instants compare as strings. */
export const instant = z.iso
  .datetime({ offset: true, error: "Use a time such as 2027-07-09T21:00:00Z", abort: true })
  .overwrite((text) => new Date(text).toISOString())
  // A year wider on each side, since a supported date can begin or end there in UTC.
  .refine((text) => text >= "1899" && text < "3001", "Use a year from 1900 to 2999");

/** A list in a query string: `a,b,c`. */
export const commaList = <Item extends z.ZodType<unknown, string>>(item: Item, most = 100) =>
  z.preprocess(
    (value: string | string[]) =>
      typeof value === "string" ? value.split(",").filter((part) => part.trim()) : value,
    z.array(item).max(most),
  );

export const queryNumber = z.coerce.number<number | string>({
  // A number that is out of range keeps zod's own message, which names the limit.
  error: ({ code }) => (code === "invalid_type" ? "Must be a number" : undefined),
});

export const queryFlag = z.union([z.boolean(), z.stringbool()], "Must be true or false");

/** A file in a multipart form. The OpenAPI generator cannot describe one by itself. */
export const fileField = (message: string) =>
  z.file(message).meta({ type: "string", format: "binary" });

export const pageQuery = {
  cursor: z.string().max(400).optional(),
  limit: queryNumber.int().min(1).max(LIMITS.pageSize).default(20),
};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const catalogIdParams = z.object({ id: catalogId });
export const uuidParams = z.object({ id: uuid });
