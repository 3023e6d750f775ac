import type { FestivalSet } from "@festival/shared/contract/catalog";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFriendsAtSet } from "../../offline/react/use-downloads";
import { useIsClashing } from "../../offline/react/use-plans";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { Tag } from "../../ui/Tag";
import { Span } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { FriendStack } from "../people/FriendStack";
import { PickButton } from "./PickButton";

interface SetRowProps extends Omit<ComponentProps<typeof ListRow>, "title"> {
  set: FestivalSet;
  title: string;
  /** Shown unless the set is cancelled or clashes. */
  tag?: ReactNode;
}

/** A set in a list, with the friends who picked it and a button to pick it too. */
export function SetRow({ set, title, tag, ...row }: SetRowProps) {
  const { colors } = useTheme();
  const friends = useFriendsAtSet(set.festivalId, set.id);
  const isClashing = useIsClashing(set.festivalId, set.id);
  const clash = isClashing && <Tag label="Clash" variant="danger" icon={TriangleAlert} />;
  return (
    <ListRow
      title={<Span struck={set.cancelled}>{title}</Span>}
      detail={
        <View style={styles.detail}>
          {set.cancelled ? <Tag label="Cancelled" variant="danger" /> : clash || tag}
          <FriendStack standalone people={friends} size={22} ground={colors.page} />
        </View>
      }
      trailing={<PickButton set={set} />}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  detail: { alignItems: "flex-end", gap: space.xs },
});
