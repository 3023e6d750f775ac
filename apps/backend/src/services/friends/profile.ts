import type { Person } from "@festival/shared/contract/people";
import type { Profile } from "@festival/shared/contract/users";
import { toIso } from "@festival/shared/time/zone";
import { type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { rowsOf } from "../../db/database";
import { notFound } from "../../errors";
import type { Services } from "../../services";
import { FESTIVAL_BRIEF } from "../catalog/festival-brief";
import { hasRecap, historyOf, isToCome, LATEST_FIRST } from "./history";
import { mutualFriendIds } from "./lists";
import { personJson, seesName, seesPlans } from "./visibility";

const MOST_MUTUALS_NAMED = 10;

const OWNER = sql`owner.id`;

export const isUserId = (idOrHandle: string): boolean => z.guid().safeParse(idOrHandle).success;

const upcoming = (now: string): SQL => sql`to_json(array(
  select json_build_object('festival', ${FESTIVAL_BRIEF}, 'status', status)
  from attendance join festivals festival on festival.id = festival_id
  where user_id = ${OWNER} and status in ('going', 'interested') and ${isToCome(now)}
  order by festival.start_date, festival.name))`;

const history = (now: string): SQL => sql`to_json(array(
  select json_build_object('id', entry.id, 'name', entry.name, 'year', year,
    'festival', case when festival.id is not null then ${FESTIVAL_BRIEF} end,
    'hasRecap', ${hasRecap(OWNER, now)})
  from ${historyOf(OWNER, now)} entry left join festivals festival on festival.id = entry.festival_id
  order by ${LATEST_FIRST}))`;

export async function readProfile(
  { db, clock }: Services,
  viewerId: string,
  idOrHandle: string,
): Promise<Profile> {
  const now = toIso(clock.now());
  const isAsked = isUserId(idOrHandle)
    ? sql`owner.id = ${idOrHandle}`
    : sql`owner.handle = ${idOrHandle.replace(/^@\s*/, "")}`;
  const forFriends = (value: SQL): SQL =>
    sql`case when ${seesPlans(viewerId, OWNER)} then ${value} end`;
  const isMutual = sql`mutual.id in ${mutualFriendIds(viewerId, OWNER)} and owner.id <> ${viewerId}`;

  const [row] = await rowsOf<Omit<Profile, keyof Person> & { person: Person }>(
    db,
    sql`select ${personJson("owner", viewerId)} as person, tie.id as "friendshipId",
          case when owner.id = ${viewerId} then 'self' when tie.id is null then 'none'
               when tie.status = 'accepted' then 'friend'
               when tie.requester_id = ${viewerId} then 'requested' else 'incoming' end as relationship,
          exists (select from friend_links
                  where user_id = ${viewerId} and friend_id = owner.id and muted) as muted,
          (select count(*)::int from ${historyOf(OWNER, now)} entry) as "festivalCount",
          (select count(*)::int from users mutual where ${isMutual}) as "mutualCount",
          to_json(array(select ${personJson("mutual", "a friend")} from users mutual where ${isMutual}
            order by lower(mutual.display_name) limit ${MOST_MUTUALS_NAMED})) as "mutualFriends",
          ${forFriends(sql`(select count(*)::int from friend_links where user_id = owner.id)`)} as "friendCount",
          ${forFriends(upcoming(now))} as upcoming,
          ${forFriends(history(now))} as history
        from users owner
        left join friendships tie on tie.status <> 'declined'
          and least(requester_id, addressee_id) = least(owner.id, ${viewerId})
          and greatest(requester_id, addressee_id) = greatest(owner.id, ${viewerId})
        where ${isAsked} and ${seesName(viewerId, OWNER)}`,
  );
  if (!row) throw notFound("Person");
  const { person, ...rest } = row;
  return { ...person, ...rest };
}
