import type { Page } from "@festival/shared/contract/fields";
import type { Friend, FriendRequest, Suggestion } from "@festival/shared/contract/friends";
import type { Person } from "@festival/shared/contract/people";
import { eq, type SQL, sql } from "drizzle-orm";
import { type Db, rowsOf } from "../../db/database";
import { friendLinks } from "../../db/schema/social";
import { contactMatchesOf } from "../contacts/matches";
import { type PageQuery, pageByOffset } from "../paging";
import { friendIdsOf, personJson, seesName } from "./visibility";

/** Suggestions come from this many friends' friends, so that a huge circle stays quick. */
const MOST_INTRODUCERS = 500;

export const mutualFriendIds = (viewerId: string, person: string | SQL): SQL =>
  sql`(${friendIdsOf(viewerId)} intersect ${friendIdsOf(person)})`;

const mutualCount = (viewerId: string, person: SQL): SQL =>
  sql`(select count(*)::int from ${mutualFriendIds(viewerId, person)} mutual)`;

/** Runs a query whose column `person` is spread over the others. */
async function peopleOf<Row extends Person>(db: Db, query: SQL): Promise<Row[]> {
  const rows = await rowsOf<{ person: Person }>(db, query);
  return rows.map(({ person, ...rest }) => ({ ...person, ...rest }) as Row);
}

export async function friendsOf(
  db: Db,
  userId: string,
  query: PageQuery,
): Promise<Page<Friend> & { total: number }> {
  const page = await pageByOffset(query, (limit, offset) =>
    peopleOf<Friend>(
      db,
      sql`select ${personJson("friend", "a friend")} as person, link.muted,
            link.friendship_id as "friendshipId",
            (select coalesce(responded_at, created_at) from friendships
             where id = link.friendship_id) as since
          from friend_links link join users friend on friend.id = link.friend_id
          where link.user_id = ${userId}
          order by lower(friend.display_name), friend.id limit ${limit} offset ${offset}`,
    ),
  );
  return { ...page, total: await db.$count(friendLinks, eq(friendLinks.userId, userId)) };
}

export const requestsOf = (
  db: Db,
  userId: string,
  query: PageQuery,
): Promise<Page<FriendRequest>> =>
  pageByOffset(query, (limit, offset) =>
    rowsOf<FriendRequest>(
      db,
      sql`select request.id, direction, request.created_at as "createdAt",
            ${personJson("other", userId)} as person,
            ${mutualCount(userId, sql`other.id`)} as "mutualCount"
          from (select id, created_at, 'incoming' as direction, requester_id as other_id
                from friendships where addressee_id = ${userId} and status = 'pending'
                union all
                select id, created_at, 'outgoing', addressee_id
                from friendships where requester_id = ${userId} and status = 'pending') request
          join users other on other.id = request.other_id
          order by direction, request.created_at desc, request.id limit ${limit} offset ${offset}`,
    ),
  );

/** Leaves out anyone with whom there is a friendship or a request, even a declined one. */
export const suggestionsFor = (
  db: Db,
  userId: string,
  query: PageQuery,
): Promise<Page<Suggestion>> =>
  pageByOffset(query, (limit, offset) =>
    peopleOf<Suggestion>(
      db,
      sql`with candidates as (
            select id, bool_or(in_contacts) as in_contacts, count(*) as ties
            from (select friend_id as id, false as in_contacts from friend_links
                  where user_id in (${friendIdsOf(userId)} limit ${MOST_INTRODUCERS})
                  union all
                  select distinct id, true from ${contactMatchesOf(userId)} contact (id)) tie
            where id <> ${userId} and ${seesName(userId, sql`id`)}
              and id not in (select addressee_id from friendships where requester_id = ${userId}
                             union all
                             select requester_id from friendships where addressee_id = ${userId})
            group by id order by in_contacts desc, ties desc, id limit ${limit} offset ${offset})
          select ${personJson("other", userId)} as person, in_contacts as "inContacts",
            ${mutualCount(userId, sql`other.id`)} as "mutualCount"
          from candidates join users other using (id)
          order by in_contacts desc, ties desc, id`,
    ),
  );
