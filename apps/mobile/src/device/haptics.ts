import { selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** The light tick of a toggle. */
export function tick(): void {
  if (Platform.OS !== "web") selectionAsync().catch(() => {});
}
