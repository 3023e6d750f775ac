import CloudOff from "lucide-react-native/icons/cloud-off";
import type { StyleProp, ViewStyle } from "react-native";
import { messageOf } from "../../api/errors";
import { Banner } from "../../ui/Banner";
import type { Search } from "./use-search";

const ONLY_STORED = "Only downloaded festivals and cached artists are searched.";

/** Says why the results come from the device, when they do. */
export function FallbackNote({ search, style }: { search: Search; style?: StyleProp<ViewStyle> }) {
  const { fallback, error, retry } = search;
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
}
