import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useMemo, useState } from "react";
import { z } from "zod";
import { userKey } from "../../lib/storage";
import { storedValue } from "../../lib/stored-value";
import { useAccount } from "../../session/use-account";

/** A half-typed reply waits under its post, however the screen was left. */
export function useReplyDraft(postId: string): [string, (text: string) => void] {
  const { id: userId } = useAccount();
  const [text, setText] = useState("");
  const stored = useMemo(
    () => storedValue(AsyncStorage, userKey(userId, `reply-draft/${postId}`), z.string()),
    [userId, postId],
  );

  useEffect(() => {
    stored.load().then((kept = "") => setText((typed) => typed || kept));
  }, [stored]);

  function change(typed: string): void {
    setText(typed);
    (typed.trim() ? stored.save(typed) : stored.clear()).catch(() => {});
  }
  return [text, change];
}
