import { useEffect, useEffectEvent } from "react";

/** The Navigation API, which phones and older browsers lack. */
const navigation = (globalThis as { navigation?: EventTarget }).navigation;

/** Innermost last, since one press undoes one thing. */
const takers: (() => void)[] = [];

navigation?.addEventListener("navigate", (event) => {
  const { navigationType, userInitiated } = event as Event & Record<string, unknown>;
  const take = takers.at(-1);
  if (!take || navigationType !== "traverse" || !userInitiated || !event.cancelable) return;
  event.preventDefault();
  take();
});

/**
 * Takes over the browser's Back while `isActive`; the router asks no screen before following it.
 * Browsers let a second press in a row through, so that a page cannot trap anyone.
 */
export function useBrowserBack(isActive: boolean, onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const take = () => handle();
    takers.push(take);
    return () => void takers.splice(takers.indexOf(take), 1);
  }, [isActive]);
}
