import { catalogId } from "@festival/shared/contract/fields";
import { formatDateRange } from "@festival/shared/time/format";
import { eq } from "drizzle-orm";
import type { Db } from "../../../db/database";
import { festivals } from "../../../db/schema/catalog";
import { invalidField, Refusal } from "../../../errors";
import type { FestivalRow } from "../../catalog/festivals";
import { looseKey } from "../cells";
import { quote } from "../findings";

const CHOICES_SHOWN = 10;

type Choice = Pick<FestivalRow, "id" | "name" | "aliases" | "city" | "startDate" | "endDate">;

function listChoices(choices: Choice[]): string {
  return choices
    .slice(0, CHOICES_SHOWN)
    .map(({ id, name, city, startDate, endDate }) => {
      const dates = startDate ? formatDateRange(startDate, endDate!, { long: true }) : "no dates";
      return `\n  ${id}  ${name}, ${city}, ${dates}`;
    })
    .join("");
}

async function idNamed(db: Db, wanted: string): Promise<string> {
  const { id, name, aliases, city, startDate, endDate } = festivals;
  const all = await db.select({ id, name, aliases, city, startDate, endDate }).from(festivals);
  const key = looseKey(wanted);
  const keyed = all.map((choice) => ({
    choice,
    keys: [choice.name, ...choice.aliases].map(looseKey),
  }));
  const where = (test: (keys: string[], year?: string) => boolean): Choice[] =>
    keyed.flatMap(({ choice, keys }) => (test(keys, choice.startDate?.slice(0, 4)) ? choice : []));

  const matches = [
    where((keys) => keys[0] === key),
    where((keys, year) => keys.some((each) => each === key || `${each} ${year}` === key)),
  ].find((found) => found.length > 0);
  if (matches?.length === 1) return matches[0]!.id;
  if (matches) {
    const message = `${quote(wanted)} names ${matches.length} festivals. Give one's id:`;
    throw new Refusal("conflict", message + listChoices(matches));
  }
  const similar = where((keys) => keys.some((each) => each.includes(key)));
  const advice = similar.length > 0 ? `Did you mean:${listChoices(similar)}` : "Import it first.";
  throw new Refusal("not_found", `No festival is called ${quote(wanted)}. ${advice}`);
}

/** By id, name, alias, or name and year. */
export async function findFestival(db: Db, nameOrId: string | undefined): Promise<FestivalRow> {
  const wanted = nameOrId?.trim();
  if (!wanted) throw invalidField("festivalId", "Choose the timetable's festival");
  const withId = async (id: string) =>
    (await db.select().from(festivals).where(eq(festivals.id, id)))[0];
  const byId = catalogId.safeParse(wanted).success ? await withId(wanted) : undefined;
  return byId ?? (await withId(await idNamed(db, wanted)))!;
}
