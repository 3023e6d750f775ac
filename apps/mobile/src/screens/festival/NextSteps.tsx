import type { Festival } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { usePicks } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { space } from "../../ui/metrics";
import { countText } from "../catalog/festival-text";
import { useOpenRecap } from "../recap/use-open-recap";

/** The lineup and my schedule, and afterwards my recap. */
export function NextSteps({ festival, nowMs }: { festival: Festival; nowMs: number }) {
  const { id } = festival;
  const picks = usePicks(id);
  const openRecap = useOpenRecap(festival, nowMs);
  if (festival.state !== "timetable") return null;
  return (
    <View style={styles.buttons}>
      {openRecap && <Button label="See your recap" onPress={openRecap} style={styles.whole} />}
      <Button
        label="Open the lineup"
        variant={openRecap ? "secondary" : "primary"}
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
