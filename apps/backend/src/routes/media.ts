import { getPhoto, uploadPhoto } from "@festival/shared/contract/posts";
import { type Route, serve } from "../http/route";
import { readPhoto, storePhoto } from "../services/media/photos";
import { spend } from "../services/rate-limits";

export const mediaRoutes: Route[] = [
  serve(uploadPhoto, async ({ viewer, body }, services) => {
    await spend(services, "photoUploads", viewer.userId);
    const bytes = Buffer.from(await body.file.arrayBuffer());
    return { url: await storePhoto(services, viewer.userId, bytes) };
  }),
  serve(getPhoto, async ({ viewer, params, query, http }, services) => {
    const bytes = await readPhoto(services, viewer.userId, params.id, query.size);
    // Kept for the token that fetched it alone, so the next person on a browser cannot see it.
    http.header("cache-control", "private, max-age=86400, immutable");
    http.header("vary", "authorization");
    http.header("content-type", getPhoto.produces);
    return http.body(new Uint8Array(bytes));
  }),
];
