const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { createMetroConfig } = require('./create-metro-config');

module.exports = createMetroConfig(getSentryExpoConfig(__dirname));
