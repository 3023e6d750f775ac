import type { Route } from "../http/route";

export const artistRoutes: Route[] = [];
