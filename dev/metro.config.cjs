const { createMetroConfig } = require('../apps/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
