import { createContext, use, useEffect, useReducer } from "react";
import { useIsReachable } from "../../api/use-api";
import type { PhotoSize, SeenPhotos } from "./seen-photos";

export const SeenPhotosContext = createContext<SeenPhotos | null>(null);

/** A local uri for one of our server's photos, or undefined until it is on the device. */
export function usePhoto(url: string | null | undefined, size: PhotoSize): string | undefined {
  const photos = use(SeenPhotosContext);
  const isReachable = useIsReachable();
  const [, showFound] = useReducer((count: number) => count + 1, 0);
  const uri = url ? photos?.peek(url, size) : undefined;

  // Runs again when the signal returns.
  useEffect(() => {
    if (url && !uri) photos?.find(url, size).then((found) => found && showFound());
  }, [photos, url, uri, size, isReachable]);

  return uri;
}
