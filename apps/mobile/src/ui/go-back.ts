import { router } from "expo-router";

/** A screen opened by a link has nothing behind it, so it leads home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));
