import { setOwnNumber } from "@festival/shared/contract/contacts";
import { z } from "zod";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { hashPhoneNumber } from "../../contacts/hashes";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormField } from "../../ui/FormField";
import { showToast } from "../../ui/toast";
import { useShowContactStatus } from "./use-contact-matching";

const NOT_A_NUMBER = "Enter a number with its country code, such as +44 7700 900123";

const numberForm = z.object({
  number: z.string().transform(hashPhoneNumber).pipe(z.string(NOT_A_NUMBER)),
});

export function OwnNumberForm({ hasNumber }: { hasNumber?: boolean }) {
  const api = useApi();
  const showStatus = useShowContactStatus();
  const { form, control, submit, isSubmitting, failure } = useApiForm(numberForm, {
    defaultValues: { number: "" },
    async onSubmit({ number: hash }) {
      showStatus(await api.call(setOwnNumber, { body: { hash } }));
      form.reset();
      showToast("Friends who have your number can find you");
    },
  });
  return (
    <>
      <FormField
        control={control}
        name="number"
        label="My phone number"
        hint={
          hasNumber
            ? "A number is saved. It is scrambled, so it can't be shown."
            : "Optional. It lets friends who have your number find you, and is never shown."
        }
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button
        variant="secondary"
        label={hasNumber ? "Replace my number" : "Save my number"}
        busy={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
