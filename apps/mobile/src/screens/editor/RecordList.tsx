import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { space } from "../../ui/metrics";

interface RecordListProps<Row> {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  empty: ComponentProps<typeof EmptyState>;
  addLabel: string;
  onAdd(): void;
}

/** A festival's sets, stages or artists, over the button that adds one. */
export function RecordList<Row>({ rows, renderRow, empty, addLabel, onAdd }: RecordListProps<Row>) {
  return (
    <>
      <FlashList
        data={rows}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={<EmptyState {...empty} />}
      />
      <Button
        variant={rows.length === 0 && empty.action ? "secondary" : "primary"}
        icon={Plus}
        label={addLabel}
        onPress={onAdd}
        style={styles.add}
      />
    </>
  );
}

const styles = StyleSheet.create({ add: { marginHorizontal: space.lg, marginVertical: space.md } });
