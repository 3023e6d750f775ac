import { register } from "@festival/shared/contract/accounts";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { FormField } from "../../ui/FormField";
import { EmailField } from "./EmailField";
import { leadsTo } from "./field-kinds";
import type { SignInFormProps } from "./form-props";
import { PasswordAndSubmit } from "./PasswordAndSubmit";

export function RegisterForm({ email, onEmailChange, onSignedIn }: SignInFormProps) {
  const api = useApi();
  const { form, control, ...sending } = useApiForm(register.body, {
    defaultValues: { displayName: "", handle: "", email, password: "" },
    onSubmit: async (body) => onSignedIn(await api.call(register, { body }), { isNew: true }),
  });
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        {...leadsTo(() => form.setFocus("handle"))}
      />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        hint="How friends find you, such as ana_k"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        {...leadsTo(() => form.setFocus("email"))}
      />
      <EmailField
        control={control}
        onChange={onEmailChange}
        onNext={() => form.setFocus("password")}
      />
      <PasswordAndSubmit control={control} {...sending} isNew action="Create account" />
    </>
  );
}
