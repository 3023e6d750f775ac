import { MINUTE_MS } from "@festival/shared/time/zone";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useApi } from "./use-api";

/** Server-corrected epoch milliseconds, renewed as each minute turns and on foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { now, clockOffsetMs } = useApi();
  const [nowMs, setNowMs] = useState(now);
  const [firstOffsetMs] = useState(clockOffsetMs.get);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function schedule() {
      timer = setTimeout(tick, intervalMs - (now() % intervalMs));
    }
    function tick() {
      clearTimeout(timer);
      setNowMs(now());
      schedule();
    }
    // The clock may have been corrected between the first render and this effect.
    if (clockOffsetMs.get() === firstOffsetMs) schedule();
    else tick();
    const stopFollowingClock = clockOffsetMs.subscribe(tick);
    const foreground = AppState.addEventListener("change", (state) => state === "active" && tick());
    return () => {
      clearTimeout(timer);
      stopFollowingClock();
      foreground.remove();
    };
  }, [now, clockOffsetMs, firstOffsetMs, intervalMs]);

  return nowMs;
}
