import { formatAge } from "@festival/shared/time/format";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Download from "lucide-react-native/icons/download";
import { useDownloadStatus } from "../../offline/react/use-downloads";
import { confirm } from "../../ui/confirm";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";

export function DownloadButton({ festivalId }: { festivalId: string }) {
  const { isKept, isWaiting, keep, remove } = useDownloadStatus(festivalId);
  async function askToRemove() {
    const message = "Your picks and alerts stay. The lineup will need a connection.";
    if (await confirm({ title: "Remove the download?", message, confirmLabel: "Remove" })) remove();
  }
  if (isKept)
    return <IconButton icon={CloudCheck} label="Remove the download" onPress={askToRemove} />;
  if (isWaiting)
    return (
      <IconButton icon={Download} tone="accent" label="Cancel the download" onPress={remove} />
    );
  return <IconButton icon={Download} label="Download for offline use" onPress={keep} />;
}

export function DownloadNote({ festivalId, nowMs }: { festivalId: string; nowMs: number }) {
  const { isKept, isWaiting, isFetching, fetchedAtMs } = useDownloadStatus(festivalId);
  if (!isKept && !isWaiting) return null;
  const waiting = isFetching ? "Downloading…" : "It will download when you have signal";
  return (
    <Text role="status" variant="caption" tone="quiet" centered>
      {isKept ? `Saved for offline · updated ${formatAge(fetchedAtMs ?? nowMs, nowMs)}` : waiting}
    </Text>
  );
}
