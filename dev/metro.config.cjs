const { getDefaultConfig } = require('expo/metro-config');

const { createMetroConfig } = require('../apps/mobile/create-metro-config');

module.exports = createMetroConfig(getDefaultConfig(__dirname));
