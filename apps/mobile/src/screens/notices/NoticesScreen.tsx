import { getBadges, listNotices, markNoticesRead } from "@festival/shared/contract/notices";
import { router, useIsFocused } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import { useEffect } from "react";
import { usePagedRead } from "../../api/use-read";
import { useWrite } from "../../api/use-write";
import { EmptyState } from "../../ui/EmptyState";
import { Header } from "../../ui/Header";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { NoticeRow } from "./NoticeRow";
import { groupNotices } from "./notice-groups";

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
        read={{ ...read, items: groupNotices(read.items) }}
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
