import { resetPassword } from "@festival/shared/contract/accounts";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { FormField } from "../../ui/FormField";
import { Text } from "../../ui/Text";
import { EmailField } from "./EmailField";
import { leadsTo } from "./field-kinds";
import type { SignInFormProps } from "./form-props";
import { PasswordAndSubmit } from "./PasswordAndSubmit";

export function ResetPasswordForm({ email, onEmailChange, onSignedIn }: SignInFormProps) {
  const api = useApi();
  const { form, control, ...sending } = useApiForm(resetPassword.body, {
    defaultValues: { email, code: "", password: "" },
    onSubmit: async (body) => onSignedIn(await api.call(resetPassword, { body })),
  });
  return (
    <>
      <Text tone="quiet">
        This app sends no e-mail. Ask whoever runs your server for a one-time code, then enter it
        here.
      </Text>
      <EmailField control={control} onChange={onEmailChange} onNext={() => form.setFocus("code")} />
      <FormField
        control={control}
        name="code"
        label="One-time code"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        {...leadsTo(() => form.setFocus("password"))}
      />
      <PasswordAndSubmit
        control={control}
        {...sending}
        isNew
        label="New password"
        action="Set password and sign in"
      />
    </>
  );
}
