import { getContactStatus } from "@festival/shared/contract/contacts";
import { useRef } from "react";
import { useRead } from "../../api/use-read";
import { Button } from "../../ui/Button";
import { showToast } from "../../ui/toast";
import { OwnNumberForm } from "../contacts/OwnNumberForm";
import { PRIVACY_NOTE } from "../contacts/privacy-note";
import { useContactMatching } from "../contacts/use-contact-matching";
import { useOwnNumber } from "../contacts/use-own-number";
import { Step, type StepProps } from "./Step";

export function ContactsStep(step: StepProps) {
  const hasNumber = useRead(getContactStatus).data?.hasOwnNumber;
  const hasAnswered = useRef(false);
  const ownNumber = useOwnNumber(() => hasAnswered.current && step.onNext());
  const matching = useContactMatching((outcome) => {
    if (outcome === "matched") showToast("Any matches are in Friends, under Suggestions");
    hasAnswered.current = true;
    // Leaving the step would lose a number that was typed and not yet saved.
    if (ownNumber.isTyped()) ownNumber.submit();
    else step.onNext();
  });
  return (
    <Step
      {...step}
      title="Find your friends"
      message={PRIVACY_NOTE}
      action={
        <Button
          label="Match my contacts"
          busy={matching.isPending || ownNumber.isSubmitting}
          onPress={() => matching.mutate()}
        />
      }
    >
      <OwnNumberForm ownNumber={ownNumber} hasNumber={hasNumber} />
    </Step>
  );
}
