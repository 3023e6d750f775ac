import {
  getBadges,
  listNotices,
  markNoticesRead,
  type Notice,
} from "@festival/shared/contract/notices";
import { type Href, router, useIsFocused } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { usePagedRead } from "../../api/use-read";
import { useWrite } from "../../api/use-write";
import { noticeText } from "../../realtime/notice-text";
import { useAccount } from "../../session/use-account";
import { EmptyState } from "../../ui/EmptyState";
import { Header } from "../../ui/Header";
import { ListRow } from "../../ui/ListRow";
import { radius, space } from "../../ui/metrics";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { useTheme } from "../../ui/use-theme";
import { IconFace } from "../feed/cards/IconFace";
import { Age } from "../people/Byline";
import { PersonAvatar } from "../people/PersonAvatar";

const FACE_SIZE = 40;

export function NoticesScreen() {
  const read = usePagedRead(listNotices, {}, { staleTime: 0 });
  const isFocused = useIsFocused();
  // The list is not fetched again, so what was new keeps its dot for this visit.
  const { mutate: markRead } = useWrite(markNoticesRead, { refreshes: [getBadges], onError() {} });
  const upTo = read.items.some((notice) => !notice.read) ? read.items[0]?.id : undefined;
  useEffect(() => {
    if (upTo && isFocused) markRead({ body: { upTo } });
  }, [upTo, isFocused, markRead]);

  return (
    <Screen header={<Header back title="Notices" />}>
      <PagedList
        read={read}
        row={(notice) => <NoticeRow notice={notice} />}
        empty={
          <EmptyState
            icon={Bell}
            title="No notices"
            message="Friend requests, replies and changes to your sets show up here."
            action={{
              label: "Find friends",
              onPress: () => router.push("/friends?tab=suggestions"),
            }}
          />
        }
      />
    </Screen>
  );
}

function NoticeRow({ notice }: { notice: Notice }) {
  const { colors } = useTheme();
  const { title, body, href } = noticeText(notice, useAccount().id);
  const icon = notice.kind === "recap.ready" ? Sparkles : CalendarClock;
  return (
    <ListRow
      leading={
        "person" in notice ? (
          <PersonAvatar person={notice.person} size={FACE_SIZE} />
        ) : (
          <IconFace icon={icon} hue={colors.accent} size={FACE_SIZE} />
        )
      }
      title={title}
      subtitle={
        <>
          {body && `${body}\n`}
          <Age of={notice.createdAt} />
        </>
      }
      detail={
        !notice.read && (
          <View
            accessible
            role="img"
            aria-label="New"
            style={[styles.dot, { backgroundColor: colors.accent }]}
          />
        )
      }
      onPress={() => router.navigate(href as Href)}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
