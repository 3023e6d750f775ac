import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useMemo, useState } from "react";
import { z } from "zod";
import { userKey } from "../../lib/storage";
import { storedValue } from "../../lib/stored-value";
import type { PostDraft } from "../../offline/outbox/outbox";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { useAccount } from "../../session/use-account";

const tag = z.object({ id: z.string(), name: z.string() }).nullable();
const draftSchema = z.object({ text: z.string(), festival: tag, stage: tag });

/** Holds what is being typed, for the times when no question can be asked, as when the app is killed. */
export function useStoredDraft() {
  const { id } = useAccount();
  return useMemo(() => storedValue(AsyncStorage, userKey(id, "post-draft"), draftSchema), [id]);
}

/** What the composer opens with: a failed post to edit, an earlier draft, or null for nothing. */
export function useStartingDraft(editId: string | undefined): PostDraft | null | undefined {
  const outbox = useOutbox();
  const stored = useStoredDraft();
  const [draft, setDraft] = useState<PostDraft | null>();

  useEffect(() => {
    async function read(): Promise<PostDraft | null> {
      const draft = editId ? await outbox.draftOf(editId) : await stored.load();
      return draft?.text.trim() ? draft : null;
    }
    read().then(setDraft, () => setDraft(null));
  }, [outbox, stored, editId]);

  return draft;
}
