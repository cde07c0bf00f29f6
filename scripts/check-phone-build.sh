#!/usr/bin/env bash
# Runs the steps of a release build that need neither Xcode nor the Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/phone-check
rm -rf "$output_directory"
mkdir -p "$output_directory"

case $(uname) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

echo 'Autolinking'
npx react-native config >"$output_directory/autolinking.json"

echo 'Codegen'
npx react-native codegen --platform all --outputPath "$output_directory/codegen" >"$output_directory/codegen.log"

for platform in android ios; do
  echo "Release bundle for $platform"
  bundle=$output_directory/$platform.bundle
  # Gradle and Xcode also leave minification to Hermes.
  npx react-native bundle --platform "$platform" --entry-file index.js --dev false --minify false \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" \
    --assets-dest "$output_directory/$platform-assets" >/dev/null
  "$hermesc" -O -w -emit-binary -out "$bundle.hbc" "$bundle"
  node scripts/inspect-phone-build.js "$output_directory" "$platform"
done
