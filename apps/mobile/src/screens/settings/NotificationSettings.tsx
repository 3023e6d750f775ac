import { ALERT_MINUTES } from "@festival/shared/contract/plans";
import { useState } from "react";
import { notifier } from "../../device/notifications";
import { useObservable } from "../../lib/use-observable";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { useChangeSettings, useSettings } from "../../settings/use-settings";
import { ActionSheet } from "../../ui/ActionSheet";
import { Banner } from "../../ui/Banner";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { SwitchRow } from "../../ui/SwitchRow";
import { alertText } from "../timeline/set-text";
import { Section } from "./Section";

export function NotificationSettings() {
  const { defaultAlertMinutes, notifyFriendJoin, notifyFriendRequests } = useSettings();
  const change = useChangeSettings();
  const { alerts } = useOfflineStore();
  const permission = useObservable(alerts.permission);
  const [isChoosing, setChoosing] = useState(false);
  const { openSettings } = notifier;

  return (
    <Section title="Notifications">
      {permission === "undetermined" && (
        <Banner
          tone="accent"
          message="Allow notifications to get alerts while the app is closed."
          action={{ label: "Allow", onPress: () => alerts.requestPermission() }}
        />
      )}
      {permission === "denied" && (
        <Banner
          message="Notifications are off, so alerts show only while the app is open."
          action={openSettings && { label: "Open settings", onPress: openSettings }}
        />
      )}
      <RowGroup>
        <ListRow
          title="Alert for new picks"
          subtitle={alertText(defaultAlertMinutes)}
          chevron
          onPress={() => setChoosing(true)}
        />
        <SwitchRow
          title="Friend requests"
          value={notifyFriendRequests}
          onChange={(value) => change({ notifyFriendRequests: value })}
        />
        <SwitchRow
          title="A contact joins"
          value={notifyFriendJoin}
          onChange={(value) => change({ notifyFriendJoin: value })}
        />
      </RowGroup>
      <ActionSheet
        open={isChoosing}
        onClose={() => setChoosing(false)}
        title="Alert for new picks"
        actions={ALERT_MINUTES.map((minutes) => ({
          label: alertText(minutes),
          selected: minutes === defaultAlertMinutes,
          onPress: () => change({ defaultAlertMinutes: minutes }),
        }))}
      />
    </Section>
  );
}
