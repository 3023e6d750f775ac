import type { FeedCard } from "@festival/shared/contract/feed";
import { memo } from "react";
import { PostCard } from "../../posts/PostCard";
import { GoingCard } from "./GoingCard";
import { HistoryCard } from "./HistoryCard";
import { NewsCard } from "./NewsCard";
import { RecapCard } from "./RecapCard";
import { ScheduleCard } from "./ScheduleCard";

export const ActivityCard = memo(function ActivityCard({ card }: { card: FeedCard }) {
  switch (card.kind) {
    case "post":
      return <PostCard post={card.post} />;
    case "going":
      return <GoingCard card={card} />;
    case "schedule":
      return <ScheduleCard card={card} />;
    case "recap":
      return <RecapCard card={card} />;
    case "history":
      return <HistoryCard card={card} />;
    case "news":
      return <NewsCard card={card} />;
  }
});
