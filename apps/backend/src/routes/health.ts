import { getHealth } from "@festival/shared/contract/accounts";
import { type Route, serve } from "../http/route";

export const healthRoutes: Route[] = [
  serve(getHealth, async (_, { database }) => {
    await database.query("select 1");
    return { status: "ok" as const };
  }),
];
