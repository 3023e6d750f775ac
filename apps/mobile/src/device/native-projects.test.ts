import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { MOBILE_DIR, runExpo } from "../../../../scripts/lib/expo";
import { appMarkDrawing } from "../ui/app-mark-drawing";

const ALTERNATES = ["Rose", "Violet", "Sky", "Mint"];
const IOS = "ios/FestivalSchedule";
const ANDROID = "android/app/src/main";

// A copy, so that the native folders of someone's own build are left alone.
const project = mkdtempSync(join(tmpdir(), "festival-prebuild-"));
const read = (path) => readFileSync(join(project, path), "utf8");
const has = (path) => existsSync(join(project, path));
const allMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
const prebuild = (...options) => runExpo(["prebuild", project, "--no-install", ...options]);

beforeAll(async () => {
  for (const name of [
    "app.config.ts",
    "package.json",
    "react-native.config.js",
    "assets",
    "plugins",
  ]) {
    cpSync(join(MOBILE_DIR, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(MOBILE_DIR, "node_modules"), join(project, "node_modules"), "junction");
  await prebuild();
});
afterAll(() => rmSync(project, { recursive: true }));

it("gives iOS each icon, and asks only for contacts, photos and the camera", () => {
  for (const icon of ["AppIcon", ...ALTERNATES]) {
    expect(has(`${IOS}/Images.xcassets/${icon}.appiconset/Contents.json`), icon).toBe(true);
  }
  expect(allMatches(read(`${IOS}/Info.plist`), /<key>NS(\w+)UsageDescription/g)).toEqual([
    "Camera",
    "Contacts",
    "PhotoLibrary",
  ]);
  expect(read(`${IOS}/FestivalSchedule.entitlements`)).not.toContain("aps-environment");
});

it("gives Android each icon, and links open the app whichever is chosen", () => {
  const aliases = read(`${ANDROID}/AndroidManifest.xml`).match(
    /<activity-alias.*?<\/activity-alias>/gs,
  );
  for (const icon of ALTERNATES) {
    const name = icon.toLowerCase();
    expect(aliases.find((alias) => alias.includes(`.MainActivity${icon}"`))).toContain(
      'android:scheme="festivalschedule"',
    );
    expect(has(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher_${name}.xml`), icon).toBe(true);
    expect(read(`${ANDROID}/res/values/colors.xml`)).toContain(appMarkDrawing(name).ground);
  }
});

it("asks Android only for the permissions that the app uses", () => {
  const lines = read(`${ANDROID}/AndroidManifest.xml`).match(/<uses-permission .*/g);
  const named = (isRemoved) =>
    allMatches(
      lines.filter((line) => line.includes('tools:node="remove"') === isRemoved).join("\n"),
      /android\.permission\.(\w+)/g,
    );
  expect(named(false)).toEqual([
    "INTERNET",
    "READ_CONTACTS",
    "READ_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  for (const line of lines.filter((each) => each.includes("EXTERNAL_STORAGE"))) {
    expect(line).toContain('android:maxSdkVersion="32"');
  }
  expect(named(true)).toEqual(expect.arrayContaining(["RECORD_AUDIO", "WRITE_CONTACTS"]));
});

it("sets Crashlytics up only once Firebase's config file is there", async () => {
  expect(read(`${IOS}/AppDelegate.swift`)).not.toContain("Firebase");
  expect(read("android/app/build.gradle")).not.toContain("crashlytics");

  writeFileSync(join(project, "google-services.json"), "{}");
  await prebuild("--platform", "android");
  expect(read("android/app/build.gradle")).toContain("com.google.firebase.crashlytics");
});
