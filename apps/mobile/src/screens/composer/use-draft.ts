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

/**
 * `draft` is what the composer opens with: a failed post to edit, an earlier draft, or null for
 * nothing. It is undefined while it is read.
 */
export function useDraft(editId: string | undefined): {
  draft: PostDraft | null | undefined;
  stored: StoredDraft;
} {
  const { id: userId } = useAccount();
  const outbox = useOutbox();
  const [draft, setDraft] = useState<PostDraft | null>();
  const stored = useMemo(() => {
    const folder = openPhotoFolder(userId, "draft");
    return storedDraft({ userId, storage: AsyncStorage, folder, newId });
  }, [userId]);

  useEffect(() => {
    (editId ? outbox.draftOf(editId) : stored.load()).then(
      (found) => setDraft(found && hasContent(found) ? found : null),
      () => setDraft(null),
    );
  }, [outbox, stored, editId]);

  return { draft, stored };
}
