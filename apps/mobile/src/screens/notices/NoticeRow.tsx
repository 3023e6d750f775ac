import type { NoticeKind } from "@festival/shared/contract/notices";
import { type Href, router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Heart from "lucide-react-native/icons/heart";
import MessageSquare from "lucide-react-native/icons/message-square";
import Sparkles from "lucide-react-native/icons/sparkles";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { StyleSheet, View } from "react-native";
import { noticeText } from "../../realtime/notice-text";
import { useAccount } from "../../session/use-account";
import { type Glyph, Icon } from "../../ui/Icon";
import { radius, space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useTheme } from "../../ui/use-theme";
import { Age } from "../people/Byline";
import { IconFace } from "../people/IconFace";
import { PersonAvatar } from "../people/PersonAvatar";
import { peopleText } from "../people/people-text";
import type { NoticeGroup } from "./notice-groups";

const FACE_SIZE = 40;

const ICONS: Record<NoticeKind, Glyph> = {
  "friend.request": UserPlus,
  "friend.accepted": UserCheck,
  "friend.joined": UserPlus,
  "post.reaction": Heart,
  "post.reply": MessageSquare,
  "sets.changed": CalendarClock,
  "recap.ready": Sparkles,
};

export function NoticeRow({ notice }: { notice: NoticeGroup }) {
  const { colors } = useTheme();
  const { kind, people, read } = notice;
  const { title, body, href } = noticeText(notice, useAccount().id);
  return (
    <Touchable style={styles.row} onPress={() => router.navigate(href as Href)}>
      {people[0] ? (
        <View>
          <PersonAvatar person={people[0]} size={FACE_SIZE} />
          <View style={[styles.kind, { backgroundColor: colors.raised, borderColor: colors.page }]}>
            <Icon icon={ICONS[kind]} size={11} tone="accent" filled={"postId" in notice} />
          </View>
        </View>
      ) : (
        <IconFace icon={ICONS[kind]} hue={colors.accent} size={FACE_SIZE} />
      )}
      <View style={styles.words}>
        <Text bold={!read}>
          {people.length > 1 ? `${peopleText(people)} liked your post` : title}
        </Text>
        {body ? (
          <Text
            variant="caption"
            tone={kind === "post.reaction" ? "quiet" : "plain"}
            numberOfLines={kind === "post.reaction" ? 1 : undefined}
          >
            {body}
          </Text>
        ) : null}
        <Text variant="caption" tone="quiet">
          <Age of={notice.createdAt} />
        </Text>
      </View>
      {!read && (
        <View
          accessible
          role="img"
          aria-label="New"
          style={[styles.dot, { backgroundColor: colors.accent }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  kind: {
    position: "absolute",
    right: -6,
    bottom: -6,
    padding: space.xs,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  words: { flex: 1, gap: 1 },
  dot: { width: space.sm, height: space.sm, marginTop: 7, borderRadius: radius.pill },
});
