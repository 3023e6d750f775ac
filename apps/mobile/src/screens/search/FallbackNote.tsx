import CloudOff from "lucide-react-native/icons/cloud-off";
import { memo } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { messageOf } from "../../api/errors";
import { Banner } from "../../ui/Banner";
import type { Search } from "./use-search";

const ONLY_STORED = "Only downloaded festivals and cached artists are searched.";

interface FallbackNoteProps extends Pick<Search, "fallback" | "error" | "retry"> {
  style?: StyleProp<ViewStyle>;
}

/** Says why the results come from the device, when they do. */
export const FallbackNote = memo(function FallbackNote({
  fallback,
  error,
  retry,
  style,
}: FallbackNoteProps) {
  if (!fallback) return null;
  const reason = {
    offline: "You're offline.",
    slow: "The server hasn't answered yet.",
    failed: messageOf(error),
  }[fallback];
  return (
    <Banner
      icon={CloudOff}
      message={`${reason} ${ONLY_STORED}`}
      action={fallback === "failed" ? { label: "Retry", onPress: retry } : undefined}
      style={style}
    />
  );
});
