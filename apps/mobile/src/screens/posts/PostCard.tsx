import type { Post } from "@festival/shared/contract/posts";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";
import { useNow } from "../../api/use-now";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { useAccount } from "../../session/use-account";
import { Card } from "../../ui/Card";
import { confirm } from "../../ui/confirm";
import { space } from "../../ui/metrics";
import { Span, Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { BYLINE_AVATAR_SIZE, Byline } from "../people/Byline";
import { cardStyles } from "../people/card-styles";
import { openFestivalAction } from "../people/open-festival-action";
import { PersonAvatar } from "../people/PersonAvatar";
import { PersonMenu } from "../people/PersonMenu";
import { firstName } from "../people/people-text";
import { orToast } from "./or-toast";
import { PhotoGrid } from "./PhotoGrid";
import { PostPlace } from "./PostPlace";
import { PostResponses } from "./PostResponses";
import { postTimeText } from "./post-time";

const LINES_IN_FEED = 8;

interface PostCardProps {
  post: Post;
  /** On the post's own screen, which shows all of the text and has the reply field. */
  onOwnScreen?: { onReply(): void; onGone(): void };
}

export function PostCard({ post, onOwnScreen }: PostCardProps) {
  const { id, author, festival } = post;
  const outbox = useOutbox();
  const isMine = useAccount().id === author.id;
  const open = () => router.push(`/post/${id}`);
  // With no replies to read, the tap can only mean writing one.
  const openReplies = (count: number) => (count > 0 ? open() : router.push(`/post/${id}?write=1`));

  async function remove() {
    const isSure = await confirm({
      title: "Delete this post?",
      message: "Its photos, likes and replies go with it.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (isSure && (await orToast(outbox.deletePost(id)))) onOwnScreen?.onGone();
  }

  const actions = festival ? [openFestivalAction(festival)] : [];
  if (isMine)
    actions.push({ label: "Delete post", icon: Trash, destructive: true, onPress: remove });

  return (
    <Card testID="post-card" style={[cardStyles.card, styles.card]}>
      <Byline
        face={<PersonAvatar person={author} size={BYLINE_AVATAR_SIZE} />}
        caption={<PostTime post={post} />}
        onPress={() => router.push(`/person/${author.id}`)}
        menu={
          <PersonMenu
            person={author}
            relationship={isMine ? "self" : "friend"}
            report={{ subject: "post", subjectId: id }}
            actions={actions}
            onBlocked={onOwnScreen?.onGone}
          />
        }
      >
        <Span bold>{isMine ? "You" : festival ? firstName(author) : author.displayName}</Span>
        <PostPlace festival={festival} stage={post.stageName} writtenAt={post.createdAt} />
      </Byline>
      {onOwnScreen ? (
        <Text selectable>{post.text}</Text>
      ) : (
        <Touchable onPress={open} hitSlop={space.sm} style={styles.text}>
          <Text numberOfLines={LINES_IN_FEED}>{post.text}</Text>
        </Touchable>
      )}
      <PhotoGrid photos={post.photos} />
      <PostResponses post={post} onReply={onOwnScreen?.onReply ?? openReplies} />
    </Card>
  );
}

const PostTime = ({ post }: { post: Post }): string => postTimeText(post, useNow());

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  text: { minHeight: space.xl, justifyContent: "center", marginTop: -2 },
});
