import {
  downloadFestival,
  getMyPlans,
  putAttendance,
  putFollow,
  putPastEdition,
  putScheduleItem,
} from "@festival/shared/contract/plans";
import { type Route, serve } from "../http/route";
import { sendJsonWithShared } from "../http/send-json";
import { transact } from "../services";
import { writeAttendance } from "../services/plans/attendance";
import { downloadOf } from "../services/plans/download";
import { writeFollow } from "../services/plans/follows";
import { myPlans } from "../services/plans/my-plans";
import { writePastEdition } from "../services/plans/past-editions";
import { writeScheduleItem } from "../services/plans/schedule-items";

export const planRoutes: Route[] = [
  serve(getMyPlans, ({ viewer }, services) => myPlans(services, viewer.userId)),

  serve(downloadFestival, async ({ viewer: { userId }, params, query, http }, services) => {
    const { lineup, rest } = await downloadOf(services, { festivalId: params.id, userId }, query);
    return lineup ? sendJsonWithShared(http, lineup, rest) : rest;
  }),

  serve(putScheduleItem, ({ viewer: { userId }, params, body }, services) =>
    writeScheduleItem(services, { id: params.id, userId }, body),
  ),

  serve(putAttendance, ({ viewer: { userId }, params, body }, services) =>
    transact(services, (work) => writeAttendance(work, { userId, festivalId: params.id }, body)),
  ),

  serve(putFollow, ({ viewer: { userId }, params, body }, services) =>
    writeFollow(services, userId, { artistId: params.id, ...body }),
  ),

  serve(putPastEdition, ({ viewer: { userId }, params, body }, services) =>
    transact(services, (work) => writePastEdition(work, userId, { ...params, ...body })),
  ),
];
