import type { ReactNode } from "react";

/** What runs for as long as one person is signed in. It is mounted afresh for the next. */
export function SignedInProviders({ children }: { children: ReactNode }) {
  return children;
}
