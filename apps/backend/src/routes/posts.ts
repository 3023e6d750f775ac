import type { Route } from "../http/route";

export const postRoutes: Route[] = [];
