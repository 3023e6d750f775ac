import { existsSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.APP_ID ?? "app.festivalschedule";
const SCHEME = "festivalschedule";
const NIGHT = "#141417";

/** The grounds of the icons that scripts/draw-icons.ts draws. */
const ALTERNATE_ICONS = { rose: "#FB8FC2", violet: "#B7A1FC", sky: "#62BCF5", mint: "#4ADE9B" };

const adaptiveIcon = (name: string, backgroundColor: string) => ({
  foregroundImage: `./assets/foreground-${name}.png`,
  backgroundColor,
});

const ifPresent = (file: string) => (existsSync(join(__dirname, file)) ? `./${file}` : undefined);
const firebaseFiles = {
  ios: ifPresent("GoogleService-Info.plist"),
  android: ifPresent("google-services.json"),
};

// These plugins fail without Firebase's files; react-native.config.js unlinks their modules too.
const crashlyticsPlugins: ExpoConfig["plugins"] = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

const config: ExpoConfig = {
  name: "Festival Schedule",
  slug: "festival-schedule",
  scheme: SCHEME,
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon-amber.png",
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      ...adaptiveIcon("amber", NIGHT),
      monochromeImage: "./assets/foreground-amber.png",
    },
    // A backup would carry one person's cached feed and edits off the phone, without their tokens.
    allowBackup: false,
    // Each alternate icon is an activity alias, which opens only the links that are listed here.
    intentFilters: [
      { action: "VIEW", category: ["DEFAULT", "BROWSABLE"], data: [{ scheme: SCHEME }] },
    ],
    // Without these an alert can come many minutes late.
    permissions: ["SCHEDULE_EXACT_ALARM", "USE_EXACT_ALARM"],
    // WRITE_EXTERNAL_STORAGE must stay: up to Android 12, the photo picker is refused without it.
    blockedPermissions: [
      "android.permission.WRITE_CONTACTS",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single" },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: {
    crashReports: { ios: Boolean(firebaseFiles.ios), android: Boolean(firebaseFiles.android) },
  },
  plugins: [
    "./plugins/without-remote-push",
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/foreground-amber.png", imageWidth: 180, backgroundColor: "#0E0E10" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification.png", color: "#F5A524" }],
    [
      "expo-contacts",
      {
        contactsPermission:
          "To find friends who use the app. Only scrambled numbers and addresses leave your phone.",
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "To add photos to your posts and your profile.",
        cameraPermission: "To take photos for your posts and your profile.",
        microphonePermission: false,
      },
    ],
    [
      "expo-alternate-app-icons",
      Object.entries(ALTERNATE_ICONS).map(([name, ground]) => ({
        name: name.charAt(0).toUpperCase() + name.slice(1),
        ios: `./assets/icon-${name}.png`,
        android: adaptiveIcon(name, ground),
      })),
    ],
    ...(firebaseFiles.ios || firebaseFiles.android ? crashlyticsPlugins : []),
  ],
};

export default config;
