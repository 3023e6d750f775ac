import type { Festival } from "@festival/shared/contract/catalog";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { Banner } from "../../ui/Banner";
import { space } from "../../ui/metrics";
import { useOpenRecap } from "../recap/use-open-recap";
import { AlertPermissionBanner } from "../sync/AlertPermissionBanner";

const FIND_ANOTHER = { label: "Find another", onPress: () => router.navigate("/") };

interface FestivalBannerProps {
  festival: Festival;
  hasPicks: boolean;
  nowMs: number;
}

/** Says why this schedule will give no alerts: cancelled, over, or notifications are off. */
export function FestivalBanner({ festival, hasPicks, nowMs }: FestivalBannerProps) {
  const openRecap = useOpenRecap(festival, nowMs);
  if (festival.cancelled) {
    return <Banner tone="danger" message="This festival is cancelled" style={styles.banner} />;
  }
  if (hasEnded(festival, nowMs)) {
    const action = openRecap ? { label: "See your recap", onPress: openRecap } : FIND_ANOTHER;
    return <Banner message="This festival is over" action={action} style={styles.banner} />;
  }
  return hasPicks && <AlertPermissionBanner style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
});
