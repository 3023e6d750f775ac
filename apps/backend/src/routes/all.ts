import type { Route } from "../http/route";
import { archiveRoutes } from "./archive";
import { artistRoutes } from "./artists";
import { authRoutes } from "./auth";
import { contactRoutes } from "./contacts";
import { editorRoutes } from "./editor";
import { feedRoutes } from "./feed";
import { festivalRoutes } from "./festivals";
import { friendRoutes } from "./friends";
import { healthRoutes } from "./health";
import { importRoutes } from "./imports";
import { meRoutes } from "./me";
import { mediaRoutes } from "./media";
import { moderationRoutes } from "./moderation";
import { noticeRoutes } from "./notices";
import { planRoutes } from "./plans";
import { postRoutes } from "./posts";
import { searchRoutes } from "./search";
import { userRoutes } from "./users";

export const ROUTES: Route[] = [
  ...archiveRoutes,
  ...artistRoutes,
  ...authRoutes,
  ...contactRoutes,
  ...editorRoutes,
  ...feedRoutes,
  ...festivalRoutes,
  ...friendRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...meRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...noticeRoutes,
  ...planRoutes,
  ...postRoutes,
  ...searchRoutes,
  ...userRoutes,
];
