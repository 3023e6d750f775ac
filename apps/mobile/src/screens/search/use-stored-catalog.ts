import { useQuery } from "@tanstack/react-query";
import { keepOptions } from "../../api/read-cache";
import { useDownloads } from "../../offline/react/use-downloads";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { arrangeDownloads, type StoredCatalog } from "./stored-catalog";

/** Every download's lineup, read from storage once `enabled` and shared by all who ask. */
export function useStoredCatalog(enabled: boolean): StoredCatalog | undefined {
  const { downloads } = useOfflineStore();
  const festivals = useDownloads().map(({ festival }) => festival);
  const versions = festivals.map(({ id, lineupVersion, updatedAt }) => [
    id,
    lineupVersion,
    updatedAt,
  ]);
  return useQuery({
    queryKey: ["stored catalog", versions],
    async queryFn() {
      const read = [];
      for (const festival of festivals) {
        read.push({ festival, lineup: (await downloads.read(festival.id)).lineup });
      }
      return arrangeDownloads(read);
    },
    enabled,
    ...keepOptions("never"),
    gcTime: 0,
    staleTime: "static",
    structuralSharing: false,
    placeholderData: (previous) => previous,
  }).data;
}
