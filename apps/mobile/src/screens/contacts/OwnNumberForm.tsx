import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormField } from "../../ui/FormField";
import type { useOwnNumber } from "./use-own-number";

interface OwnNumberFormProps {
  ownNumber: ReturnType<typeof useOwnNumber>;
  hasNumber?: boolean;
}

export function OwnNumberForm({ ownNumber, hasNumber }: OwnNumberFormProps) {
  const { control, submit, isSubmitting, failure } = ownNumber;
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
