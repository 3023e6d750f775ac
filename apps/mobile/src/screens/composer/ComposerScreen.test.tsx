import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Alert, Linking } from "react-native";
import { ANA, renderApp, resetPhone } from "../../testing/render-app";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const GRANTED = { granted: true, canAskAgain: true };
const HEIC = {
  uri: "file:///picked/IMG_1.HEIC",
  fileName: "IMG_1.HEIC",
  width: 3024,
  height: 4032,
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

function standInManipulator() {
  const shrunk = new File(Paths.cache, "shrunk.jpg");
  shrunk.write("jpeg bytes");
  const saveAsync = jest.fn(async () => ({ uri: shrunk.uri, width: 1200, height: 1600 }));
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { shrunk, saveAsync, resize: context.resize };
}

beforeEach(async () => {
  jest.clearAllMocks();
  await resetPhone();
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
});

it("shrinks a picked HEIC to JPEG, and keeps it where the system cannot purge it", async () => {
  const { shrunk, saveAsync, resize } = standInManipulator();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [HEIC] });
  const calls = await renderApp("/compose");
  await settle();
  fireEvent.changeText(screen.getByLabelText("What's happening?"), "Front row");
  await press("Photos");

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], selectionLimit: 4 }),
  );
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(HEIC.uri);
  expect(resize).toHaveBeenCalledWith({ width: 1200 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));

  const drafted = new Directory(Paths.document, "photos", ANA.id, "draft");
  expect(drafted.list()).toHaveLength(1);

  await press("Post");
  expect(drafted.list()).toEqual([]);
  shrunk.delete();
  const waiting = new Directory(Paths.document, "photos", ANA.id, "waiting").list();
  expect(waiting.map((file) => file.textSync())).toEqual(["jpeg bytes"]);
  expect(calls.map(({ name }) => name)).toContain("POST /media");
  expect(await screen.findByText(/^Pending/)).toBeTruthy();
});

it("takes a photo with the camera", async () => {
  standInManipulator();
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [HEIC] });
  await renderApp("/compose");
  await settle();
  await press("Camera");
  expect(ImagePicker.requestCameraPermissionsAsync).toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeTruthy();
});

it("is text only when photo permission is denied", async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderApp("/compose");
  await settle();
  fireEvent.changeText(screen.getByLabelText("What's happening?"), "Words alone");
  await press("Photos");

  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(screen.getByText("Photo access is off, so this post is text only.")).toBeTruthy();
  expect(screen.queryByRole("button", { name: /Photos|Camera/ })).toBeNull();
  expect(screen.getByDisplayValue("Words alone")).toBeTruthy();
  await press("Settings");
  expect(openSettings).toHaveBeenCalled();
});

it("keeps a draft over a restart, and erases it at sign-out after saying so", async () => {
  const asked = jest.spyOn(Alert, "alert").mockImplementation((_, __, [, yes]) => yes.onPress());
  const drafted = new Directory(Paths.document, "photos", ANA.id, "draft");
  const storedText = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  standInManipulator();
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [HEIC] });
  await renderApp("/compose");
  await settle();
  fireEvent.changeText(screen.getByLabelText("What's happening?"), "Half a thought");
  await press("Camera");
  await act(() => jest.advanceTimersByTimeAsync(2000));

  screen.unmount();
  await renderApp("/compose?edit=a-post-that-has-gone");
  await settle();
  expect(screen.getByDisplayValue("Half a thought")).toBeTruthy();

  screen.unmount();
  await renderApp("/settings");
  expect(await storedText()).toContain("Half a thought");
  expect(drafted.list()).toHaveLength(1);

  await press(/^Sign out/);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(asked.mock.lastCall[1]).toContain("unfinished posts are erased");
  expect(await storedText()).not.toContain("Half a thought");
  expect(drafted.list()).toEqual([]);
});
