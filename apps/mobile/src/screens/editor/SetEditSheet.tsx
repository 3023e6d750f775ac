import type { Festival, FestivalSet, Stage } from "@festival/shared/contract/catalog";
import { createSet, editSet, setForm } from "@festival/shared/contract/editor";
import { slotOf, spanOf } from "@festival/shared/rules/set-slot";
import { lengthInMinutes } from "@festival/shared/rules/sets";
import { formatDate, formatMinutes } from "@festival/shared/time/format";
import { dateInZone } from "@festival/shared/time/zone";
import { type Control, useWatch } from "react-hook-form";
import { View } from "react-native";
import type { z } from "zod";
import { FormField } from "../../ui/FormField";
import { Text } from "../../ui/Text";
import { dayOptions } from "./day-options";
import { EditSheet } from "./EditSheet";
import { ChoiceField, CODE_INPUT, DATE_INPUT, pair, SwitchField } from "./fields";
import { useCatalogWrites } from "./use-catalog-writes";

const slotForm = setForm.pick({ day: true, start: true, end: true });

interface SetEditSheetProps {
  festival: Festival;
  stages: readonly Stage[];
  set?: FestivalSet;
  /** For a new set. */
  day?: string;
  onClosed(): void;
}

export function SetEditSheet({ festival, stages, set, day = "", onClosed }: SetEditSheetProps) {
  const { api, shown, latest } = useCatalogWrites(festival.id);
  const valuesOf = (stored: FestivalSet | undefined) => ({
    billing: stored?.billing ?? "",
    stageId: stored?.stageId ?? (stages.length === 1 ? stages[0]!.id : ""),
    cancelled: stored?.cancelled ?? false,
    ...(stored ? slotOf(stored, festival) : { day, start: "", end: "" }),
  });
  return (
    <EditSheet
      tall
      title={set ? "Edit set" : "New set"}
      schema={setForm}
      stored={set}
      valuesOf={valuesOf}
      reload={async () => (await latest()).sets.find(({ id }) => id === set?.id)}
      save={(values, basedOn) =>
        shown(
          basedOn
            ? api.call(editSet, { params: basedOn, body: { values, basedOn } })
            : api.call(createSet, { params: festival, body: { values } }),
        )
      }
      onClosed={onClosed}
    >
      {({ control }) => {
        const time = { control, containerStyle: pair.half, ...CODE_INPUT, placeholder: "HH:MM" };
        return (
          <>
            <FormField
              control={control}
              name="billing"
              label="Billing"
              autoCorrect={false}
              hint="As printed. “A b2b B” links both artists."
            />
            <FormField control={control} {...DATE_INPUT} name="day" label="Festival day" />
            <ChoiceField control={control} name="day" options={dayOptions(festival)} />
            <View style={pair.row}>
              <FormField {...time} name="start" label="Start" />
              <FormField {...time} name="end" label="End" />
            </View>
            <SlotReading control={control} festival={festival} />
            {set && (
              <SwitchField
                control={control}
                name="cancelled"
                title="Cancelled"
                subtitle="It stays, struck through. Those who picked it are told."
              />
            )}
            <ChoiceField
              control={control}
              name="stageId"
              label="Stage"
              options={stages.map(({ id, name }) => ({ value: id, label: name }))}
            />
          </>
        );
      }}
    </EditSheet>
  );
}

interface SlotReadingProps {
  control: Control<z.input<typeof setForm>, unknown, z.output<typeof setForm>>;
  festival: Festival;
}

/** Says how the typed times will be read, so that a slip shows before it is saved. */
function SlotReading({ control, festival }: SlotReadingProps) {
  const { timezone } = festival;
  const slot = slotForm.safeParse(useWatch({ control })).data;
  const span = slot && spanOf(slot, festival);
  const date = span && formatDate(dateInZone(span.startsAt, timezone), "EEEE d MMMM");
  return (
    <Text variant="caption" tone="quiet">
      {span
        ? `Starts on ${date} at ${slot.start} in ${timezone}, and lasts ${formatMinutes(lengthInMinutes(span))}.`
        : `In ${timezone}. A time before ${festival.dayStartHour}:00 is in that day's night.`}
    </Text>
  );
}
