import { listFestivals, listRecommendations } from "@festival/shared/contract/discover";
import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import { useRead } from "../../../api/use-read";
import { useAccount } from "../../../session/use-account";
import { Icon } from "../../../ui/Icon";
import { genresText } from "../../catalog/festival-text";
import { FriendStack } from "../../people/FriendStack";
import { isOrAre, peopleText } from "../../people/people-text";
import type { DiscoverView } from "../filters/route-params";
import { reasonText } from "./reason-text";
import { Shelf } from "./Shelf";

const SHELF_LENGTH = 10;
const FRIENDS_VIEW = { friendsGoing: true, sort: "friends" } as const;

/** What is picked out for this person, above the whole list. */
export const Shelves = memo(({ onChange }: { onChange(view: DiscoverView): void }) => {
  const { genres } = useAccount();
  const recommended = useRead(listRecommendations, {}, { keep: "always" }).data?.items;
  const withFriends = useRead(listFestivals, { query: { ...FRIENDS_VIEW, limit: SHELF_LENGTH } });
  const isNew = recommended?.length === 0 && genres.length > 0;
  const inMyGenres = useRead(
    listFestivals,
    { query: { genres, limit: SHELF_LENGTH } },
    { enabled: isNew },
  );

  return (
    <>
      <Shelf
        title="Recommended"
        items={(recommended ?? []).map((recommendation) => ({
          festival: recommendation.festival,
          note: reasonText(recommendation),
          mark: <Icon icon={Star} size={14} tone="accent" />,
          tone: "accent",
        }))}
        onSeeAll={() => onChange({ sort: "match" })}
      />
      <Shelf
        title="Friends are going"
        items={(withFriends.data?.items ?? []).map((festival) => {
          const { people, count } = festival.friendsGoing;
          return {
            festival,
            note: `${peopleText(people, count)} ${isOrAre(count)} going`,
            mark: <FriendStack people={people} size={22} />,
          };
        })}
        onSeeAll={() => onChange(FRIENDS_VIEW)}
      />
      {isNew && (
        <Shelf
          title="In your genres"
          items={(inMyGenres.data?.items ?? []).map((festival) => ({
            festival,
            note: genresText(festival.genres),
          }))}
          onSeeAll={() => onChange({ genres })}
        />
      )}
    </>
  );
});
