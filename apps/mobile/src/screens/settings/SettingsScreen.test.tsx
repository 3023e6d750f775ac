import { setAlternateAppIcon } from "expo-alternate-app-icons";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Alert, Appearance, BackHandler, Platform } from "react-native";
import { renderApp, resetPhone } from "../../testing/render-app";

let mockHasIconModule = true;
jest.mock("expo-alternate-app-icons", () => ({ setAlternateAppIcon: jest.fn(async () => {}) }));
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const icons = () => (mockHasIconModule ? { supportsAlternateIcons: true } : null);
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === "ExpoAlternateAppIcons" ? icons() : expo.requireOptionalNativeModule(name),
  };
});

const choose = async (name) => fireEvent.press(await screen.findByRole("radio", { name }));
const isChosen = (name) => screen.findByRole("radio", { name, checked: true });

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Alert, "alert").mockImplementation((_title, _text, [, yes]) => yes.onPress());
  mockHasIconModule = true;
  await resetPhone();
});

it("acceptance check 12: the dark theme and another icon persist after a restart", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderApp("/settings");
  await choose("Dark");
  await choose("Violet icon");
  await waitFor(() => expect(setAlternateAppIcon).toHaveBeenCalledWith("Violet"));
  await waitFor(() => expect(exitApp).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0));

  screen.unmount();
  setColorScheme.mockClear();
  await renderApp("/settings");
  expect(await isChosen("Dark")).toBeOnTheScreen();
  expect(await isChosen("Violet icon")).toBeOnTheScreen();
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");

  await choose("Amber icon");
  await waitFor(() => expect(setAlternateAppIcon).toHaveBeenLastCalledWith(null));
});

it("says that the icon cannot change where the native module is missing, as in Expo Go", async () => {
  mockHasIconModule = false;
  await renderApp("/settings");
  await choose("Sky icon");
  expect(await screen.findByText(/can't be changed in this build/)).toBeOnTheScreen();
  expect(await isChosen("Amber icon")).toBeOnTheScreen();
  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});
