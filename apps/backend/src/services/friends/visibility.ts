import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { type Db, rowsOf } from "../../db/database";
import { notFound } from "../../errors";

// Who sees what is decided here, at read time. Blocking ends a friendship in the same transaction,
// so a friend is never blocked.

/** A user's id: a value, a column or a parameter. */
type UserId = string | SQLWrapper;

/** A subquery of the ids of someone's friends. */
export const friendIdsOf = (user: UserId): SQL =>
  sql`(select friend_id from friend_links where user_id = ${user})`;

/** A subquery of everyone whom the viewer has blocked or is blocked by. */
export const hiddenFrom = (viewer: UserId): SQL =>
  sql`(select blocked_id from blocks where blocker_id = ${viewer}
       union all select blocker_id from blocks where blocked_id = ${viewer})`;

/** Name, handle, festival count and friends in common: anyone signed in, unless there is a block. */
export const seesName = (viewer: UserId, person: UserId): SQL =>
  sql`${person} not in ${hiddenFrom(viewer)}`;

/** History, attendance, picks, recap figures, posts and photos: oneself and accepted friends. */
export const seesPlans = (viewer: UserId, owner: UserId): SQL =>
  sql`(${owner}::uuid = ${viewer}::uuid or exists (
        select from friend_links link where link.user_id = ${viewer} and link.friend_id = ${owner}))`;

/** A subquery of the friends whose cards are in the viewer's feed. */
export const feedSourcesOf = (viewer: UserId): SQL =>
  sql`(select friend_id from friend_links where user_id = ${viewer} and not muted)`;

/** The contract's Person as JSON, from the `users` row named `alias`. Only friends get the photo. */
export function personJson(alias: string, viewer: UserId | "a friend"): SQL {
  const user = sql.raw(alias);
  const avatarUrl =
    viewer === "a friend"
      ? sql`${user}.avatar_url`
      : sql`case when ${user}.avatar_url is not null and ${seesPlans(viewer, sql`${user}.id`)}
                 then ${user}.avatar_url end`;
  return sql`json_build_object('id', ${user}.id, 'handle', ${user}.handle,
    'displayName', ${user}.display_name, 'avatarUrl', ${avatarUrl}, 'isSample', ${user}.is_sample)`;
}

/** Answers 404 unless the viewer is the owner or their friend. */
export async function requireFriendOrSelf(
  db: Db,
  viewerId: string,
  ownerId: string,
): Promise<void> {
  const rows = await rowsOf(db, sql`select 1 where ${seesPlans(viewerId, ownerId)}`);
  if (rows.length === 0) throw notFound("Person");
}

/** Answers 404 unless the person exists and neither has blocked the other. */
export async function requireVisiblePerson(
  db: Db,
  viewerId: string,
  personId: string,
): Promise<void> {
  const rows = await rowsOf(
    db,
    sql`select 1 from users where id = ${personId} and ${seesName(viewerId, sql`users.id`)}`,
  );
  if (rows.length === 0) throw notFound("Person");
}

/** For the `posts` row named `post`. Its replies and reactions follow it, less anyone hidden. */
export const seesPost = (viewer: UserId): SQL =>
  sql`(not post.deleted and ${seesPlans(viewer, sql`post.author_id`)})`;

/**
 * For the `photos` row named `photo`. Friends see one only while a post or the profile shows it,
 * and editors only while that post or person is reported.
 */
export function seesPhoto(viewer: UserId, photoUrl: SQL): SQL {
  const shownBy = sql`(select post_id from post_photos where photo_id = photo.id
    union all select id from users where id = photo.owner_id and avatar_url = ${photoUrl})`;
  return sql`(photo.owner_id = ${viewer}
    or (${seesPlans(viewer, sql`photo.owner_id`)} and exists ${shownBy})
    or (exists (select from users where id = ${viewer} and is_editor)
        and exists (select from reports where outcome is null and subject_id in ${shownBy})))`;
}
