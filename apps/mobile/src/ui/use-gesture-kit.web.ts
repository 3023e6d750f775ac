import { onDemand } from "../lib/on-demand";

export const { useModule: useGestureKit, preload: preloadGestureKit } = onDemand(
  () => import("./gesture-kit"),
);
