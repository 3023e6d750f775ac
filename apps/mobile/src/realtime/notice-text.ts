import type { Notice, SetChange } from "@festival/shared/contract/notices";
import { type FestivalClock, festivalDayOf } from "@festival/shared/rules/festival-time";
import { formatDate, formatTime } from "@festival/shared/time/format";
import { scheduleHref } from "../device/notifier";

interface NoticeText {
  title: string;
  body?: string;
  /** The route that a tap opens. */
  href: string;
}

const MOST_CHANGES_NAMED = 3;

const EXCERPT_LENGTH = 120;

function excerpt(text: string): string {
  const letters = [...text.replace(/\s+/g, " ")];
  return letters.slice(0, EXCERPT_LENGTH).join("") + (letters.length > EXCERPT_LENGTH ? "…" : "");
}

function changeText({ billing, change, startsAt, stageName }: SetChange, clock: FestivalClock) {
  if (change === "cancelled") return `${billing} is cancelled`;
  const day = formatDate(festivalDayOf(startsAt, clock), "EEE");
  return `${billing} is now ${day} ${formatTime(startsAt, clock.timezone)}, ${stageName}`;
}

/** The same words in a notification and in the list of notices. */
export function noticeText(notice: Notice, myId: string): NoticeText {
  if (notice.kind === "sets.changed") {
    const { festival, changes } = notice;
    const named = changes.slice(0, MOST_CHANGES_NAMED).map((each) => changeText(each, festival));
    const more = changes.length - named.length;
    return {
      title: `${changes.length === 1 ? "One" : changes.length} of your sets changed at ${festival.name}`,
      body: [...named, ...(more > 0 ? [`and ${more} more`] : [])].join("\n"),
      href: scheduleHref(festival.id),
    };
  }
  if (notice.kind === "recap.ready") {
    const { id, name } = notice.festival;
    return { title: `Your recap of ${name} is ready`, href: `/person/${myId}/recap/${id}` };
  }
  const { displayName: name, id } = notice.person;
  switch (notice.kind) {
    case "friend.request":
      return { title: `${name} wants to be friends`, href: "/friends?tab=requests" };
    case "friend.accepted":
      return { title: `${name} accepted your friend request`, href: `/person/${id}` };
    case "friend.joined":
      return { title: `${name}, from your contacts, has joined`, href: `/person/${id}` };
    case "post.reaction":
    case "post.reply": {
      const verb = notice.kind === "post.reply" ? "replied to" : "liked";
      return {
        title: `${name} ${verb} your post`,
        body: excerpt(notice.text),
        href: `/post/${notice.postId}`,
      };
    }
  }
}
