import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useMemo, useState } from "react";
import { newId } from "../../device/new-id";
import { openPhotoFolder } from "../../device/photos/folder";
import type { PostDraft } from "../../offline/outbox/outbox";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { useAccount } from "../../session/use-account";
import { type StoredDraft, storedDraft } from "./stored-draft";

export const hasContent = ({ text, photos = [] }: PostDraft): boolean =>
  text.trim() !== "" || photos.length > 0;

/** What the composer opens with: a failed post to edit, an earlier draft, or null for nothing. */
interface Opening {
  draft: PostDraft | null;
  /** Set only if that post is still there to edit. */
  editId?: string;
}

/** `opening` is undefined while it is read. */
export function useDraft(editId: string | undefined): { opening?: Opening; stored: StoredDraft } {
  const { id: userId } = useAccount();
  const outbox = useOutbox();
  const [opening, setOpening] = useState<Opening>();
  const stored = useMemo(() => {
    const folder = openPhotoFolder(userId, "draft");
    return storedDraft({ userId, storage: AsyncStorage, folder, newId });
  }, [userId]);

  useEffect(() => {
    async function read(): Promise<Opening> {
      const failed = editId && (await outbox.draftOf(editId));
      if (failed) return { draft: failed, editId };
      const earlier = await stored.load();
      return { draft: earlier && hasContent(earlier) ? earlier : null };
    }
    read().then(setOpening, () => setOpening({ draft: null }));
  }, [outbox, stored, editId]);

  return { opening, stored };
}
