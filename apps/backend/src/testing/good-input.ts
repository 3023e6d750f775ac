import { randomUUID } from "node:crypto";
import type { Endpoint } from "@festival/shared/contract/endpoint";
import { downloadFestival } from "@festival/shared/contract/plans";
import { eq } from "drizzle-orm";
import type { z } from "zod";
import { users } from "../db/schema/accounts";
import { artists } from "../db/schema/catalog";
import type { TestBackend } from "./backend";
import { addFestival, befriend } from "./fixtures";
import { actionsOn, photoParams, picture, uploadPicture } from "./social";

export type Fields = Record<string, unknown>;
export type Input = Partial<Record<"params" | "query" | "body", Fields>>;

export const shapeOf = (schema: unknown): Record<string, z.ZodType> =>
  (schema as z.ZodObject | undefined)?.shape ?? {};

/** An editor, and for any endpoint an input that fits its contract and names records that exist. */
export async function editorWithGoodInput(backend: TestBackend) {
  const [editor, friend] = [await backend.signUp(), await backend.signUp()];
  await backend.services.db.update(users).set({ isEditor: true }).where(eq(users.id, editor.id));
  const set = { artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" };
  const festival = await addFestival(backend, { sets: [set] });
  const { pick, post, stamp } = actionsOn(backend);
  await pick(friend, festival.sets[0]!);
  const idsByResource: Record<string, string> = {
    users: friend.id,
    friends: friend.id,
    blocks: (await backend.signUp()).id,
    friendships: await befriend(backend, editor, friend),
    posts: (await post(editor, "Gates are open")).id,
    media: photoParams(await uploadPicture(editor)).params.id,
  };
  const photo = new File([new Uint8Array(await picture().png().toBuffer())], "photo.png");
  const timetable = new File(["artist,stage,day,time\nIvo,Main,Sat,21:00-22:00"], "sets.csv");
  let made = 0;

  async function recordAsStored(path: string): Promise<unknown> {
    if (path.includes("artists")) {
      return (await backend.services.db.select().from(artists).where(eq(artists.id, "1")))[0];
    }
    const stored = await editor.call(downloadFestival, { params: festival, query: {} });
    if (path.includes("lineup"))
      return stored.bookings?.find(({ artistId }) => artistId === "1") ?? null;
    if (path.includes("stages")) return stored.stages?.[0];
    return path.includes("sets") ? stored.sets?.[0] : stored.festival;
  }

  async function goodInput({ path, params, query, body }: Endpoint): Promise<Input> {
    const name = `fernside_${++made}`;
    const byField: Fields = {
      ...{ festivalId: "1", seriesId: "1", stageId: "1", setId: "1", artistId: "1", upTo: "1" },
      ...{ name, handle: name, displayName: name, billing: name, text: name, q: "oda" },
      ...{ email: `${name}@example.com`, code: "ABCD-EFGH", pushToken: name },
      ...{ password: name, currentPassword: name, newPassword: name, hash: "a".repeat(64) },
      ...{ updatedAt: stamp(), createdAt: stamp(), year: 2019, after: "1", alertMinutes: 15 },
      ...{ startDate: "2027-07-02", endDate: "2027-07-04", day: "2027-07-02", dayStartHour: 6 },
      ...{ start: "21:00", end: "22:00", city: "Amsterdam", country: "NL", colorHex: "#A78BFA" },
      ...{ addresseeId: friend.id, subjectId: friend.id, kind: "timetable" },
      file: path === "/media" ? photo : timetable,
      basedOn: shapeOf(body).basedOn && (await recordAsStored(path)),
    };
    const fill = (schema: unknown, named: Fields): Fields =>
      Object.fromEntries(
        Object.entries(shapeOf(schema)).map(([key, field]) => {
          if (key === "values") return [key, fill(field, named)];
          const choices = (field as z.ZodEnum).options ?? [];
          const guesses = [named[key], undefined, ...choices, "going", null, false, [], "1", 1];
          return [key, [...guesses, randomUUID()].find((each) => field.safeParse(each).success)];
        }),
      );
    const id = idsByResource[path.split("/")[1]!] ?? "1";
    return {
      params: params && fill(params, { ...byField, id }),
      query: query && fill(query, byField),
      body: body && fill(body, { ...byField, id: randomUUID() }),
    };
  }

  return { editor, goodInput };
}
