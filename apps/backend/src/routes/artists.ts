import { getArtist } from "@festival/shared/contract/discover";
import { type Route, serve } from "../http/route";
import { readArtistDetail } from "../services/discover/artist-detail";

export const artistRoutes: Route[] = [
  serve(getArtist, ({ viewer, params }, services) =>
    readArtistDetail(services, viewer.userId, params.id),
  ),
];
