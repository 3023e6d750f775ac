import type { InputOf } from "@festival/shared/contract/endpoint";
import { createReport, REPORT_REASONS } from "@festival/shared/contract/moderation";
import { useController } from "react-hook-form";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Chip, ChipRow } from "../../ui/Chip";
import { FormField } from "../../ui/FormField";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { REASON_LABELS } from "./report-reasons";

export type ReportTarget = Pick<InputOf<typeof createReport>["body"], "subject" | "subjectId">;

const reportForm = createReport.body.pick({ reason: true, details: true });

interface ReportSheetProps {
  open: boolean;
  onClose(): void;
  target: ReportTarget;
}

/** What was typed is still there when it is opened again. */
export function ReportSheet({ open, onClose, target }: ReportSheetProps) {
  const api = useApi();
  const { form, control, submit, isSubmitting, failure } = useApiForm(reportForm, {
    defaultValues: { details: "" },
    async onSubmit(values) {
      await api.call(createReport, { body: { ...target, ...values } });
      form.reset();
      onClose();
      showToast("Thanks. Our editors will take a look.");
    },
  });
  const { field: reason, fieldState } = useController({ control, name: "reason" });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={`Report this ${target.subject}`}
      footer={<Button label="Send report" busy={isSubmitting} onPress={submit} />}
    >
      <Text tone="quiet">What is wrong? Only our editors will know who reported it.</Text>
      <ChipRow wrap>
        {REPORT_REASONS.map((each) => (
          <Chip
            key={each}
            label={REASON_LABELS[each]}
            selected={each === reason.value}
            onPress={() => reason.onChange(each)}
          />
        ))}
      </ChipRow>
      {fieldState.error && (
        <Text variant="caption" tone="danger" role="alert">
          {fieldState.error.message}
        </Text>
      )}
      <FormField control={control} name="details" label="Details (optional)" multiline />
      {failure && <Banner tone="danger" message={failure} />}
    </Sheet>
  );
}
