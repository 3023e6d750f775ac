const { existsSync } = require("node:fs");
const { join } = require("node:path");

// Firebase's native code fails at launch without its config file, so it is linked only with one.
const unlinkedWithout = (file, platform) =>
  existsSync(join(__dirname, file)) ? {} : { [platform]: null };

const firebase = {
  platforms: {
    ...unlinkedWithout("GoogleService-Info.plist", "ios"),
    ...unlinkedWithout("google-services.json", "android"),
  },
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": firebase,
    "@react-native-firebase/crashlytics": firebase,
  },
};
