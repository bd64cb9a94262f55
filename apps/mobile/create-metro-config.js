const path = require('node:path');

const { withNativeWind } = require('nativewind/metro');

/** Returns baseConfig extended for an Expo project that renders this app. */
exports.createMetroConfig = (baseConfig) =>
  withNativeWind(baseConfig, {
    input: path.join(__dirname, 'src/app/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
