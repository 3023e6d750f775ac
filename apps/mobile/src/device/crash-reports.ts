import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { anonymousError } from "./anonymous-error";

declare const HermesInternal: {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
} | null;

let record: ((error: Error) => void) | undefined;

/** Does nothing in Expo Go, or in a build made without Firebase's config files. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.crashReports?.[Platform.OS] || isRunningInExpoGo()) return;
  const firebase: typeof import("@react-native-firebase/crashlytics") = require("@react-native-firebase/crashlytics");
  const crashlytics = firebase.getCrashlytics();
  record = (error) => firebase.recordError(crashlytics, error);

  // Crashlytics has just installed a handler that would send each error's message as it is.
  const sendCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendCrash(anonymousError(error), isFatal));
  if (!__DEV__) {
    HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, error) => reportError(error),
    });
  }
}

/** For a fault that the app survived. */
export function reportError(error: unknown): void {
  if (record) record(anonymousError(error));
  else if (__DEV__) console.error(error);
}
