import { type Badges, getBadges } from "@festival/shared/contract/notices";
import { useRead } from "../api/use-read";

const NONE: Badges = { newCards: 0, friendRequests: 0, unreadNotices: 0 };

/** Socket events keep these up to date. */
export const useBadges = (): Badges => useRead(getBadges).data ?? NONE;
