import type { Reply } from "@festival/shared/contract/posts";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { useAccount } from "../../session/use-account";
import { confirm } from "../../ui/confirm";
import { space, TARGET_SIZE } from "../../ui/metrics";
import { Span, Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { Age } from "../people/Byline";
import { PersonAvatar } from "../people/PersonAvatar";
import { PersonMenu } from "../people/PersonMenu";
import { orToast } from "./or-toast";

interface ReplyRowProps {
  reply: Reply;
  isPending: boolean;
  /** An author may delete any reply under their post. */
  isUnderMyPost: boolean;
}

export function ReplyRow({ reply, isPending, isUnderMyPost }: ReplyRowProps) {
  const { id, postId, author } = reply;
  const outbox = useOutbox();
  const isMine = useAccount().id === author.id;

  async function remove() {
    const question = { title: "Delete this reply?", confirmLabel: "Delete", destructive: true };
    if (await confirm(question)) orToast(outbox.deleteReply(postId, id));
  }
  const deletion = { label: "Delete reply", icon: Trash, destructive: true, onPress: remove };

  return (
    <View testID="reply" style={styles.row}>
      <Touchable
        aria-label={`Profile of ${author.displayName}`}
        style={styles.face}
        onPress={() => router.push(`/person/${author.id}`)}
      >
        <PersonAvatar person={author} size={32} />
      </Touchable>
      <View style={styles.words}>
        <Text variant="caption" tone="quiet">
          <Span bold tone="plain">
            {author.displayName}
          </Span>
          {" · "}
          {isPending ? "Pending" : <Age of={reply.createdAt} />}
        </Text>
        <Text selectable>{reply.text}</Text>
      </View>
      <PersonMenu
        person={author}
        relationship={isMine ? "self" : "none"}
        report={{ subject: "reply", subjectId: id }}
        actions={isMine || isUnderMyPost ? [deletion] : []}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.sm, paddingLeft: space.sm },
  face: { width: TARGET_SIZE, height: TARGET_SIZE, alignItems: "center", justifyContent: "center" },
  words: { flex: 1, paddingTop: 2 },
});
