import { changePassword } from "@festival/shared/contract/accounts";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormField } from "../../ui/FormField";
import { goBack } from "../../ui/go-back";
import { Header } from "../../ui/Header";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { CURRENT_PASSWORD_FIELD, leadsTo, NEW_PASSWORD_FIELD } from "../sign-in/field-kinds";

export function ChangePasswordScreen() {
  const api = useApi();
  const { form, control, submit, isSubmitting, failure } = useApiForm(changePassword.body, {
    defaultValues: { currentPassword: "", newPassword: "" },
    async onSubmit(body) {
      await api.call(changePassword, { body });
      showToast("Password changed");
      goBack();
    },
  });
  return (
    <Screen scroll header={<Header back title="Change password" />}>
      <Text tone="quiet">This signs you out on your other devices.</Text>
      <FormField
        control={control}
        name="currentPassword"
        label="Current password"
        {...CURRENT_PASSWORD_FIELD}
        {...leadsTo(() => form.setFocus("newPassword"))}
      />
      <FormField
        control={control}
        name="newPassword"
        label="New password"
        {...NEW_PASSWORD_FIELD}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button label="Save new password" busy={isSubmitting} onPress={submit} />
    </Screen>
  );
}
