import { festivalSuggestionForm, suggestFestival } from "@festival/shared/contract/search";
import { memo, useEffect } from "react";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormField } from "../../ui/FormField";
import { Sheet } from "../../ui/Sheet";
import { showToast } from "../../ui/toast";

interface SuggestFestivalSheetProps {
  open: boolean;
  /** What was searched for. */
  name: string;
  onClose(): void;
}

/** Closing it keeps what was typed, until the suggestion is sent. */
export const SuggestFestivalSheet = memo(function SuggestFestivalSheet({
  open,
  name,
  onClose,
}: SuggestFestivalSheetProps) {
  const api = useApi();
  const { form, control, submit, isSubmitting, failure } = useApiForm(festivalSuggestionForm, {
    defaultValues: { name: "", place: "", details: "" },
    async onSubmit(body) {
      await api.call(suggestFestival, { body });
      form.reset();
      onClose();
      showToast("Thanks. The editors will take a look.");
    },
  });

  useEffect(() => {
    if (open && !form.getFieldState("name").isDirty) form.setValue("name", name);
  }, [open, name, form]);

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Suggest a festival"
      footer={<Button label="Send to the editors" busy={isSubmitting} onPress={submit} />}
    >
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <FormField control={control} name="name" label="Festival name" autoCapitalize="words" />
      <FormField
        control={control}
        name="place"
        label="City and country (optional)"
        autoCapitalize="words"
      />
      <FormField control={control} name="details" label="Dates or website (optional)" multiline />
    </Sheet>
  );
});
