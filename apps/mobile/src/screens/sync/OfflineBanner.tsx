import { useEffect, useState } from "react";
import { useIsReachable } from "../../api/use-api";
import { useSendableCount } from "../../offline/react/use-sync-status";
import { Banner } from "../../ui/Banner";
import { countText } from "../catalog/festival-text";

/** An edit that leaves sooner than this is not worth moving the screen for. */
const SLOW_AFTER_MS = 4_000;

export function OfflineBanner() {
  const isReachable = useIsReachable();
  const unsentCount = useSendableCount();
  const hasUnsent = unsentCount > 0;
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    if (!hasUnsent) return setSlow(false);
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [hasUnsent]);

  const changes = countText(unsentCount, "change");
  if (!isReachable) {
    return <Banner strip message={hasUnsent ? `Offline · ${changes} will sync` : "Offline"} />;
  }
  return hasUnsent && isSlow && <Banner strip message={`${changes} not synced yet`} />;
}
