import { type ReactNode, useEffect, useState } from "react";
import { reportError } from "../../device/crash-reports";
import { newId } from "../../device/new-id";
import { openPhotoFolder } from "../../device/photos/folder";
import { useUserScope } from "../../session/use-account";
import { useSignOutTask } from "../../session/use-sign-out-task";
import { receiptsFor } from "../feed/receipts";
import { emptyFolder } from "../photos/photo-folder";
import { createSeenPhotos } from "../photos/seen-photos";
import { SeenPhotosContext } from "../photos/use-photo";
import { useOfflineStore } from "../react/use-offline-store";
import { createOutbox } from "./outbox";
import { OutboxContext } from "./use-outbox";

/** One person's outbox and photos. Mount it inside `OfflineProvider`. */
export function OutboxProvider({ children }: { children: ReactNode }) {
  const { id, api, reads } = useUserScope();
  const store = useOfflineStore();
  const [{ outbox, photos, signOutTask }] = useState(() => {
    const photos = createSeenPhotos(api, openPhotoFolder(id, "seen"));
    const folder = openPhotoFolder(id, "waiting");
    const outbox = createOutbox({
      api,
      store,
      folder,
      newId,
      receipts: receiptsFor(reads, photos),
    });
    const draftPhotos = openPhotoFolder(id, "draft");
    const erase = async () =>
      void (await Promise.all([outbox.erase(), photos.erase(), emptyFolder(draftPhotos)]));
    return { outbox, photos, signOutTask: { erase } };
  });
  useSignOutTask(signOutTask);

  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    outbox
      .load()
      .catch(reportError)
      .then(() => setLoaded(true));
  }, [outbox]);
  useEffect(() => (isLoaded ? outbox.start() : undefined), [outbox, isLoaded]);

  if (!isLoaded) return null;
  return (
    <OutboxContext value={outbox}>
      <SeenPhotosContext value={photos}>{children}</SeenPhotosContext>
    </OutboxContext>
  );
}
