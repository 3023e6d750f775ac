import type { Route } from "../http/route";

export const noticeRoutes: Route[] = [];
