import { Stack } from "expo-router";
import { useAccount } from "../../session/use-account";
import { NotFoundScreen } from "../root/NotFoundScreen";

/** Hides every editor route from other users. The server checks each call as well. */
export function EditorGate() {
  if (!useAccount().isEditor) return <NotFoundScreen />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
