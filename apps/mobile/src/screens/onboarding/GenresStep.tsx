import { useState } from "react";
import { useAccount } from "../../session/use-account";
import { useUpdateAccount } from "../../session/use-update-account";
import { Button } from "../../ui/Button";
import { GenrePicker } from "../genres/GenrePicker";
import { Step, type StepProps } from "./Step";

export function GenresStep(step: StepProps) {
  const [genres, setGenres] = useState(useAccount().genres);
  const update = useUpdateAccount();
  const save = () => update.mutate({ body: { genres } }, { onSuccess: step.onNext });
  return (
    <Step
      {...step}
      title="What do you listen to?"
      message="Pick a few genres, and festivals that play them rank higher."
      action={<Button label="Continue" busy={update.isPending} onPress={save} />}
    >
      <GenrePicker value={genres} onChange={setGenres} />
    </Step>
  );
}
