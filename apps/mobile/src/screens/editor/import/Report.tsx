import type { ImportReport } from "@festival/shared/contract/imports";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { space } from "../../../ui/metrics";
import { SectionHeading } from "../../../ui/SectionHeading";
import { Text } from "../../../ui/Text";
import { countText, numberText } from "../../catalog/festival-text";
import { withControlNames } from "./import-text";

const COUNTED = ["added", "changed", "cancelled", "unchanged", "skipped"] as const;
const LINES_AT_FIRST = 10;

export function ReportCounts({
  report: { applied, counts, format, notes },
}: {
  report: ImportReport;
}) {
  const parts = COUNTED.filter((name) => counts[name] > 0).map(
    (name) => `${numberText(counts[name])} ${name}`,
  );
  return (
    <Card role="status" style={styles.lines}>
      <Text variant="heading">{applied ? "Imported" : "Preview"}</Text>
      <Text>{parts.join(" · ") || "Nothing to import"}</Text>
      {[`${countText(counts.rows, "row")} · ${format}`, ...notes.map(withControlNames)].map(
        (note) => (
          <Text key={note} variant="caption" tone="quiet">
            {note}
          </Text>
        ),
      )}
    </Card>
  );
}

const remarkText = ({ line, sheet, reason }: ImportReport["skipped"][number]): string =>
  `${sheet ? `${sheet}, line` : "Line"} ${line}: ${withControlNames(reason)}`;

export function ReportRows({ report }: { report: ImportReport }) {
  const changes = report.changes.map(({ action, name, detail }) => `${name} (${action}) ${detail}`);
  return (
    <>
      <Lines title="Skipped rows" lines={report.skipped.map(remarkText)} />
      <Lines title="Worth a look" lines={report.warnings.map(remarkText)} />
      <Lines title="Changes" lines={changes} />
    </>
  );
}

function Lines({ title, lines }: { title: string; lines: readonly string[] }) {
  const [showsAll, setShowsAll] = useState(false);
  if (lines.length === 0) return null;
  const shown = showsAll ? lines : lines.slice(0, LINES_AT_FIRST);
  return (
    <View style={styles.lines}>
      <SectionHeading quiet title={title} />
      <Text variant="caption" selectable style={styles.text}>
        {shown.join("\n")}
      </Text>
      {shown.length < lines.length && (
        <Button variant="text" label="Show more" onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs }, text: { lineHeight: 21 } });
