import type { Route } from "../http/route";

export const planRoutes: Route[] = [];
