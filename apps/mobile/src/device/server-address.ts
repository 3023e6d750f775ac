import Constants from "expo-constants";

const DEFAULT_PORT = "8787";

/** In development the server runs on the computer that Metro runs on. */
function besideMetro(): string {
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+(\/.*)?$/, "") ?? "localhost";
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_PORT}`;
}

export const serverAddress = (): string =>
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") || besideMetro();
