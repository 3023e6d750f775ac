import { DueAlerts } from "../screens/sync/DueAlerts";
import { OfflineBanner } from "../screens/sync/OfflineBanner";
import { ProblemsBanner } from "../screens/sync/ProblemsBanner";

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
