import { startTransition, useEffect, useState } from "react";

/**
 * The text, once the field has drawn it. `useDeferredValue` would start on the results before that
 * frame, and the letter would wait for the matching.
 */
export function useAfterPaint(typed: string): string {
  const [painted, setPainted] = useState(typed);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(typed)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [typed]);
  return painted;
}
