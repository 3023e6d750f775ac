import type { ReactNode } from "react";
import { InTabContext } from "../../ui/in-tab";
import { Coverable } from "./Coverable";

export function TabContent({ children }: { children: ReactNode }) {
  return (
    <InTabContext value>
      <Coverable>{children}</Coverable>
    </InTabContext>
  );
}
