import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import type { UnsentPost } from "../../offline/outbox/unsent";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { useAccount } from "../../session/use-account";
import { Card } from "../../ui/Card";
import { Chip, ChipRow } from "../../ui/Chip";
import { confirm } from "../../ui/confirm";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { space } from "../../ui/metrics";
import { Span, Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { cardStyles } from "../feed/cards/card-styles";
import { Age, BYLINE_AVATAR_SIZE, Byline } from "../people/Byline";
import { PersonAvatar } from "../people/PersonAvatar";
import { orToast } from "./or-toast";
import { PhotoGrid } from "./PhotoGrid";
import { PostPlace } from "./PostPlace";

const LOOKS = {
  local: { icon: Clock, tone: "quiet" },
  uploading: { icon: CloudUpload, tone: "accent" },
  failed: { icon: CircleAlert, tone: "danger" },
} as const;

function statusText({ syncState, failure, photos }: UnsentPost): string {
  if (syncState === "failed") return `Not sent. ${failure}`;
  if (syncState === "local") return "Pending · sends when you have signal";
  const position = photos.findIndex(({ url }) => !url);
  return position < 0 ? "Posting…" : `Uploading photo ${position + 1} of ${photos.length}…`;
}

export function UnsentPostCard({ post }: { post: UnsentPost }) {
  const { colors } = useTheme();
  const me = useAccount();
  const outbox = useOutbox();
  const { icon, tone } = LOOKS[post.syncState];
  const isFailed = post.syncState === "failed";

  async function discard() {
    const isSure = await confirm({
      title: "Discard this post?",
      message: "It hasn't been sent, so its text will be lost.",
      confirmLabel: "Discard",
      destructive: true,
    });
    if (isSure) orToast(outbox.deletePost(post.id));
  }

  return (
    <Card
      testID="unsent-post"
      style={[
        cardStyles.card,
        isFailed && cardStyles.endsWithControls,
        isFailed
          ? { borderColor: colors.danger }
          : [styles.waiting, { borderColor: colors.fieldOutline }],
      ]}
    >
      <Byline
        face={<PersonAvatar person={me} size={BYLINE_AVATAR_SIZE} />}
        caption={<Age of={post.createdAt} />}
        menu={
          <IconButton icon={Trash} label="Discard post" tone="quiet" size={18} onPress={discard} />
        }
      >
        <Span bold>You</Span>
        <PostPlace festival={post.festival?.name} stage={post.stage?.name} />
      </Byline>
      <Text selectable>{post.text}</Text>
      <PhotoGrid photos={post.photos} />
      <View aria-live="polite" style={styles.status}>
        <Icon icon={icon} size={16} tone={tone} />
        <Text variant="caption" tone={tone} style={styles.message}>
          {statusText(post)}
        </Text>
      </View>
      {isFailed && (
        <ChipRow wrap>
          <Chip
            accented
            icon={RotateCw}
            label="Retry"
            onPress={() => orToast(outbox.retry(post.id))}
          />
          <Chip label="Edit" onPress={() => router.push(`/compose?edit=${post.id}`)} />
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { borderStyle: "dashed" },
  status: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingTop: space.xs },
  message: { flex: 1 },
});
