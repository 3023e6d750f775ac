import { formatAge } from "@festival/shared/time/format";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { StyleSheet } from "react-native";
import { useDownloads } from "../../../offline/react/use-downloads";
import { Banner } from "../../../ui/Banner";
import { Icon } from "../../../ui/Icon";
import { space } from "../../../ui/metrics";
import { Shelf } from "./Shelf";

/** `loadedAtMs` is by the device's clock. Says how old the list is, if there is one, and puts what works with no signal first. */
export function OfflineShelf({ loadedAtMs, nowMs }: { loadedAtMs: number; nowMs: number }) {
  const downloads = useDownloads();
  return (
    <>
      {loadedAtMs > 0 && (
        <Banner
          icon={CloudOff}
          message={`No connection. This list was loaded ${formatAge(loadedAtMs, Date.now())}.`}
          style={styles.notice}
        />
      )}
      <Shelf
        title="Downloaded"
        items={downloads.map(({ festival, fetchedAtMs }) => ({
          festival,
          note: `Updated ${formatAge(fetchedAtMs, nowMs)}`,
          mark: <Icon icon={CircleCheck} size={14} />,
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginVertical: space.xs },
});
