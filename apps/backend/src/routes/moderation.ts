import {
  blockPerson,
  closeReport,
  createReport,
  listBlocked,
  listReports,
  unblockPerson,
} from "@festival/shared/contract/moderation";
import { type Route, serve } from "../http/route";
import { transact } from "../services";
import { block, blockedBy, unblock } from "../services/moderation/blocks";
import { fileReport, openReports, settleReport } from "../services/moderation/reports";
import { spend } from "../services/rate-limits";

export const moderationRoutes: Route[] = [
  serve(listBlocked, ({ viewer, query }, { db }) => blockedBy(db, viewer.userId, query)),
  serve(blockPerson, ({ viewer, params }, services) =>
    transact(services, (work) => block(work, viewer.userId, params.id)),
  ),
  serve(unblockPerson, ({ viewer, params }, { db }) => unblock(db, viewer.userId, params.id)),
  serve(createReport, async ({ viewer, body }, services) => {
    await spend(services, "reports", viewer.userId);
    await transact(services, (work) => fileReport(work, viewer.userId, body));
  }),
  serve(listReports, ({ viewer, query }, { db }) => openReports(db, viewer.userId, query)),
  serve(closeReport, ({ params, body }, services) =>
    transact(services, (work) => settleReport(work, params.id, body.outcome)),
  ),
];
