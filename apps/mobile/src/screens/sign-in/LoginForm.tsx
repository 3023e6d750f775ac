import { login } from "@festival/shared/contract/accounts";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { EmailField } from "./EmailField";
import type { SignInFormProps } from "./form-props";
import { PasswordAndSubmit } from "./PasswordAndSubmit";

export function LoginForm({ email, onEmailChange, onSignedIn }: SignInFormProps) {
  const api = useApi();
  const { form, control, ...sending } = useApiForm(login.body, {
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
      <PasswordAndSubmit control={control} {...sending} action="Sign in" />
    </>
  );
}
