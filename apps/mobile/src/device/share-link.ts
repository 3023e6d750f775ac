import { Platform, Share } from "react-native";

/** Opens the system's share sheet. Android's takes only a message. */
export async function shareLink({ title, url }: { title: string; url: string }): Promise<void> {
  await Share.share(
    Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
}
