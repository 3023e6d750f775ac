import { useEffect, useState } from "react";
import { observable } from "./observable";
import { useObservable } from "./use-observable";

export interface OnDemand<Module> {
  /** Starts loading ahead of need. */
  preload(): void;
  /** Undefined until it has loaded. A failure goes to the nearest error boundary. */
  useModule(): Module | undefined;
}

/** Code that start-up does without. `React.lazy` would hold its first showing back for 300 ms. */
export function onDemand<Module>(load: () => Promise<Module>): OnDemand<Module> {
  const loaded = observable<Module | undefined>(undefined);
  return {
    preload: () => void load().then(loaded.set, () => {}),
    useModule() {
      const [failure, setFailure] = useState<unknown>();
      useEffect(() => void (loaded.get() || load().then(loaded.set, setFailure)), []);
      if (failure) throw failure;
      return useObservable(loaded);
    },
  };
}
