import { HOUR_MS } from "@festival/shared/time/zone";
import { renderHook } from "@testing-library/react-native";
import { useLayoutEffect } from "react";
import { ApiContext } from "./context";
import { createServerClock } from "./server-clock";
import { useNow } from "./use-now";

test("a correction of the clock just after the first render is not missed", () => {
  const { now, offsetMs } = createServerClock(() => 0);
  const api = { now, clockOffsetMs: offsetMs };
  const { result } = renderHook(
    () => {
      useLayoutEffect(() => offsetMs.set(HOUR_MS), []);
      return useNow();
    },
    { wrapper: ({ children }) => <ApiContext value={api}>{children}</ApiContext> },
  );
  expect(result.current).toBe(HOUR_MS);
});
