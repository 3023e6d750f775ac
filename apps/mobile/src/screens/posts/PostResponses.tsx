import type { Post } from "@festival/shared/contract/posts";
import Heart from "lucide-react-native/icons/heart";
import MessageSquare from "lucide-react-native/icons/message-square";
import { type ReactNode, useState } from "react";
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from "react-native";
import { tick } from "../../device/haptics";
import { tallyOf } from "../../offline/outbox/unsent";
import { useOutbox, useUnsent } from "../../offline/outbox/use-outbox";
import { Icon } from "../../ui/Icon";
import { space, TARGET_SIZE } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { Touchable, type TouchableProps } from "../../ui/Touchable";
import { orToast } from "./or-toast";

const SETTLE = { toValue: 1, speed: 18, bounciness: 16, useNativeDriver: Platform.OS !== "web" };

interface PostResponsesProps {
  post: Post;
  onReply(replyCount: number): void;
}

/** The Like and Reply buttons, counting what has not been sent yet too. */
export function PostResponses({ post, onReply }: PostResponsesProps) {
  const outbox = useOutbox();
  const { reacted, reactionCount, replyCount } = useUnsent((unsent) => tallyOf(post, unsent));
  const [scale] = useState(() => new Animated.Value(1));

  async function toggleLike() {
    tick();
    orToast(outbox.react(post.id, !reacted));
    if (reacted || (await AccessibilityInfo.isReduceMotionEnabled())) return;
    scale.setValue(0.5);
    Animated.spring(scale, SETTLE).start();
  }

  return (
    <View style={styles.responses}>
      <Tally label="Like" count={reactionCount} selected={reacted} onPress={toggleLike}>
        <Animated.View style={{ transform: [{ scale }] }}>
          <Icon icon={Heart} size={18} tone={reacted ? "accent" : "quiet"} filled={reacted} />
        </Animated.View>
      </Tally>
      <Tally label="Reply" count={replyCount} onPress={() => onReply(replyCount)}>
        <Icon icon={MessageSquare} size={18} tone="quiet" />
      </Tally>
    </View>
  );
}

interface TallyProps extends Pick<TouchableProps, "selected" | "onPress"> {
  label: string;
  count: number;
  children: ReactNode;
}

function Tally({ label, count, children, ...control }: TallyProps) {
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      {...control}
      style={styles.tally}
    >
      {children}
      <Text variant="caption" tone={control.selected ? "accent" : "quiet"}>
        {count > 0 ? count : label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  responses: { flexDirection: "row", gap: space.lg, marginTop: -space.sm },
  tally: {
    // As wide with a count as with its word, so that a tap does not move its neighbour.
    minWidth: 52,
    minHeight: TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
});
