import {
  createArtist,
  createFestival,
  createSet,
  createStage,
  deleteBooking,
  deleteStage,
  editArtist,
  editFestival,
  editSet,
  editStage,
  putBooking,
} from "@festival/shared/contract/editor";
import type { Endpoint, OutputOf } from "@festival/shared/contract/endpoint";
import { type Call, type Route, serve } from "../http/route";
import { type CatalogChange, changeCatalog } from "../services/catalog/change";
import { removeStage } from "../services/catalog/stages";
import { addArtistByHand, saveArtist } from "../services/editor/artists";
import { removeBooking, saveBooking } from "../services/editor/bookings";
import { addFestivalByHand, saveFestival } from "../services/editor/festivals";
import { addSetByHand, saveSet } from "../services/editor/sets";
import { addStageByHand, saveStage } from "../services/editor/stages";

/** Each call is one change to the catalog. One that adds a record answers with its id. */
const serveChange = <E extends Endpoint>(
  endpoint: E,
  write: (
    change: CatalogChange,
    call: Call<E>,
  ) => Promise<OutputOf<E> extends object ? string : unknown>,
): Route =>
  serve(endpoint, async (call, services) => {
    const id = await changeCatalog(services, "editor", (change) => write(change, call));
    return (endpoint.response && { id }) as never;
  });

export const editorRoutes: Route[] = [
  serveChange(createFestival, (change, { body }) =>
    addFestivalByHand(change, body.values, body.seriesId),
  ),
  serveChange(editFestival, (change, { params, body }) =>
    saveFestival(change, params.id, body.values, body.basedOn),
  ),
  serveChange(createStage, (change, { params, body }) =>
    addStageByHand(change, params.id, body.values),
  ),
  serveChange(editStage, (change, { params, body }) =>
    saveStage(change, params.id, body.values, body.basedOn),
  ),
  serveChange(deleteStage, (change, { params }) => removeStage(change, params.id)),
  serveChange(createSet, (change, { params, body }) =>
    addSetByHand(change, params.id, body.values),
  ),
  serveChange(editSet, (change, { params, body }) =>
    saveSet(change, params.id, body.values, body.basedOn),
  ),
  serveChange(createArtist, (change, { body }) => addArtistByHand(change, body.values)),
  serveChange(editArtist, (change, { params, body }) =>
    saveArtist(change, params.id, body.values, body.basedOn),
  ),
  serveChange(putBooking, (change, { params, body }) =>
    saveBooking(change, params.id, { artistId: params.artistId, ...body.values }, body.basedOn),
  ),
  serveChange(deleteBooking, (change, { params }) =>
    removeBooking(change, params.id, params.artistId),
  ),
];
