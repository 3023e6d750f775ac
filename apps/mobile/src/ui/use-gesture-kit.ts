export type GestureKit = typeof import("./gesture-kit");

/** On the web it is undefined until its chunk has loaded. */
export const useGestureKit = (): GestureKit | undefined => require("./gesture-kit");

/** A phone has nothing to fetch. */
export function preloadGestureKit(): void {}
