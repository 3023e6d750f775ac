import { randomUUID } from "node:crypto";
import { asUpload, photoParams } from "../../testing/social";
import { hashOf, type Role, type Scene } from "./scene";

type Input = { params?: unknown; query?: unknown; body?: unknown };

/** What a route answers to each role. Rows run in order, so the writes come last. */
export interface Row {
  route: string;
  input?(scene: Scene): Input;
  /** A role that is not named gets `others`, but for nobody, who gets 401. */
  status: { others: number } & Partial<Record<Role, number>>;
  /** Exactly who finds each class of the owner's data in their answer. By default, no one. */
  shows?: Partial<Record<keyof Scene["traces"], Role[]>>;
  /** Text that must be in the answers of these roles alone, such as a figure. */
  tells?: [text: string, roles: Role[]];
}

export const SELF: Role[] = ["self"];
const FRIEND: Role[] = ["friend"];
export const FRIENDS: Role[] = ["self", "friend"];
export const UNBLOCKED: Role[] = [...FRIENDS, "pending", "ex-friend", "stranger"];

const signedIn = (others: number): Row["status"] => ({ others });
const anyone = (status: number): Row["status"] => ({ others: status, nobody: status });
const friendsOnly = (status: number): Row["status"] => ({
  self: status,
  friend: status,
  others: 404,
});

const withId =
  (pick: (scene: Scene) => { id: string }, more: (scene: Scene) => Input = () => ({})) =>
  (scene: Scene): Input => ({ params: { id: pick(scene).id }, ...more(scene) });
const withBody = (body: object) => (): Input => ({ body });
const theOwner = (scene: Scene) => scene.owner;
const thePost = (scene: Scene) => scene.posted;
const theFestival = (scene: Scene) => scene.coming;
const theArtist = (scene: Scene) => scene.coming.artists[0]!;
const theFriendship = (scene: Scene) => ({ id: scene.friendshipId });

const SEEN_BY_FRIENDS = { name: FRIENDS, friendsOnly: FRIENDS };
const SEEN_BY_A_FRIEND = { name: FRIEND, friendsOnly: FRIEND };
const WRONG_SIGN_IN = { email: "odile@example.com", password: "not the password" };

const EDITOR_ROUTES = [
  "POST /editor/festivals",
  "PUT /editor/festivals/:id",
  "POST /editor/festivals/:id/stages",
  "PUT /editor/stages/:id",
  "DELETE /editor/stages/:id",
  "POST /editor/festivals/:id/sets",
  "PUT /editor/sets/:id",
  "POST /editor/artists",
  "PUT /editor/artists/:id",
  "PUT /editor/festivals/:id/lineup/:artistId",
  "DELETE /editor/festivals/:id/lineup/:artistId",
  "POST /editor/imports",
  "GET /reports",
  "PATCH /reports/:id",
  "GET /festival-suggestions",
  "DELETE /festival-suggestions/:id",
];

const READS: Row[] = [
  { route: "GET /health", status: anyone(200) },
  { route: "GET /me", status: signedIn(200), shows: { name: SELF, friendsOnly: SELF, own: SELF } },
  { route: "GET /me/plans", status: signedIn(200), shows: { ...SEEN_BY_FRIENDS, own: SELF } },
  { route: "GET /me/badges", status: signedIn(200), tells: ['"friendRequests":1', SELF] },
  { route: "GET /me/contacts", status: signedIn(200), tells: [hashOf("odile@example.com"), []] },
  { route: "GET /notices", status: signedIn(200) },
  { route: "GET /blocks", status: signedIn(200) },
  { route: "GET /friends", status: signedIn(200), shows: { name: FRIENDS, friendsOnly: FRIEND } },
  { route: "GET /friendships", status: signedIn(200), shows: { name: ["pending"] } },
  {
    route: "GET /friend-suggestions",
    status: signedIn(200),
    shows: { name: ["ex-friend", "stranger"] },
  },
  {
    route: "GET /users/:id",
    input: withId(theOwner),
    status: { others: 200, blocked: 404 },
    shows: { name: UNBLOCKED, friendsOnly: FRIENDS },
    tells: ['"friendCount":2', FRIENDS],
  },
  {
    route: "GET /users/:id",
    input: () => ({ params: { id: "@odile" } }),
    status: { others: 200, blocked: 404 },
    shows: { name: UNBLOCKED, friendsOnly: FRIENDS },
    tells: ['"festivalCount":2', UNBLOCKED],
  },
  {
    route: "GET /users/:id/archive",
    input: withId(theOwner),
    status: friendsOnly(200),
    shows: { friendsOnly: FRIENDS, own: SELF },
  },
  {
    route: "GET /users/:id/recaps/:festivalId",
    input: ({ owner, past }) => ({ params: { id: owner.id, festivalId: past.id } }),
    status: friendsOnly(200),
    shows: { ...SEEN_BY_FRIENDS, own: SELF },
    tells: ['"totalMinutes":100', FRIENDS],
  },
  {
    route: "GET /feed",
    status: signedIn(200),
    shows: SEEN_BY_FRIENDS,
    tells: ['"totalMinutes":100', FRIENDS],
  },
  {
    route: "GET /feed/new",
    input: () => ({ query: { after: 0, kinds: "recap" } }),
    status: signedIn(200),
    tells: ['"count":1', FRIENDS],
  },
  { route: "GET /feed/festivals", status: signedIn(200), tells: ["Bygone", FRIENDS] },
  {
    route: "GET /posts/:id",
    input: withId(thePost),
    status: friendsOnly(200),
    shows: SEEN_BY_FRIENDS,
  },
  {
    route: "GET /media/:id",
    input: ({ photoUrl }) => photoParams(photoUrl),
    status: friendsOnly(200),
  },
  {
    route: "GET /media/:id",
    input: ({ avatarUrl }) => ({ ...photoParams(avatarUrl), query: { size: "thumbnail" } }),
    status: friendsOnly(200),
  },
  { route: "GET /festivals", status: signedIn(200), shows: SEEN_BY_A_FRIEND },
  {
    route: "GET /festivals",
    input: () => ({ query: { friendsGoing: true } }),
    status: signedIn(200),
    shows: SEEN_BY_A_FRIEND,
    tells: ["Nachtwerk", FRIENDS],
  },
  {
    route: "GET /festival-points",
    input: () => ({ query: { friendsGoing: true } }),
    status: signedIn(200),
    tells: ["52.", FRIENDS],
  },
  {
    route: "GET /festival-cities",
    input: () => ({ query: { friendsGoing: true } }),
    status: signedIn(200),
    tells: ["Amsterdam", FRIENDS],
  },
  { route: "GET /recommendations", status: signedIn(200) },
  {
    route: "GET /festivals/:id",
    input: withId(theFestival),
    status: signedIn(200),
    shows: SEEN_BY_A_FRIEND,
  },
  {
    route: "GET /festivals/:id/download",
    input: withId(theFestival),
    status: signedIn(200),
    shows: { name: FRIENDS, friendsOnly: FRIEND, own: SELF },
  },
  { route: "GET /artists", status: signedIn(200) },
  { route: "GET /artists/:id", input: withId(theArtist), status: signedIn(200) },
  {
    route: "GET /search",
    input: () => ({ query: { q: "odile" } }),
    status: signedIn(200),
    shows: { name: UNBLOCKED, friendsOnly: FRIENDS },
    tells: ['"alsoAt":"Nachtwerk"', FRIEND],
  },
  { route: "GET /search/ideas", status: signedIn(200), tells: ['"friendsGoing":1', FRIENDS] },
];

const WRITES: Row[] = [
  {
    route: "PATCH /me",
    input: ({ avatarUrl }) => ({ body: { avatarUrl } }),
    status: { self: 200, others: 400 },
    shows: { name: SELF, friendsOnly: SELF, own: SELF },
  },
  { route: "DELETE /me", input: withBody({ password: "wrong" }), status: signedIn(403) },
  {
    route: "POST /auth/register",
    input: withBody({ ...WRONG_SIGN_IN, displayName: "Twin", handle: "twin" }),
    status: anyone(409),
  },
  {
    route: "POST /auth/login",
    input: withBody({ ...WRONG_SIGN_IN, email: "no@example.com" }),
    status: anyone(401),
  },
  {
    route: "POST /auth/refresh",
    input: withBody({ refreshToken: "made up" }),
    status: anyone(401),
  },
  { route: "POST /auth/logout", input: withBody({ refreshToken: "made up" }), status: anyone(204) },
  {
    route: "POST /auth/reset-password",
    input: withBody({ ...WRONG_SIGN_IN, code: "made up" }),
    status: anyone(403),
  },
  {
    route: "PUT /me/password",
    input: withBody({ currentPassword: "wrong", newPassword: "long enough" }),
    status: signedIn(403),
  },
  {
    route: "PUT /me/contacts",
    input: withBody({ hashes: [hashOf("odile@example.com")] }),
    status: signedIn(200),
  },
  {
    route: "PUT /me/phone-number",
    input: () => ({ body: { hash: hashOf(randomUUID()) } }),
    status: signedIn(200),
  },
  { route: "DELETE /me/contacts", status: signedIn(200) },
  {
    route: "PUT /me/devices",
    input: withBody({ pushToken: "a phone", platform: "ios" }),
    status: signedIn(204),
  },
  { route: "DELETE /me/devices", input: withBody({ pushToken: "a phone" }), status: signedIn(204) },
  { route: "PUT /notices/read", input: withBody({ upTo: "1" }), status: signedIn(204) },
  { route: "PUT /feed/read", input: withBody({ position: 1 }), status: signedIn(204) },
  {
    route: "POST /festival-suggestions",
    input: withBody({ name: "Missing Fest" }),
    status: signedIn(204),
  },
  {
    route: "PUT /me/past-editions/:seriesId/:year",
    input: ({ past, stamp }) => ({
      params: { seriesId: past.seriesId, year: 2005 },
      body: { went: true, updatedAt: stamp() },
    }),
    status: signedIn(200),
  },
  {
    route: "PUT /artists/:id/follow",
    input: withId(theArtist, ({ stamp }) => ({ body: { following: true, updatedAt: stamp() } })),
    status: signedIn(200),
  },
  {
    route: "PUT /festivals/:id/attendance",
    input: withId(theFestival, ({ stamp }) => ({ body: { status: "going", updatedAt: stamp() } })),
    status: signedIn(200),
    shows: { name: SELF },
  },
  {
    // Under the id of the owner's own item, which must not reach it.
    route: "PUT /schedule-items/:id",
    input: ({ picked }) => ({
      params: { id: picked.id },
      body: { setId: picked.setId, alertMinutes: 5, updatedAt: "2020-01-01T00:00:00Z" },
    }),
    status: signedIn(200),
    shows: { name: SELF, own: SELF },
  },
  { route: "POST /media", input: () => asUpload("Not a photo"), status: signedIn(415) },
  {
    route: "POST /posts",
    input: ({ photoUrl, stamp }) => ({
      body: { id: randomUUID(), text: "Mine?", photoUrls: [photoUrl], createdAt: stamp() },
    }),
    status: { self: 201, others: 400 },
    shows: { name: SELF, friendsOnly: SELF },
  },
  {
    route: "POST /posts",
    input: ({ posted, stamp }) => ({ body: { id: posted.id, text: "Mine?", createdAt: stamp() } }),
    status: { self: 201, others: 409 },
    shows: { name: SELF, friendsOnly: SELF },
  },
  {
    route: "PUT /posts/:id/reaction",
    input: withId(thePost, ({ stamp }) => ({ body: { reacted: true, updatedAt: stamp() } })),
    status: friendsOnly(200),
  },
  {
    route: "POST /posts/:id/replies",
    input: withId(thePost, ({ stamp }) => ({
      body: { id: randomUUID(), text: "Hi", createdAt: stamp() },
    })),
    status: friendsOnly(201),
    shows: { name: SELF, friendsOnly: SELF },
  },
  {
    route: "POST /reports",
    input: ({ posted }) => ({ body: { subject: "post", subjectId: posted.id, reason: "spam" } }),
    status: { self: 400, friend: 204, others: 404 },
  },
  {
    route: "POST /reports",
    input: ({ owner }) => ({ body: { subject: "person", subjectId: owner.id, reason: "spam" } }),
    status: { self: 400, blocked: 404, others: 204 },
  },
  {
    route: "DELETE /replies/:id",
    input: withId((scene) => scene.replied),
    status: { self: 204, others: 404 },
  },
  { route: "DELETE /posts/:id", input: withId(thePost), status: { self: 204, others: 404 } },
  {
    route: "PUT /friends/:id/mute",
    input: withId(theOwner, withBody({ muted: true })),
    status: { friend: 204, others: 404 },
  },
  {
    route: "POST /friendships",
    input: ({ owner }) => ({ body: { addresseeId: owner.id } }),
    status: { self: 400, friend: 409, pending: 409, blocked: 404, others: 201 },
    shows: { name: ["ex-friend", "stranger"] },
  },
  {
    route: "PATCH /friendships/:id",
    input: withId(theFriendship, withBody({ status: "accepted" })),
    status: { self: 403, friend: 200, others: 404 },
    shows: { name: FRIEND },
  },
  {
    route: "DELETE /friendships/:id",
    input: withId(theFriendship),
    status: { friend: 204, others: 404 },
  },
  {
    route: "PUT /blocks/:id",
    input: withId(theOwner),
    status: { self: 400, blocked: 404, others: 204 },
  },
  { route: "DELETE /blocks/:id", input: withId(theOwner), status: signedIn(204) },
];

export const ROWS: Row[] = [
  ...READS,
  ...EDITOR_ROUTES.map((route) => ({ route, input: withId(theFestival), status: signedIn(403) })),
  ...WRITES,
];
