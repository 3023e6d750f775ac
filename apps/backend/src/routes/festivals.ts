import {
  getFestival,
  listFestivalCities,
  listFestivalPoints,
  listFestivals,
  listRecommendations,
} from "@festival/shared/contract/discover";
import { type Route, serve } from "../http/route";
import { browseFestivals } from "../services/discover/browse";
import { readFestivalDetail } from "../services/discover/festival-detail";
import { findCities, findPoints } from "../services/discover/locations";
import { recommendFestivals } from "../services/discover/recommendations";

const onePage = async <Item>(items: Promise<Item[]>) => ({ items: await items, nextCursor: null });

export const festivalRoutes: Route[] = [
  serve(listFestivals, ({ viewer, query }, services) =>
    browseFestivals(services, viewer.userId, query),
  ),
  serve(listFestivalCities, ({ viewer, query }, services) =>
    onePage(findCities(services, viewer.userId, query)),
  ),
  serve(listFestivalPoints, ({ viewer, query }, services) =>
    onePage(findPoints(services, viewer.userId, query)),
  ),
  serve(listRecommendations, ({ viewer }, services) =>
    onePage(recommendFestivals(services, viewer.userId)),
  ),
  serve(getFestival, ({ viewer, params }, services) =>
    readFestivalDetail(services, viewer.userId, params.id),
  ),
];
