import { getFeed } from "@festival/shared/contract/feed";
import { useQueryClient } from "@tanstack/react-query";
import { use, useEffect, useState } from "react";
import { useRead } from "../../api/use-read";
import { photoUrlsOf } from "../../offline/feed/cards";
import { showNewest } from "../../offline/feed/stored-feed";
import { SeenPhotosContext } from "../../offline/photos/use-photo";
import { PAGE_SIZE, useShown } from "./use-feed";

/**
 * Stores the newest cards and their photos for use without signal. It stops once the feed has been
 * opened, since from then on the list must not move under the reader.
 */
export function useFeedPrefetch(isFeedOpen: boolean): void {
  const reads = useQueryClient();
  const photos = use(SeenPhotosContext);
  const [wasOpened, setOpened] = useState(isFeedOpen);
  if (isFeedOpen && !wasOpened) setOpened(true);

  const query = { limit: PAGE_SIZE };
  const newest = useRead(getFeed, { query }, { keep: "never", enabled: !wasOpened }).data;
  // Watching the stored feed marks it to be kept when storage is short.
  useShown({});

  useEffect(() => {
    if (wasOpened || !newest) return;
    showNewest(reads, {}, newest);
    photos?.prefetch(newest.items.flatMap(photoUrlsOf));
  }, [reads, photos, newest, wasOpened]);
}
