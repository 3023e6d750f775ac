import { getContactStatus } from "@festival/shared/contract/contacts";
import { useRead } from "../../api/use-read";
import { Button } from "../../ui/Button";
import { showToast } from "../../ui/toast";
import { OwnNumberForm } from "../contacts/OwnNumberForm";
import { PRIVACY_NOTE } from "../contacts/privacy-note";
import { useContactMatching } from "../contacts/use-contact-matching";
import { Step, type StepProps } from "./Step";

export function ContactsStep(step: StepProps) {
  const hasNumber = useRead(getContactStatus).data?.hasOwnNumber;
  const matching = useContactMatching((outcome) => {
    if (outcome === "matched") showToast("Any matches are in Friends, under Suggestions");
    step.onNext();
  });
  return (
    <Step
      {...step}
      title="Find your friends"
      message={PRIVACY_NOTE}
      action={
        <Button
          label="Match my contacts"
          busy={matching.isPending}
          onPress={() => matching.mutate()}
        />
      }
    >
      <OwnNumberForm hasNumber={hasNumber} />
    </Step>
  );
}
