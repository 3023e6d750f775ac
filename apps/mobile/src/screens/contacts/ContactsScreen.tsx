import { getContactStatus, removeContactHashes } from "@festival/shared/contract/contacts";
import { router } from "expo-router";
import { Linking } from "react-native";
import { useRead } from "../../api/use-read";
import { useWrite } from "../../api/use-write";
import { useAccount } from "../../session/use-account";
import { useUpdateAccount } from "../../session/use-update-account";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { confirm } from "../../ui/confirm";
import { Header } from "../../ui/Header";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { SectionHeading } from "../../ui/SectionHeading";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { numberText } from "../catalog/festival-text";
import { OwnNumberForm } from "./OwnNumberForm";
import { PRIVACY_NOTE } from "./privacy-note";
import { useContactAccess, useContactMatching, useShowContactStatus } from "./use-contact-matching";
import { useOwnNumber } from "./use-own-number";

export function ContactsScreen() {
  const { discoverable } = useAccount();
  const updateAccount = useUpdateAccount();
  const { hashCount = 0, hasOwnNumber } = useRead(getContactStatus).data ?? {};
  const access = useContactAccess().data;
  const matching = useContactMatching(
    (outcome) => outcome === "matched" && router.push("/friends?tab=suggestions"),
  );
  const ownNumber = useOwnNumber();
  const removal = useWrite(removeContactHashes, { onSuccess: useShowContactStatus() });

  async function removeAll() {
    const isSure = await confirm({
      title: "Remove your contacts and number?",
      message: "They are erased from the server. Your friends stay.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (isSure) removal.mutate({});
  }

  return (
    <Screen scroll header={<Header back title="Contacts" />}>
      <SectionHeading title="Find friends" />
      <Text tone="quiet">{PRIVACY_NOTE}</Text>
      {access === "askable" && (
        <Button
          label={hashCount > 0 ? "Match my contacts again" : "Match my contacts"}
          busy={matching.isPending}
          onPress={() => matching.mutate()}
        />
      )}
      {access === "denied" && (
        <Banner
          message="The app isn't allowed to read your contacts."
          action={{ label: "Open settings", onPress: () => Linking.openSettings() }}
        />
      )}
      {access === "unsupported" && (
        <Banner message="This browser can't read contacts. Match them in the phone app." />
      )}
      {hashCount > 0 && (
        <Text variant="caption" tone="quiet">
          Numbers and addresses stored: {numberText(hashCount)}
        </Text>
      )}

      <SectionHeading title="Be found" />
      <RowGroup>
        <SwitchRow
          title="Let contacts find me"
          subtitle="By my e-mail address or phone number"
          value={updateAccount.isPending ? !discoverable : discoverable}
          onChange={(value) => updateAccount.mutate({ body: { discoverable: value } })}
        />
      </RowGroup>
      {discoverable && <OwnNumberForm ownNumber={ownNumber} hasNumber={hasOwnNumber} />}
      {(hashCount > 0 || hasOwnNumber) && (
        <Button
          variant="danger"
          label="Remove my contacts and number"
          busy={removal.isPending}
          onPress={removeAll}
        />
      )}
    </Screen>
  );
}
