const mockFirebase = {
  sendCrash: jest.fn(),
  recordError: jest.fn(),
  // As the library does, the first use installs a handler for uncaught errors.
  getCrashlytics: jest.fn(() => ErrorUtils.setGlobalHandler(mockFirebase.sendCrash)),
};
let mockIsConfigured = false;

jest.mock("@react-native-firebase/crashlytics", () => mockFirebase);
jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => ({
  get expoConfig() {
    return { extra: { crashReports: { ios: mockIsConfigured, android: mockIsConfigured } } };
  },
}));

const { reportError, startCrashReports } = require("./crash-reports");

it("never touches Firebase in a build without its config files", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  startCrashReports();
  reportError(new Error("Anything"));
  expect(mockFirebase.getCrashlytics).not.toHaveBeenCalled();
  expect(mockFirebase.recordError).not.toHaveBeenCalled();
});

it("reports crashes and survived errors with their kind and place, and no content", () => {
  mockIsConfigured = true;
  startCrashReports();
  const secret = "Bearer abc for ana@example.com\n    at the gate with Sam 21:00:00";
  const error = Object.assign(new TypeError(secret), { body: secret, cause: secret });

  reportError(error);
  reportError(secret);
  ErrorUtils.getGlobalHandler()(error, true);

  const [survived, thrownText] = mockFirebase.recordError.mock.calls.map((call) => call[1]);
  const [crash, isFatal] = mockFirebase.sendCrash.mock.calls[0];
  expect(isFatal).toBe(true);
  for (const sent of [survived, crash]) {
    expect(sent.message).toBe("TypeError");
    expect(sent.stack).toContain("crash-reports.test.tsx");
  }
  for (const sent of [survived, thrownText, crash]) {
    expect(JSON.stringify(sent, Object.getOwnPropertyNames(sent))).not.toMatch(/Bearer|ana@|Sam/);
  }
});
