import type { Photo } from "@festival/shared/contract/posts";
import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import type { WaitingPhoto } from "../../offline/outbox/letters";
import { useOutbox } from "../../offline/outbox/use-outbox";
import type { PhotoSize } from "../../offline/photos/seen-photos";
import { usePhoto } from "../../offline/photos/use-photo";

/** On the server, or still in the outbox. */
export type ShownPhoto = Photo | WaitingPhoto;

function useWaitingUri(name: string | undefined): string | null {
  const outbox = useOutbox();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (name) outbox.photoUri(name).then(setUri, () => {});
  }, [outbox, name]);
  return uri;
}

/** Fills its parent with the best there is so far: a blur, the thumbnail, then the full size. */
export function PostPhoto({ photo, size }: { photo: ShownPhoto; size: PhotoSize }) {
  const sent = "placeholder" in photo ? photo : undefined;
  const waiting = useWaitingUri("name" in photo ? photo.name : undefined);
  const thumbnail = usePhoto(sent?.url, "thumbnail");
  const full = usePhoto(size === "full" ? sent?.url : undefined, "full");
  const uri = full ?? thumbnail ?? waiting;
  return (
    <Image
      source={uri ? { uri } : null}
      placeholder={sent && { blurhash: sent.placeholder }}
      placeholderContentFit="cover"
      contentFit="cover"
      // The file is already on the device, where signing out can remove it.
      cachePolicy="memory"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
