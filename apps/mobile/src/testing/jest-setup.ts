import "react-native-gesture-handler/jestSetup";

// Stand-ins for native modules, each its library's own where it has one.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});

jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn(async () => []) },
  ContactField: { EMAILS: "emails", PHONES: "phones" },
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
}));

// A socket that connects to nothing. A test plays the server through `WebSocket.mock.instances`.
global.WebSocket = jest.fn(function () {
  Object.assign(this, { send: jest.fn(), close: jest.fn() });
});

// Nothing is laid out under Jest, so FlashList is told that it has a phone's worth of room.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});

jest.mock("../device/file-store", () => ({
  fileStore: require("../offline/testing/memory-files").createMemoryFiles(),
}));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => require("node:crypto").randomUUID(),
}));

jest.mock("expo-notifications", () => {
  const pending = new Map();
  const granted = async () => ({ granted: true, canAskAgain: true });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    scheduleNotificationAsync: jest.fn(async (each) => void pending.set(each.identifier, each)),
    cancelScheduledNotificationAsync: jest.fn(async (id) => void pending.delete(id)),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});
