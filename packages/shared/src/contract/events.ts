/** What the server pushes over `/ws`. Events carry ids, and the app refetches. */
export type SocketEvent =
  | { type: "friend.request"; userId: string }
  | { type: "friend.accepted"; userId: string }
  | { type: "friend.joined"; userId: string }
  | { type: "schedule.changed"; userId: string; festivalId: string }
  | { type: "lineup.changed"; festivalId: string; lineupVersion: number }
  | { type: "feed.post"; postId: string };
