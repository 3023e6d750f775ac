import type { ImportKind } from "@festival/shared/contract/imports";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { space } from "../../../ui/metrics";
import { SectionHeading } from "../../../ui/SectionHeading";
import { Segmented } from "../../../ui/Segmented";
import { SwitchRow } from "../../../ui/SwitchRow";
import { TextField } from "../../../ui/TextField";
import { DATE_INPUT } from "../fields";
import type { ImportChoices } from "./use-import";

const QUESTIONS = [
  {
    option: "dateOrder",
    kinds: ["festivals", "timetable"],
    title: "Date order: 2/7 is",
    answers: { dmy: "2 July", mdy: "7 February" },
  },
  {
    option: "clock",
    kinds: ["timetable"],
    title: "Clock: 7:30 is",
    answers: { 24: "07:30", pm: "19:30" },
  },
  {
    option: "smallHours",
    kinds: ["timetable"],
    title: "Small hours: 01:00 under Friday is",
    answers: { night: "Friday night", date: "Friday morning" },
  },
];

interface ReadingChoicesProps {
  kind: ImportKind;
  choices: ImportChoices;
  choose(change: Partial<ImportChoices>): void;
}

/** Answers to what a file leaves open. A skipped row's reason names the one that it needs. */
export function ReadingChoices({ kind, choices, choose }: ReadingChoicesProps) {
  const [isOpen, setOpen] = useState(false);
  const [typed, setTyped] = useState({ encoding: "", weekOf: "", headerLine: "" });
  const textProps = (option: keyof typeof typed) => ({
    value: typed[option],
    onChangeText: (text: string) => setTyped({ ...typed, [option]: text }),
    onBlur() {
      const value = typed[option].trim() || undefined;
      if (value !== choices[option]) choose({ [option]: value });
    },
  });

  if (!isOpen)
    return <Button variant="secondary" label="More options" onPress={() => setOpen(true)} />;
  return (
    <>
      {QUESTIONS.filter(({ kinds }) => kinds.includes(kind)).map(({ option, title, answers }) => (
        <View key={option} style={styles.question}>
          <SectionHeading quiet title={title} />
          <Segmented
            label={title}
            options={[["", "Work it out"], ...Object.entries(answers)].map(([value, label]) => ({
              value: value!,
              label: label!,
            }))}
            value={String(choices[option as keyof ImportChoices] ?? "")}
            onChange={(value) => choose({ [option]: value || undefined })}
          />
        </View>
      ))}
      <TextField
        label="Header line"
        keyboardType="number-pad"
        hint="If the header was not recognised; 0 for none"
        {...textProps("headerLine")}
      />
      <TextField
        label="Encoding"
        placeholder="windows-1252"
        autoCapitalize="none"
        {...textProps("encoding")}
      />
      {kind === "timetable" && (
        <TextField
          label="Week of"
          hint="The first of the seven days that a weekday alone means"
          {...DATE_INPUT}
          {...textProps("weekOf")}
        />
      )}
      {kind === "timetable" && (
        <Card flush>
          <SwitchRow
            title="Replace the timetable"
            subtitle="Cancels every set that the file leaves out"
            value={choices.replace}
            onChange={(replace) => choose({ replace })}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: space.sm } });
