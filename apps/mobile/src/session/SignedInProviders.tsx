import type { ReactNode } from "react";
import { OutboxProvider } from "../offline/outbox/OutboxProvider";
import { OfflineProvider } from "../offline/react/OfflineProvider";
import { Realtime } from "../realtime/Realtime";

/** What runs for as long as one person is signed in. It is mounted afresh for the next. */
export function SignedInProviders({ children }: { children: ReactNode }) {
  return (
    <OfflineProvider>
      <OutboxProvider>
        <Realtime />
        {children}
      </OutboxProvider>
    </OfflineProvider>
  );
}
