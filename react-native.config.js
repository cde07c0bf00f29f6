const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase fails the build without its configuration file, so such a build does not link it.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries(FIREBASE_FILES)
      .filter(([, file]) => !existsSync(path.join(__dirname, file)))
      .map(([platform]) => [platform, null]),
  ),
};

module.exports = {
  // The `preios` script installs the pods. In a fresh clone the CLI's own installation
  // fails: it skips codegen, and sets RCT_NEW_ARCH_ENABLED=0, which Firebase refuses.
  project: { ios: { automaticPodsInstallation: false } },
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
