import { formatAge } from "@festival/shared/time/format";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { useNow } from "../../api/use-now";
import {
  type KeptFestival,
  useDownloadStatus,
  useDownloads,
} from "../../offline/react/use-downloads";
import { confirm } from "../../ui/confirm";
import { EmptyState } from "../../ui/EmptyState";
import { Header } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { FestivalTile } from "../catalog/FestivalTile";
import { countText } from "../catalog/festival-text";

const sizeText = (bytes: number): string =>
  bytes < 999_500
    ? `${Math.max(1, Math.round(bytes / 1000))} KB`
    : `${(bytes / 1e6).toFixed(1)} MB`;

export function DownloadsScreen() {
  const downloads = useDownloads();
  const nowMs = useNow();
  const totalBytes = downloads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <Screen scroll header={<Header back title="Downloads" />}>
      {downloads.length === 0 ? (
        <EmptyState
          icon={Download}
          title="Nothing downloaded"
          message="Mark a festival as Going, and its lineup is saved for when you have no signal."
          action={{ label: "Find a festival", onPress: () => router.dismissTo("/") }}
        />
      ) : (
        <>
          <Text tone="quiet">
            {countText(downloads.length, "festival")} · {sizeText(totalBytes)}
          </Text>
          <RowGroup>
            {downloads.map((download) => (
              <DownloadRow key={download.festival.id} {...download} nowMs={nowMs} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}

function DownloadRow({
  festival,
  sizeBytes,
  fetchedAtMs,
  nowMs,
}: KeptFestival & { nowMs: number }) {
  const download = useDownloadStatus(festival.id);
  async function remove() {
    const isSure = await confirm({
      title: `Remove ${festival.name}?`,
      message: "Your picks and alerts stay. The full lineup will need signal.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (isSure) await download.remove();
  }
  return (
    <ListRow
      leading={<FestivalTile festival={festival} />}
      title={festival.name}
      subtitle={`${sizeText(sizeBytes)} · updated ${formatAge(fetchedAtMs, nowMs)}`}
      onPress={() => router.push(`/festival/${festival.id}`)}
      trailing={
        <IconButton
          icon={Trash}
          tone="quiet"
          size={20}
          label={`Remove ${festival.name}`}
          onPress={remove}
        />
      }
    />
  );
}
