import { foldName } from "@festival/shared/names/fold";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { z } from "zod";
import { userKey } from "../../lib/storage";
import { useAccount } from "../../session/use-account";

const MOST_RECENT = 6;
const storedSchema = z.object({ version: z.literal(1), texts: z.array(z.string()) });

export interface RecentSearches {
  /** Latest first. */
  texts: string[];
  add(text: string): void;
  remove(text: string): void;
  clear(): void;
}

const sameAs = (text: string): string => foldName(text) || text;

/** Kept on this device only, for the person who is signed in. */
export function useRecentSearches(): RecentSearches {
  const key = userKey(useAccount().id, "recent-searches");
  const [texts, setTexts] = useState<string[]>([]);
  const latest = useRef(texts);

  useEffect(() => {
    AsyncStorage.getItem(key)
      .then((stored) => {
        latest.current = storedSchema.parse(JSON.parse(stored ?? "")).texts;
        setTexts(latest.current);
      })
      .catch(() => {});
  }, [key]);

  const save = useCallback(
    (next: string[]) => {
      latest.current = next;
      setTexts(next);
      // They are a convenience, so a full disk is no reason to interrupt a search.
      AsyncStorage.setItem(key, JSON.stringify({ version: 1, texts: next })).catch(() => {});
    },
    [key],
  );
  const add = useCallback(
    (text: string) => {
      const others = latest.current.filter((other) => sameAs(other) !== sameAs(text));
      save([text, ...others].slice(0, MOST_RECENT));
    },
    [save],
  );
  return useMemo(
    () => ({
      texts,
      add,
      remove: (text) => save(texts.filter((other) => other !== text)),
      clear: () => save([]),
    }),
    [texts, add, save],
  );
}
