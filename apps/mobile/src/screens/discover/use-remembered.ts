import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCallback, useEffect, useMemo, useState } from "react";
import type { z } from "zod";
import { userKey } from "../../lib/storage";
import { storedValue } from "../../lib/stored-value";
import { useAccount } from "../../session/use-account";
import { showToast } from "../../ui/toast";

/** A preference of this person on this device: undefined until read, and null if there is none. */
export function useRemembered<Value>(name: string, schema: z.ZodType<Value>) {
  const { id } = useAccount();
  const stored = useMemo(
    () => storedValue(AsyncStorage, userKey(id, name), schema),
    [id, name, schema],
  );
  const [value, setValue] = useState<Value | null>();
  useEffect(() => {
    stored.load().then((loaded) => setValue((newer) => newer ?? loaded ?? null));
  }, [stored]);
  const remember = useCallback(
    (next: Value) => {
      setValue(next);
      stored
        .save(next)
        .catch(() => showToast("Storage is full, so this choice lasts until you close the app."));
    },
    [stored],
  );
  return [value, remember] as const;
}
