import { getArchive, getRecap } from "@festival/shared/contract/archive";
import { type Route, serve } from "../http/route";
import { archiveOf, recapOf } from "../services/archive/archive";

export const archiveRoutes: Route[] = [
  serve(getArchive, ({ viewer, params, query }, services) =>
    archiveOf(services, { viewerId: viewer.userId, ownerId: params.id }, query),
  ),

  serve(getRecap, ({ viewer, params }, services) =>
    recapOf(services, { viewerId: viewer.userId, ownerId: params.id }, params.festivalId),
  ),
];
