import { SERVER_TIME_HEADER } from "@festival/shared/contract/headers";
import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { act, renderRouter } from "expo-router/testing-library";
import { fileStore } from "../device/file-store";
import { tokenVault } from "../device/token-vault";

export const ANA = {
  id: "0b9a3c52-6f1e-4c8a-9d27-5e41f7a8b6c3",
  handle: "ana",
  displayName: "Ana",
  email: "ana@example.com",
  avatarUrl: null,
  genres: [],
  isEditor: false,
  isSample: false,
  discoverable: true,
  createdAt: "2027-01-01T00:00:00.000Z",
};

export const SIGNED_IN = { accessToken: "access", refreshToken: "refresh", user: ANA };

/** Forgets everything on the phone, and signs Ana in unless told not to. */
export async function resetPhone({ signedIn = true, needsOnboarding = false } = {}) {
  await AsyncStorage.clear();
  await tokenVault.clear();
  for (const name of await fileStore.list("")) await fileStore.remove(name);
  if (!signedIn) return;
  await tokenVault.save(SIGNED_IN);
  const value = { account: ANA, needsOnboarding };
  await AsyncStorage.setItem("session", JSON.stringify({ version: 1, value }));
}

/**
 * Launches the real app at a path. The phone has no signal but for `answers`, such as
 * `{ "GET /feed": page }`; calls to the real server are tested in tests/. Returns the calls made.
 */
export async function renderApp(initialUrl = "/", answers = {}) {
  const calls = [];
  axios.defaults.adapter = async (config) => {
    const name = `${config.method.toUpperCase()} ${config.url.split("?")[0]}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    calls.push({ name, body, authorization: config.headers.authorization });
    if (!(name in answers)) throw new Error("No signal");
    return { status: 200, headers: { [SERVER_TIME_HEADER]: Date.now() }, data: answers[name] };
  };
  renderRouter("app", { initialUrl });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return calls;
}
