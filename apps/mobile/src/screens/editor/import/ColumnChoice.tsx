import {
  IMPORT_FIELDS,
  type ImportKind,
  type ImportReport,
} from "@festival/shared/contract/imports";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/Button";
import { ListRow } from "../../../ui/ListRow";
import { space } from "../../../ui/metrics";
import { RowGroup } from "../../../ui/RowGroup";
import { SectionHeading } from "../../../ui/SectionHeading";
import { Sheet } from "../../../ui/Sheet";
import { TextField } from "../../../ui/TextField";
import { labelOf } from "./import-text";
import type { ImportChoices } from "./use-import";

type Column = ImportReport["columns"][number];

const nameOf = ({ header, number }: Column): string => header || `Column ${number}`;

interface ColumnChoiceProps {
  kind: ImportKind;
  columns: readonly Column[];
  choices: ImportChoices;
  choose(change: Partial<ImportChoices>): void;
}

/** Where each field comes from: a column of the file, or one value for every row. */
export function ColumnChoice({ kind, columns, choices, choose }: ColumnChoiceProps) {
  const [openField, setOpenField] = useState<string>();
  const [typed, setTyped] = useState("");
  const columnOf = (field: string) => columns.find(({ fields }) => fields.includes(field));

  function chooseColumn(number: string) {
    choose({ map: { ...choices.map, [openField!]: number } });
    setOpenField(undefined);
  }
  function chooseValue() {
    const { [openField!]: _, ...others } = choices.set;
    choose({ set: typed.trim() ? { ...others, [openField!]: typed.trim() } : others });
    setOpenField(undefined);
  }

  return (
    <View style={styles.section}>
      <SectionHeading quiet title="Columns" />
      <RowGroup>
        {IMPORT_FIELDS[kind].map((field) => {
          const column = columnOf(field);
          const value = choices.set[field];
          const sources = [column && nameOf(column), value && `“${value}”`].filter(Boolean);
          return (
            <ListRow
              key={field}
              title={labelOf(field)}
              subtitle={sources.join(", or else ") || "Not used"}
              chevron
              onPress={() => {
                setTyped(value ?? "");
                setOpenField(field);
              }}
            />
          );
        })}
      </RowGroup>
      <Sheet
        flush
        open={openField !== undefined}
        title={openField ? labelOf(openField) : ""}
        onClose={() => setOpenField(undefined)}
      >
        {columns.map((column) => (
          <ListRow
            key={column.number}
            title={nameOf(column)}
            subtitle={column.samples.join(" · ").slice(0, 120)}
            {...(column === columnOf(openField ?? "") && { tone: "accent", selected: true })}
            onPress={() => chooseColumn(String(column.number))}
          />
        ))}
        <ListRow title="No column" onPress={() => chooseColumn("")} />
        <View style={styles.value}>
          <TextField
            label="A value for rows that have none"
            value={typed}
            onChangeText={setTyped}
          />
          <Button variant="secondary" label="Use this value" onPress={chooseValue} />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  value: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
