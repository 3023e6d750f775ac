import type { Route } from "../http/route";

export const editorRoutes: Route[] = [];
