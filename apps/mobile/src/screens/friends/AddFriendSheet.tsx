import { listFriends, requestFriendship } from "@festival/shared/contract/friends";
import { getProfile } from "@festival/shared/contract/users";
import { useQueryClient } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import { z } from "zod";
import { isNotFound, RefusedError } from "../../api/errors";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { usePagedRead } from "../../api/use-read";
import { shareLink } from "../../device/share-link";
import { useAccount } from "../../session/use-account";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormField } from "../../ui/FormField";
import { SectionHeading } from "../../ui/SectionHeading";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { personReference } from "./person-reference";

const addForm = z.object({ person: personReference });

export function AddFriendSheet({ open, onClose }: { open: boolean; onClose(): void }) {
  const api = useApi();
  const reads = useQueryClient();

  async function ask(id: string): Promise<string> {
    const { id: addresseeId, displayName } = await api.call(getProfile, { params: { id } });
    const { status } = await api.call(requestFriendship, { body: { addresseeId } });
    return status === "accepted"
      ? `You and ${displayName} are now friends`
      : `Request sent to ${displayName}`;
  }

  const { form, control, submit, isSubmitting, failure } = useApiForm(addForm, {
    defaultValues: { person: "" },
    async onSubmit({ person }) {
      const outcome = await ask(person).catch((error) => {
        if (!(error instanceof RefusedError)) throw error;
        const message = isNotFound(error) ? "Nobody has that handle" : error.message;
        throw new RefusedError(error.status, { code: error.code, message, field: "person" });
      });
      reads.invalidateQueries();
      form.reset();
      onClose();
      showToast(outcome);
    },
  });

  return (
    <Sheet open={open} onClose={onClose} title="Add a friend">
      <FormField
        control={control}
        name="person"
        label="Handle or profile link"
        placeholder="@ana"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="danger" message={failure} />}
      <Button label="Send request" busy={isSubmitting} onPress={submit} />
      <MyLink />
    </Sheet>
  );
}

function MyLink() {
  const { handle } = useAccount();
  const url = usePagedRead(listFriends).data?.pages[0]?.profileUrl;
  if (!url) return null;

  const share = () => shareLink({ title: `Plan festivals with me. I'm @${handle}.`, url });
  return (
    <>
      <SectionHeading quiet title="Or let them add you" />
      <Text selectable variant="caption">
        {url}
      </Text>
      <Button variant="secondary" icon={Share} label="Share my link" onPress={share} />
    </>
  );
}
