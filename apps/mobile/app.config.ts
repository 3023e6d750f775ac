import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Festival Schedule",
  slug: "festival-schedule",
  scheme: "festivalschedule",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [["expo-router", { asyncRoutes: { web: true, default: false } }]],
};

export default config;
