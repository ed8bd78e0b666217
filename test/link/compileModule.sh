#!/usr/bin/env bash
# Compiles the Link TurboModule against React Native's headers and the spec that codegen generates,
# so that a mismatch with NativeLink.ts is an error. FOLLY_PREFIX is an installation of folly.
set -euo pipefail
cd "$(dirname "$0")/../.."

folly_prefix="${FOLLY_PREFIX:?Set FOLLY_PREFIX to the directory that contains include/folly}"
output_directory=generated/link-module
react_common=node_modules/react-native/ReactCommon
mkdir -p "$output_directory"

node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
  "$output_directory/schema.json" src/platform/phone/specs/NativeLink.ts
node node_modules/react-native/scripts/generate-specs-cli.js --platform ios \
  --schemaPath "$output_directory/schema.json" --outputDir "$output_directory" \
  --libraryName AppSpecs --libraryType modules

include_flags=(-isystem "$output_directory" -isystem "$folly_prefix/include")
for directory in . jsi callinvoker react/{nativemodule/core,bridging,timing,debug,utils}; do
  include_flags+=(-isystem "$react_common/$directory")
done

for source_file in native/link/{module,android}/*.cpp; do
  g++ -std=c++20 -Wall -Wextra -Werror -DGLOG_USE_GLOG_EXPORT "${include_flags[@]}" \
    -c "$source_file" -o "$output_directory/$(basename "$source_file" .cpp).o"
  echo "Compiled $source_file"
done
