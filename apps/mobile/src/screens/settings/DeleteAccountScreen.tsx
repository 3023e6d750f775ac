import { deleteMe } from "@festival/shared/contract/accounts";
import { useApiForm } from "../../api/use-api-form";
import { useUserScope } from "../../session/use-account";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { confirm } from "../../ui/confirm";
import { FormField } from "../../ui/FormField";
import { Header } from "../../ui/Header";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { CURRENT_PASSWORD_FIELD } from "../sign-in/field-kinds";

export function DeleteAccountScreen() {
  const user = useUserScope();
  const { control, submit, isSubmitting, failure } = useApiForm(deleteMe.body, {
    defaultValues: { password: "" },
    async onSubmit(body) {
      const isSure = await confirm({
        title: "Delete your account?",
        message: "This can't be undone.",
        confirmLabel: "Delete",
        destructive: true,
      });
      if (!isSure) return;
      await user.deleteAccount(body.password);
      showToast("Your account was deleted");
    },
  });
  return (
    <Screen scroll header={<Header back title="Delete account" />}>
      <Text>
        This erases your schedules, archive, posts, photos and friendships, and takes you out of
        your friends' feeds and archives.
      </Text>
      <FormField
        control={control}
        name="password"
        label="Password"
        {...CURRENT_PASSWORD_FIELD}
        onSubmitEditing={submit}
      />
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button variant="danger" label="Delete my account" busy={isSubmitting} onPress={submit} />
    </Screen>
  );
}
