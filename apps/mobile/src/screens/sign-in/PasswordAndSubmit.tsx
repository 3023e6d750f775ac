import type { Control, FieldPath } from "react-hook-form";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormField } from "../../ui/FormField";
import { CURRENT_PASSWORD_FIELD, NEW_PASSWORD_FIELD } from "./field-kinds";

interface PasswordAndSubmitProps<Values extends { password: string }, Parsed> {
  control: Control<Values, unknown, Parsed>;
  isSubmitting: boolean;
  failure: string | undefined;
  submit(): void;
  isNew?: boolean;
  label?: string;
  action: string;
}

/** How each sign-in form ends. */
export function PasswordAndSubmit<Values extends { password: string }, Parsed>({
  control,
  isSubmitting,
  failure,
  submit,
  isNew,
  label = "Password",
  action,
}: PasswordAndSubmitProps<Values, Parsed>) {
  return (
    <>
      <FormField
        control={control}
        name={"password" as FieldPath<Values>}
        label={label}
        {...(isNew ? NEW_PASSWORD_FIELD : CURRENT_PASSWORD_FIELD)}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button label={action} busy={isSubmitting} onPress={submit} />
    </>
  );
}
