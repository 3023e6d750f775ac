import { GENRES } from "@festival/shared/genres";
import { foldName } from "@festival/shared/names/fold";
import { clashes } from "@festival/shared/rules/sets";
import { DAY_MS, HOUR_MS, toIso, toMs } from "@festival/shared/time/zone";
import type { users } from "../../db/schema/accounts";
import type { artistFollows, attendance, scheduleItems } from "../../db/schema/plans";
import type { friendLinks, friendships } from "../../db/schema/social";
import type { GeneratedCatalog, GeneratedFestival, GeneratedSet } from "./generate-catalog";
import { personName } from "./invented-names";
import type { Random } from "./random";

export type GeneratedPerson = typeof users.$inferInsert & { id: string };

/** Builds people's rows and their ties to each other and to the catalog. */
export class Crowd {
  readonly users: GeneratedPerson[] = [];
  readonly friendships: (typeof friendships.$inferInsert)[] = [];
  readonly friendLinks: (typeof friendLinks.$inferInsert)[] = [];
  readonly attendance: (typeof attendance.$inferInsert)[] = [];
  readonly artistFollows: (typeof artistFollows.$inferInsert)[] = [];
  readonly scheduleItems: (typeof scheduleItems.$inferInsert)[] = [];
  private readonly pairs = new Set<string>();

  constructor(
    private readonly random: Random,
    private readonly nowMs: number,
    private readonly takenHandles: Set<string>,
  ) {}

  addPerson(displayName = personName(this.random), wantedHandle?: string): GeneratedPerson {
    const { random } = this;
    const stem =
      wantedHandle ??
      foldName(displayName)
        .replaceAll(" ", random.pick(["_", ""]))
        .slice(0, 16);
    let handle = stem;
    while (this.takenHandles.has(handle)) handle = `${stem}${random.int(1, 9999)}`;
    this.takenHandles.add(handle);
    const person = {
      id: random.uuid(),
      email: `${handle}@sample.example`,
      handle,
      displayName,
      genres: random.distinct(3, () => random.pickFavoured(GENRES).id),
      isSample: true,
      isEditor: false,
      createdAt: this.before(this.nowMs - 400 * DAY_MS),
    };
    this.users.push(person);
    return person;
  }

  befriend(a: GeneratedPerson, b: GeneratedPerson): void {
    if (a === b || !this.isNewPair(...([a.handle, b.handle].sort() as [string, string]))) return;
    const [id, at] = [this.random.uuid(), this.before(this.nowMs - 30 * DAY_MS)];
    const pair = { requesterId: a.id, addresseeId: b.id };
    this.friendships.push({ id, ...pair, status: "accepted", createdAt: at, respondedAt: at });
    this.friendLinks.push(
      { userId: a.id, friendId: b.id, friendshipId: id },
      { userId: b.id, friendId: a.id, friendshipId: id },
    );
  }

  follow(person: GeneratedPerson, artistId: string): void {
    if (!this.isNewPair(person.handle, `artist ${artistId}`)) return;
    const at = this.before(this.nowMs);
    this.artistFollows.push({
      userId: person.id,
      artistId,
      following: true,
      createdAt: at,
      updatedAt: at,
    });
  }

  /** Picks from `sets` what one person could mostly see. */
  attend(
    person: GeneratedPerson,
    festival: GeneratedFestival,
    {
      status = "going",
      sets = [],
    }: { status?: "going" | "interested"; sets?: GeneratedSet[] } = {},
  ): void {
    if (!this.isNewPair(person.handle, `festival ${festival.id}`)) return;
    const plan = {
      userId: person.id,
      festivalId: festival.id,
      updatedAt: this.before(Math.min(this.nowMs, toMs(festival.startsAt ?? this.nowMs))),
    };
    this.attendance.push({ ...plan, status });
    const picked: (GeneratedSet & { cancelled: boolean })[] = [];
    for (const set of sets) {
      const slot = { ...set, cancelled: false };
      const isFree = !picked.some((other) => clashes(other, slot));
      // Everybody likes the same third of the bill, so that friends' picks overlap.
      const liking = Number(set.id) % 3 === 0 ? 0.55 : 0.08;
      if (!this.random.chance(isFree ? liking : 0.02)) continue;
      picked.push(slot);
      this.scheduleItems.push({ ...plan, id: this.random.uuid(), setId: set.id, alertMinutes: 15 });
    }
  }

  private before(ms: number): string {
    return toIso(ms - this.random.int(1, 96) * HOUR_MS);
  }

  private isNewPair(a: string, b: string): boolean {
    const before = this.pairs.size;
    return this.pairs.add(`${a} ${b}`).size > before;
  }
}

/** Adds people with a few friends, follows and plans each. */
export function addStrangers(
  crowd: Crowd,
  catalog: GeneratedCatalog,
  random: Random,
  count: number,
): void {
  const people = Array.from({ length: count }, () => crowd.addPerson());
  for (const [place, person] of people.entries()) {
    // Mostly neighbours in the list, so that friends have friends in common.
    for (let ties = random.int(1, 3); ties > 0; ties--) {
      crowd.befriend(person, people[(place + random.int(1, 12)) % count]!);
    }
    for (let ties = random.int(0, 3); ties > 0; ties--) {
      crowd.follow(person, random.pickFavoured(catalog.artists).id);
    }
    for (let ties = random.int(0, 2); ties > 0; ties--) {
      const status = random.chance(0.7) ? "going" : "interested";
      crowd.attend(person, random.pickFavoured(catalog.festivals), { status });
    }
  }
}
