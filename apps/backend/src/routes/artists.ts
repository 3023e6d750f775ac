import { getArtist, listKnownArtists } from "@festival/shared/contract/discover";
import { type Route, serve } from "../http/route";
import { readArtistDetail } from "../services/discover/artist-detail";
import { readKnownArtists } from "../services/discover/known-artists";

export const artistRoutes: Route[] = [
  serve(listKnownArtists, ({ query }, services) => readKnownArtists(services, query)),
  serve(getArtist, ({ viewer, params }, services) =>
    readArtistDetail(services, viewer.userId, params.id),
  ),
];
