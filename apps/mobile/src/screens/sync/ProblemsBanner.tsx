import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useObservable } from "../../lib/use-observable";
import type { Problem } from "../../offline/problems";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { usePick } from "../../offline/react/use-plans";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { confirm } from "../../ui/confirm";
import { space } from "../../ui/metrics";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { countText } from "../catalog/festival-text";

/** Changes that did not reach the server, until the user has seen each one. */
export function ProblemsBanner() {
  const { problems } = useOfflineStore();
  const all = useObservable(problems.all);
  const warning = useObservable(problems.warning);
  const [isOpen, setOpen] = useState(false);
  if (isOpen && all.length === 0) setOpen(false);

  useEffect(() => {
    if (warning) showToast(warning.message, { tone: "danger" });
  }, [warning]);

  return (
    <>
      {all.length > 0 && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={`${countText(all.length, "change")} couldn't be saved`}
          action={{ label: "Review", onPress: () => setOpen(true) }}
          style={styles.banner}
        />
      )}
      <Sheet open={isOpen} onClose={() => setOpen(false)} title="Not saved">
        {all.map((problem) => (
          <ProblemCard key={problem.id} problem={problem} />
        ))}
      </Sheet>
    </>
  );
}

function ProblemCard({ problem: { id, title, reason, note } }: { problem: Problem }) {
  const { problems, actions } = useOfflineStore();
  const currentNote = usePick(note?.setId ?? "")?.note;

  async function restore({ festivalId, setId, text }: NonNullable<Problem["note"]>) {
    if (await actions.editArchive(festivalId, [setId], { note: text })) problems.dismiss(id);
  }

  async function discard() {
    const question = { title: "Discard this note?", confirmLabel: "Discard", destructive: true };
    if (await confirm(question)) problems.dismiss(id);
  }

  return (
    <Card style={styles.card}>
      <Text variant="rowTitle">{title}</Text>
      <Text tone="quiet">{reason}</Text>
      {note && <Quote label="You wrote" text={note.text} />}
      {note && currentNote ? <Quote label="The note is now" text={currentNote} /> : null}
      {note ? (
        <View style={styles.buttons}>
          <Button label="Use my note" onPress={() => restore(note)} style={styles.button} />
          <Button variant="secondary" label="Discard" onPress={discard} style={styles.button} />
        </View>
      ) : (
        <Button variant="secondary" label="OK" onPress={() => problems.dismiss(id)} />
      )}
    </Card>
  );
}

function Quote({ label, text }: { label: string; text: string }) {
  return (
    <View>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm },
  card: { gap: space.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
