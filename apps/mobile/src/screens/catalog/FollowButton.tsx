import type { Artist } from "@festival/shared/contract/catalog";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { tick } from "../../device/haptics";
import { useIsFollowing, usePlanActions } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";

interface FollowButtonProps {
  artist: Pick<Artist, "id" | "name"> & Partial<Artist>;
  /** A screen's main action, in place of a row's pill. */
  large?: boolean;
}

/** Follows and unfollows, with or without signal. */
export function FollowButton({ artist, large }: FollowButtonProps) {
  const isFollowing = useIsFollowing(artist.id);
  const { setFollowing } = usePlanActions();
  const label = isFollowing ? "Following" : "Follow";
  const toggle = {
    label,
    "aria-label": `${label} ${artist.name}`,
    selected: isFollowing,
    onPress() {
      tick();
      setFollowing(artist, !isFollowing);
    },
  };
  if (!large) return <Chip {...toggle} />;
  return (
    <Button
      {...toggle}
      variant={isFollowing ? "secondary" : "primary"}
      icon={isFollowing ? Check : Plus}
    />
  );
}
