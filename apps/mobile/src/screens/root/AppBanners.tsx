import { DueAlerts } from "../sync/DueAlerts";
import { OfflineBanner } from "../sync/OfflineBanner";
import { ProblemsBanner } from "../sync/ProblemsBanner";

/** What shows above every screen of someone who is signed in. */
export function AppBanners() {
  return (
    <>
      <OfflineBanner />
      <ProblemsBanner />
      <DueAlerts />
    </>
  );
}
