import {
  getBadges,
  listNotices,
  markNoticesRead,
  registerDevice,
  unregisterDevice,
} from "@festival/shared/contract/notices";
import { type Route, serve } from "../http/route";
import { transact } from "../services";
import { readBadges } from "../services/notices/badges";
import { forgetDevice, recordDevice } from "../services/notices/devices";
import { markRead, readNotices } from "../services/notices/read-notices";

export const noticeRoutes: Route[] = [
  serve(listNotices, ({ viewer, query }, { database }) =>
    readNotices(database, viewer.userId, query),
  ),
  serve(markNoticesRead, ({ viewer, body }, { db }) => markRead(db, viewer.userId, body.upTo)),
  serve(getBadges, ({ viewer }, services) => readBadges(services, viewer.userId)),
  serve(registerDevice, ({ viewer, body }, services) =>
    transact(services, (work) => recordDevice(work, viewer.userId, body)),
  ),
  serve(unregisterDevice, ({ viewer, body }, { db }) =>
    forgetDevice(db, viewer.userId, body.pushToken),
  ),
];
