import { useUserScope } from "../../session/use-account";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";

export function OnboardingScreen() {
  const { finishOnboarding } = useUserScope();
  return <Screen footer={<Button label="Skip" onPress={finishOnboarding} />} />;
}
