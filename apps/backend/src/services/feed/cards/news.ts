import type { CardOf } from "@festival/shared/contract/feed";
import { type SQL, sql } from "drizzle-orm";
import { isToCome } from "../../friends/history";
import { type CardType, FESTIVAL_JSON, ofFestival } from "./card-type";

const MOST_NAMED = 5;

const followedBy = (viewer: SQL): SQL =>
  sql`(select artist_id from artist_follows where user_id = ${viewer} and following)`;

/** Ends in a `where` clause: the bookings that the row named `news` is about. */
const BOOKINGS = sql`bookings where bookings.festival_id = news.festival_id
  and (news.topic <> 'artists' or artist_id = any(news.artist_ids))`;

const attendedBy = (viewer: SQL): SQL =>
  sql`select festival_id from attendance where user_id = ${viewer} and status is not null`;

/** For the `festival_news` row named `news`: it is about a festival of mine or an artist I follow. */
export const concerns = (viewer: SQL): SQL => sql`(
  (news.topic <> 'artists' and news.festival_id in (${attendedBy(viewer)}))
  or (news.for_followers and exists (
    select from ${BOOKINGS} and (artist_id in ${followedBy(viewer)}) is true offset 0)))`;

/** An array of the only festivals whose news can concern someone. */
export const festivalsConcerning = (viewer: SQL): SQL => sql`array(${attendedBy(viewer)}
  union all select festival_id from bookings where artist_id = any(array${followedBy(viewer)}))`;

const ofNews = (value: SQL): SQL =>
  sql`(select ${value} from festival_news news where news.position = card.position)`;

type Facts = Pick<CardOf<"news">, "id" | "topic" | "festival" | "artistCount" | "followedArtists">;

export const newsCard: CardType<"news", Facts> = {
  isTrue: ({ now }) =>
    ofNews(
      ofFestival(sql`${isToCome(now)} and festival.cancelled = (topic = 'cancelled') and case topic
      when 'dates' then festival.state <> 'undated'
      when 'lineup' then festival.state in ('lineup', 'timetable')
      when 'timetable' then festival.state = 'timetable'
      else true end`),
    ),
  facts: ({ viewer }) =>
    ofNews(sql`json_build_object('id', 'news:' || news.position, 'topic', topic,
      'festival', ${FESTIVAL_JSON}, 'artistCount', (select count(*) from ${BOOKINGS}),
      'followedArtists', array(
        select json_build_object('id', id::text, 'name', name) from artists
        where id = any(array(select artist_id from ${BOOKINGS} and artist_id in ${followedBy(viewer)}))
        order by popularity desc, name))`),
  present: (facts) => ({
    ...facts,
    followedArtists: facts.followedArtists.slice(0, MOST_NAMED),
    followedCount: facts.followedArtists.length,
  }),
};
