import type { Route } from "../http/route";

export const contactRoutes: Route[] = [];
