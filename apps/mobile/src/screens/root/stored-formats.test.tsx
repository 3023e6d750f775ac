import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import device from "../../../../../tests/integration/support/device-format-1.json";
import { fileStore } from "../../device/file-store";
import { renderApp } from "../../testing/render-app";

// A value that fails its schema is dropped in silence, so each first read is watched.
const mockLoaded = {};
jest.mock("../../lib/stored-value", () => ({
  storedValue(storage, key, schema) {
    const stored = jest.requireActual("../../lib/stored-value").storedValue(storage, key, schema);
    async function load() {
      const value = await stored.load();
      if (!(key in mockLoaded)) mockLoaded[key] = value;
      return value;
    }
    return { ...stored, load };
  },
}));

const settle = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open(path) {
  act(() => router.navigate(path));
  await settle();
}

it("opens whole on what format 1 stored on a phone", async () => {
  await AsyncStorage.multiSet(Object.entries(device.keyValues));
  for (const entry of Object.entries(device.keychain)) await SecureStore.setItemAsync(...entry);
  for (const entry of Object.entries(device.files)) await fileStore.write(...entry);
  for (const [kind, name] of Object.entries(device.photos)) {
    const folder = new Directory(Paths.document, "photos", device.userId, kind);
    folder.create({ intermediates: true });
    new File(folder, name).write("jpeg bytes");
  }

  const calls = await renderApp("/", { "GET /notices": { items: [], nextCursor: null } });
  await settle(2000);
  await act(async () => {
    const socket = WebSocket.mock.instances.at(-1);
    socket.onopen();
    socket.onmessage({ data: JSON.stringify({ type: "ready" }) });
  });
  await open("/feed");
  expect(await screen.findByText("Unsent post")).toBeOnTheScreen();
  expect(calls).toContainEqual(
    expect.objectContaining({ name: "POST /media", authorization: "Bearer stored access" }),
  );
  await open("/search");
  expect(await screen.findByText("oda mint")).toBeOnTheScreen();
  await open("/post/7c1d0e52-3b7a-4f60-8d15-000000000004");
  await open("/compose");
  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();

  const values = Object.entries({ ...device.keyValues, ...device.keychain })
    .map(([key, text]) => [key, JSON.parse(text).value])
    .filter(([, value]) => value !== undefined);
  expect(mockLoaded).toMatchObject(Object.fromEntries(values));
});
