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
  project: { ios: { automaticPodsInstallation: true } },
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
