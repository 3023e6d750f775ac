import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import { isNotFound, isUnreachable, messageOf } from "../api/errors";
import { EmptyState } from "./EmptyState";
import { goBack } from "./go-back";

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** For a read that failed with nothing stored to show in its place. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const retry = { label: "Try again", onPress: onRetry };
  if (isUnreachable(error)) {
    const message = "This isn't saved on your phone yet. It will load when you have signal.";
    return <EmptyState icon={CloudOff} title="No connection" message={message} action={retry} />;
  }
  if (isNotFound(error)) {
    const back = { label: "Go back", onPress: goBack };
    return <EmptyState icon={SearchX} title="Not found" message={messageOf(error)} action={back} />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      title="That didn't load"
      message={messageOf(error)}
      action={retry}
    />
  );
}
