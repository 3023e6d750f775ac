import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { renderApp, resetPhone, SIGNED_IN } from "../../testing/render-app";

it("starts with no signal and opens each of the five tabs", async () => {
  await resetPhone();
  await renderApp();
  for (const name of ["My Schedule", "Feed", "Search", "Profile", "Discover"]) {
    fireEvent.press(await screen.findByRole("tab", { name }));
    expect(await screen.findByRole("tab", { name, selected: true })).toBeOnTheScreen();
  }
  expect(screen.getByRole("heading", { name: "Discover" })).toBeOnTheScreen();
});

it("keeps the tokens in the secure store alone, and a link survives signing in", async () => {
  await resetPhone({ signedIn: false });
  await renderApp("/feed", { "POST /auth/login": SIGNED_IN });
  fireEvent.changeText(await screen.findByLabelText("E-mail"), "ana@example.com");
  fireEvent.changeText(screen.getByLabelText("Password"), "correct horse");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByRole("tab", { name: "Feed", selected: true })).toBeOnTheScreen();
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    "tokens",
    expect.stringContaining('"refreshToken":"refresh"'),
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
  const plainStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainStorage)).not.toContain("Token");
});
