import { shareAsync } from "expo-sharing";

/** Opens the system's share sheet with a JPEG. */
export const shareImage = (uri: string, title: string): Promise<void> =>
  shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg", dialogTitle: title });
