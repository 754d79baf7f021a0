#!/bin/sh
# An Xcode build phase: copies the map key from .env into the built app.
set -e

key=$("$NODE_BINARY" "$SRCROOT/../buildSettings.js")
if [ -z "$key" ] && [ "$CONFIGURATION" = Release ]; then
  echo "error: A release needs GOOGLE_MAPS_API_KEY. Set it in .env." >&2
  exit 1
fi
printf %s "$key" > "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/maps-key.txt"
