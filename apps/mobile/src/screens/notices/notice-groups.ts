import type { Notice } from "@festival/shared/contract/notices";
import type { Person } from "@festival/shared/contract/people";

/** A notice and, for a like, everyone else who liked the same post. */
export type NoticeGroup = Notice & { people: Person[] };

/** The likes of one post stand together, where the newest is. Read and unread ones stay apart. */
export function groupNotices(notices: readonly Notice[]): NoticeGroup[] {
  const groups = new Map<string, NoticeGroup>();
  for (const notice of notices) {
    const key = notice.kind === "post.reaction" ? `${notice.postId} ${notice.read}` : notice.id;
    const group = groups.get(key) ?? { ...notice, people: [] };
    if ("person" in notice) group.people.push(notice.person);
    groups.set(key, group);
  }
  return [...groups.values()];
}
