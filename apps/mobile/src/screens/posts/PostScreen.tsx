import type { Reply } from "@festival/shared/contract/posts";
import { useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { FlatList, StyleSheet, type TextInput, View } from "react-native";
import { useUnsent } from "../../offline/outbox/use-outbox";
import { useAccount } from "../../session/use-account";
import { ErrorState } from "../../ui/ErrorState";
import { goBack } from "../../ui/go-back";
import { Header } from "../../ui/Header";
import { useKeyboardHeight } from "../../ui/keyboard";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { SkeletonRows } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { FriendStack } from "../people/FriendStack";
import { peopleText } from "../people/people-text";
import { PostCard } from "./PostCard";
import { ReplyField } from "./ReplyField";
import { ReplyRow } from "./ReplyRow";
import { usePost } from "./use-post";
import { useReplyDraft } from "./use-reply-draft";

export function PostScreen() {
  const { id, write } = useLocalSearchParams<{ id: string; write?: string }>();
  const { colors } = useTheme();
  const me = useAccount();
  const { read, detail, post } = usePost(id);
  const field = useRef<TextInput>(null);
  const list = useRef<FlatList<Reply>>(null);
  const keyboardHeight = useKeyboardHeight();
  const hasJustReplied = useRef(false);
  const [text, setText] = useReplyDraft(id);

  const unsent = useUnsent(({ replies, deletedIds }) => ({ replies, deletedIds }));
  const sent = (detail?.replies ?? []).filter((reply) => !unsent.deletedIds.includes(reply.id));
  const pending = unsent.replies
    .filter((letter) => letter.postId === id && !sent.some((reply) => reply.id === letter.id))
    .map((letter): Reply => ({ ...letter, author: me }));

  function noReplies() {
    const isAwaited = !detail && post && post.replyCount > 0;
    if (isAwaited && !read.error) return <SkeletonRows count={2} />;
    return (
      <Text variant="caption" tone="quiet" centered>
        {isAwaited ? "Replies will load when you have signal." : "No replies yet."}
      </Text>
    );
  }

  const missing = read.error ? (
    <ErrorState error={read.error} onRetry={read.refetch} />
  ) : (
    <SkeletonRows count={1} cards />
  );

  return (
    <Screen
      header={<Header back title="Post" />}
      footer={
        (post || text !== "") && (
          <ReplyField
            ref={field}
            postId={id}
            autoFocus={write !== undefined}
            text={text}
            onChangeText={setText}
            onSent={() => {
              setText("");
              hasJustReplied.current = true;
              list.current?.scrollToEnd({ animated: false });
            }}
          />
        )
      }
    >
      {!post ? (
        missing
      ) : (
        <FlatList
          ref={list}
          data={[...sent, ...pending]}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.content, { paddingBottom: space.lg + keyboardHeight }]}
          onContentSizeChange={() => {
            if (hasJustReplied.current) list.current?.scrollToEnd({ animated: false });
            hasJustReplied.current = false;
          }}
          ListHeaderComponent={
            <View style={styles.top}>
              <PostCard
                post={post}
                onOwnScreen={{ onReply: () => field.current?.focus(), onGone: goBack }}
              />
              {detail && detail.reactedBy.length > 0 && (
                <View style={styles.likes}>
                  <FriendStack people={detail.reactedBy} size={20} ground={colors.page} />
                  <Text variant="caption" tone="quiet" style={styles.fill}>
                    Liked by{" "}
                    {peopleText(
                      detail.reactedBy,
                      Math.max(detail.reactionCount, detail.reactedBy.length),
                    )}
                  </Text>
                </View>
              )}
            </View>
          }
          ListEmptyComponent={noReplies()}
          renderItem={({ item: reply, index }) => (
            <ReplyRow
              reply={reply}
              isPending={index >= sent.length}
              isUnderMyPost={post.authorId === me.id}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg },
  top: { gap: space.md },
  likes: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.md },
  fill: { flex: 1 },
});
