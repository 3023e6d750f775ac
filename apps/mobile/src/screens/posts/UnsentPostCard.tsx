import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import type { UnsentPost } from "../../offline/outbox/unsent";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { useMyFestivals } from "../../offline/react/use-plans";
import { useAccount } from "../../session/use-account";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { confirm } from "../../ui/confirm";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { radius, space } from "../../ui/metrics";
import { Span, Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { Age, BYLINE_AVATAR_SIZE, Byline } from "../people/Byline";
import { cardStyles } from "../people/card-styles";
import { PersonAvatar } from "../people/PersonAvatar";
import { orToast } from "./or-toast";
import { PhotoGrid } from "./PhotoGrid";
import { PostPlace } from "./PostPlace";

const LOOKS = {
  local: { icon: Clock, tone: "quiet", ground: "raised" },
  uploading: { icon: CloudUpload, tone: "accent", ground: "accentWash" },
  failed: { icon: CircleAlert, tone: "danger", ground: "dangerWash" },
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
  const mine = useMyFestivals().find(({ festival }) => festival.id === post.festival?.id);
  const { icon, tone, ground } = LOOKS[post.syncState];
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
        <PostPlace
          festival={mine?.festival ?? post.festival}
          stage={post.stage?.name}
          writtenAt={post.createdAt}
        />
      </Byline>
      {/* Above the photos, which can fill the screen. */}
      <View style={[styles.status, { backgroundColor: colors[ground] }]}>
        <View aria-live="polite" style={styles.line}>
          <Icon icon={icon} size={16} tone={tone} />
          <Text variant="caption" style={styles.message}>
            {statusText(post)}
          </Text>
        </View>
        {isFailed && (
          <View style={styles.remedies}>
            <Button variant="text" label="Retry" onPress={() => orToast(outbox.retry(post.id))} />
            <Button
              variant="text"
              label="Edit"
              onPress={() => router.push(`/compose?edit=${post.id}`)}
            />
          </View>
        )}
      </View>
      <Text selectable>{post.text}</Text>
      <PhotoGrid photos={post.photos} />
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { borderStyle: "dashed" },
  status: { paddingHorizontal: space.md, borderRadius: radius.control },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.sm },
  remedies: {
    flexDirection: "row",
    gap: space.lg,
    marginTop: -space.sm,
    paddingLeft: space.xl - 2,
  },
  message: { flex: 1 },
});
