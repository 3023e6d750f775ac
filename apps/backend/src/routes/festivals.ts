import type { Route } from "../http/route";

export const festivalRoutes: Route[] = [];
