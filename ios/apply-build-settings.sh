#!/usr/bin/env bash
# An Xcode build phase: adds the files and keys that are not in the repository to the built app.
set -e

firebase_file=$SRCROOT/GoogleService-Info.plist
if [[ -f $firebase_file ]]; then
  cp "$firebase_file" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

if [[ $CONFIGURATION == Release ]]; then
  # Sets NODE_BINARY.
  source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
  cd "$SRCROOT/.."
  "$NODE_BINARY" scripts/check-release-settings.js ios
  license=$("$NODE_BINARY" --env-file="${ENVFILE:-.env}" --print process.env.GEOLOCATION_LICENSE_IOS)
  plutil -replace TSLocationManagerLicense -string "$license" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
