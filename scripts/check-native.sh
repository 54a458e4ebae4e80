#!/usr/bin/env bash
# All that can be checked of the phone app without a platform SDK: its Hermes bundles and its generated projects.
set -euo pipefail
cd "$(dirname "$0")/../app"
export CI=true EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1

MAX_BUNDLE_BYTES=9000000

bundles=$(mktemp -d)
trap 'rm -rf "$bundles"' EXIT
npx expo export --platform ios --platform android --output-dir "$bundles"
for platform in ios android; do
  bytes=$(cat "$bundles"/_expo/static/js/$platform/*.hbc | wc -c)
  echo "The $platform bundle has $bytes bytes; the limit is $MAX_BUNDLE_BYTES."
  [ "$bytes" -lt "$MAX_BUNDLE_BYTES" ]
done

npx expo prebuild --no-install --clean
bun ../scripts/checkPermissions.ts
