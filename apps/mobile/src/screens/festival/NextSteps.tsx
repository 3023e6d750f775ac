import type { Festival } from "@festival/shared/contract/catalog";
import { recapFigures } from "@festival/shared/rules/recap";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useAttendance, usePicks } from "../../offline/react/use-plans";
import { useAccount } from "../../session/use-account";
import { Button } from "../../ui/Button";
import { space } from "../../ui/metrics";
import { countText } from "../catalog/festival-text";

/** The lineup and my schedule, and afterwards my recap. */
export function NextSteps({ festival, nowMs }: { festival: Festival; nowMs: number }) {
  const { id } = festival;
  const me = useAccount();
  const picks = usePicks(id);
  const seen = picks.map(({ set, item }) => ({ set, attended: item.attended }));
  const hasRecap = useAttendance(id) === "went" && recapFigures(festival, seen, nowMs) !== null;
  if (festival.state !== "timetable") return null;
  return (
    <View style={styles.buttons}>
      {hasRecap && (
        <Button
          label="See your recap"
          onPress={() => router.push(`/person/${me.id}/recap/${id}`)}
          style={styles.whole}
        />
      )}
      <Button
        label="Open the lineup"
        variant={hasRecap ? "secondary" : "primary"}
        onPress={() => router.push(`/festival/${id}/lineup`)}
        style={styles.shared}
      />
      {picks.length > 0 && (
        <Button
          variant="secondary"
          label={`My ${countText(picks.length, "set")}`}
          onPress={() => router.dismissTo(`/schedule?festival=${id}`)}
          style={styles.shared}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  whole: { width: "100%" },
  shared: { flexGrow: 1, flexShrink: 1 },
});
