import type { Route } from "../http/route";

export const friendRoutes: Route[] = [];
