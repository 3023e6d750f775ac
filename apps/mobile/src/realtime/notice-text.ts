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

type SetsChanged = Extract<Notice, { kind: "sets.changed" }>;

/** Of notices given oldest first, one for each festival with the last word on each set. */
export function setChangesByFestival(notices: readonly Notice[]): SetsChanged[] {
  const merged = new Map<string, SetsChanged>();
  for (const notice of notices) {
    if (notice.kind !== "sets.changed") continue;
    const all = [...(merged.get(notice.festival.id)?.changes ?? []), ...notice.changes];
    const changes = [...new Map(all.map((each) => [each.setId, each])).values()];
    merged.set(notice.festival.id, { ...notice, changes });
  }
  return [...merged.values()];
}

/** The same words in a notification and in the list of notices. */
export function noticeText(notice: Notice, myId: string): NoticeText {
  if (notice.kind === "sets.changed") {
    const { festival, changes } = notice;
    const named = changes.slice(0, MOST_CHANGES_NAMED).map((each) => changeText(each, festival));
    const more = changes.length - named.length;
    const href = scheduleHref(festival.id);
    if (changes.length === 1) return { title: named[0]!, body: festival.name, href };
    return {
      title: `${changes.length} of your sets changed at ${festival.name}`,
      body: [...named, ...(more > 0 ? [`and ${more} more`] : [])].join("\n"),
      href,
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
