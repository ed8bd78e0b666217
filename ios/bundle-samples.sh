#!/bin/bash
# Xcode build phase: renders the samples and copies them into the app bundle.
set -e

# These set NODE_BINARY, because Xcode does not use the shell's PATH.
source "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then source "$SRCROOT/.xcode.env.local"; fi

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx tools/sounds/buildSamples.ts
rsync -a --delete generated/public/samples "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
