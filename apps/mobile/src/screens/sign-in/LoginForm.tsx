import { login } from "@festival/shared/contract/accounts";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormField } from "../../ui/FormField";
import { EmailField } from "./EmailField";
import { CURRENT_PASSWORD_FIELD } from "./field-kinds";
import type { SignInFormProps } from "./form-props";

export function LoginForm({ email, onEmailChange, onSignedIn }: SignInFormProps) {
  const api = useApi();
  const { form, control, submit, isSubmitting, failure } = useApiForm(login.body, {
    defaultValues: { email, password: "" },
    onSubmit: async (body) => onSignedIn(await api.call(login, { body })),
  });
  return (
    <>
      <EmailField
        control={control}
        onChange={onEmailChange}
        onNext={() => form.setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        {...CURRENT_PASSWORD_FIELD}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button label="Sign in" busy={isSubmitting} onPress={submit} />
    </>
  );
}
