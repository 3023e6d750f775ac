import type { Page } from "@festival/shared/contract/fields";
import { invalidField } from "../errors";

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** The `count` whole numbers in a cursor such as `120.98`. */
export function numbersInCursor(cursor: string, count: number): number[] {
  const parts = cursor.split(".");
  if (parts.length !== count || !parts.every((part) => /^\d{1,15}$/.test(part))) {
    throw invalidField("cursor", "Not a cursor that this list gave");
  }
  return parts.map(Number);
}

/** Makes a page of rows that were read with one to spare. */
export const pageFrom = <Row>(
  rows: Row[],
  limit: number,
  cursorAfter: (last: Row) => string,
): Page<Row> => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? cursorAfter(rows[limit - 1]!) : null,
});

/** For short lists whose order has no key to resume from. */
export async function pageByOffset<Row>(
  { cursor, limit }: PageQuery,
  read: (limit: number, offset: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const [offset = 0] = cursor ? numbersInCursor(cursor, 1) : [];
  return pageFrom(await read(limit + 1, offset), limit, () => String(offset + limit));
}
