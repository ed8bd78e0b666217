const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Gives each bundle and its source map a debug id, by which Sentry matches them.
module.exports = withSentryConfig(getDefaultConfig(__dirname), { includeWebReplay: false });
