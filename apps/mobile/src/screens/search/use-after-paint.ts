import { useEffect, useState } from "react";

/**
 * The text, once the field has drawn it. `useDeferredValue` would start on the results before that
 * frame, and the letter would wait for the matching. It is no transition either: on a slow phone
 * each key would restart it, and no results would show until typing stopped.
 */
export function useAfterPaint(typed: string): string {
  const [painted, setPainted] = useState(typed);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPainted(typed));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [typed]);
  return painted;
}
