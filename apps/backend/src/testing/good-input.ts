import { randomUUID } from "node:crypto";
import { createArtist, createStage, putBooking } from "@festival/shared/contract/editor";
import type { Endpoint } from "@festival/shared/contract/endpoint";
import { requestFriendship } from "@festival/shared/contract/friends";
import { createReport, listReports } from "@festival/shared/contract/moderation";
import { downloadFestival } from "@festival/shared/contract/plans";
import { createReply } from "@festival/shared/contract/posts";
import { listFestivalSuggestions, suggestFestival } from "@festival/shared/contract/search";
import { eq } from "drizzle-orm";
import type { z } from "zod";
import { users } from "../db/schema/accounts";
import { artists } from "../db/schema/catalog";
import { issueResetCode } from "../services/accounts/passwords";
import type { TestBackend, TestUser } from "./backend";
import { addFestival, befriend } from "./fixtures";
import { actionsOn, photoParams, picture, uploadPicture } from "./social";

export type Fields = Record<string, unknown>;
export type Input = Partial<Record<"params" | "query" | "body", Fields>>;

export const shapeOf = (schema: unknown): Record<string, z.ZodType> =>
  (schema as z.ZodObject | undefined)?.shape ?? {};

export const nameOf = ({ method, path }: Endpoint): string => `${method} ${path}`;

/** For any endpoint, a caller and an input with which it succeeds. */
export async function goodCalls(backend: TestBackend) {
  const { services, signUp } = backend;
  const [editor, friend, other] = [await signUp(), await signUp(), await signUp()];
  await services.db.update(users).set({ isEditor: true }).where(eq(users.id, editor.id));
  const setOn = (day: string) => ({
    sets: [{ artist: "Oda Mint", startsAt: `${day}T19:00Z`, endsAt: `${day}T20:00Z` }],
  });
  const festival = await addFestival(backend, setOn("2027-07-02"));
  const dates = { startDate: "2026-07-02", endDate: "2026-07-04" };
  const past = await addFestival(backend, { ...dates, ...setOn("2026-07-02") });
  const { attend, pick, post, stamp } = actionsOn(backend);
  await befriend(backend, editor, friend);
  for (const { sets } of [festival, past]) await pick(friend, sets[0]!);
  await attend(friend, past, "went");
  const photoUrl = await uploadPicture(editor);
  const idsByResource: Record<string, string> = {
    users: friend.id,
    friends: friend.id,
    blocks: other.id,
    posts: (await post(editor, "Gates are open", { photoUrls: [photoUrl] })).id,
    media: photoParams(photoUrl).params.id,
  };
  const photo = new File([new Uint8Array(await picture().png().toBuffer())], "photo.png");
  const timetable = new File(["artist,stage,day,time\nIvo,Main,Sat,21:00-22:00"], "sets.csv");
  let made = 0;

  const accountOf = (caller: TestUser) => {
    const { email, password, refreshToken } = caller;
    return { caller, email, password, currentPassword: password, refreshToken };
  };
  const newAccount = async () => accountOf(await signUp());

  /** What a route needs that the others do not, or that it uses up. */
  const needs: Record<string, (name: string) => Promise<Fields & { caller?: TestUser }>> = {
    "POST /auth/login": async () => accountOf(other),
    "POST /auth/refresh": async () => accountOf(other),
    "PUT /me/password": newAccount,
    "DELETE /me": newAccount,
    "POST /auth/reset-password": async () => {
      const { id, email } = await signUp();
      return { email, code: await issueResetCode(services, id) };
    },
    "GET /users/:id/recaps/:festivalId": async () => ({ festivalId: past.id }),
    "POST /friendships": async () => ({ addresseeId: (await signUp()).id }),
    "PATCH /friendships/:id": async () =>
      (await signUp()).call(requestFriendship, { body: { addresseeId: editor.id } }),
    "DELETE /friendships/:id": async () => ({
      id: await befriend(backend, editor, await signUp()),
    }),
    "DELETE /posts/:id": (name) => post(editor, name),
    "DELETE /replies/:id": (text) =>
      editor.call(createReply, {
        params: { id: idsByResource.posts! },
        body: { id: randomUUID(), text, createdAt: stamp() },
      }),
    "PATCH /reports/:id": async (name) => {
      const subjectId = (await post(friend, name)).id;
      await editor.call(createReport, { body: { subject: "post", subjectId, reason: "spam" } });
      return { id: (await editor.call(listReports, { query: {} })).items[0]!.id };
    },
    "DELETE /festival-suggestions/:id": async (name) => {
      await editor.call(suggestFestival, { body: { name } });
      return { id: (await editor.call(listFestivalSuggestions, { query: {} })).items[0]!.id };
    },
    "DELETE /editor/stages/:id": (name) =>
      editor.call(createStage, {
        params: festival,
        body: { values: { name, colorHex: "#A78BFA" } },
      }),
    "DELETE /editor/festivals/:id/lineup/:artistId": async (name) => {
      const values = { name, mbid: null, genres: [], aliases: [] };
      const artistId = (await editor.call(createArtist, { body: { values } })).id;
      const body = { values: { day: null }, basedOn: null };
      await editor.call(putBooking, { params: { id: festival.id, artistId }, body });
      return { artistId };
    },
  };

  async function recordAsStored(path: string): Promise<unknown> {
    if (path.includes("artists")) {
      return (await services.db.select().from(artists).where(eq(artists.id, "1")))[0];
    }
    const stored = await editor.call(downloadFestival, { params: festival, query: {} });
    if (path.includes("lineup"))
      return stored.bookings?.find(({ artistId }) => artistId === "1") ?? null;
    if (path.includes("festivals")) return stored.festival;
    return (path.includes("stages") ? stored.stages : stored.sets)?.find(({ id }) => id === "1");
  }

  async function goodCall(endpoint: Endpoint): Promise<{ caller: TestUser; input: Input }> {
    const { path, params, query, body } = endpoint;
    const name = `fernside_${++made}`;
    const { caller = editor, ...needed } = (await needs[nameOf(endpoint)]?.(name)) ?? {};
    const byField: Fields = {
      ...{ festivalId: "1", seriesId: "1", stageId: "1", setId: "1", artistId: "1", upTo: "1" },
      ...{ name, handle: name, displayName: name, billing: name, text: name, q: "oda" },
      ...{ email: `${name}@example.com`, pushToken: name },
      ...{ password: name, newPassword: name, hash: "a".repeat(64) },
      ...{ updatedAt: stamp(), createdAt: stamp(), year: 2019, after: "1", alertMinutes: 15 },
      ...{ startDate: "2027-07-02", endDate: "2027-07-04", day: "2027-07-02", dayStartHour: 6 },
      ...{ start: "21:00", end: "22:00", city: "Amsterdam", country: "NL", colorHex: "#A78BFA" },
      ...{ subjectId: friend.id, kind: "timetable" },
      id: idsByResource[path.split("/")[1]!] ?? "1",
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
    const input = {
      params: params && fill(params, { ...byField, ...needed }),
      query: query && fill(query, byField),
      body: body && fill(body, { ...byField, ...needed, status: "accepted", id: randomUUID() }),
    };
    return { caller, input };
  }

  return { goodCall, ids: [editor.id, photoUrl, past.id, ...Object.values(idsByResource)] };
}
