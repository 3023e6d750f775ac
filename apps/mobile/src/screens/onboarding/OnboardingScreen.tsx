import { useState } from "react";
import { useUserScope } from "../../session/use-account";
import { useContactAccess } from "../contacts/use-contact-matching";
import { ArtistsStep } from "./ArtistsStep";
import { ContactsStep } from "./ContactsStep";
import { GenresStep } from "./GenresStep";

const STEPS = [GenresStep, ArtistsStep, ContactsStep];

export function OnboardingScreen() {
  const { finishOnboarding } = useUserScope();
  const [position, setPosition] = useState(0);
  const canMatchContacts = useContactAccess().data === "askable";
  const count = Math.max(position + 1, canMatchContacts ? STEPS.length : STEPS.length - 1);
  const CurrentStep = STEPS[position]!;
  return (
    <CurrentStep
      position={position}
      count={count}
      onNext={() => (position + 1 < count ? setPosition(position + 1) : finishOnboarding())}
      onBack={position > 0 ? () => setPosition(position - 1) : undefined}
    />
  );
}
