import { downloadFestival } from "@festival/shared/contract/plans";
import { useApi } from "../../api/use-api";
import { hasLineup } from "../../offline/downloads/lineup";
import { useOfflineStore } from "../../offline/react/use-offline-store";

/** For forms that change one festival. */
export function useCatalogWrites(festivalId: string | undefined) {
  const api = useApi();
  const { downloads } = useOfflineStore();
  const refresh = () => festivalId && downloads.refresh(festivalId);
  return {
    api,
    /** Waits until the lists on screen show the write too. */
    async shown(write: Promise<unknown>): Promise<void> {
      await write;
      await refresh();
    },
    /** Straight from the server, so that a failure is seen and no stored copy stands in. */
    async latest() {
      const download = await api.call(downloadFestival, { params: { id: festivalId! } });
      if (!hasLineup(download)) throw new Error("The download has no lineup");
      refresh();
      return download;
    },
  };
}
