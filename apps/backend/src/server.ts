import { acceptCommands } from "./cli/through-server";
import type { Route } from "./http/route";
import { startJobs } from "./jobs/scheduler";
import { listen } from "./listener";
import { closeServices } from "./open-services";
import type { Services } from "./services";
import { prepareMediaFolder } from "./services/media/media-store";
import { guideOf } from "./services/search/guide";

/** Serves until SIGINT or SIGTERM, then finishes open work and closes. Returns the address. */
export async function runServer(services: Services, routes?: Route[]): Promise<string> {
  await prepareMediaFolder(services.config.mediaDir);
  const listener = await listen(services, routes);
  const stopCommands =
    services.database.kind === "embedded" ? await acceptCommands(services) : undefined;
  const stopJobs = startJobs(services);
  guideOf(services).load();

  let isStopping = false;
  const stop = async (): Promise<void> => {
    if (isStopping) return;
    isStopping = true;
    services.log.info("shutting down");
    await Promise.all([listener.close(), stopCommands?.(), stopJobs()]);
    await closeServices(services);
    process.exit(0);
  };
  process.on("SIGINT", stop).on("SIGTERM", stop);
  return listener.url;
}
