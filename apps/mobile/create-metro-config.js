const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration of an Expo project in projectRoot that renders this app. */
exports.createMetroConfig = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'src/app/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
