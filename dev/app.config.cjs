const { expo } = require('../apps/mobile/app.json');

/** Rewrites a path relative to apps/mobile as one relative to this project. */
function rebasePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../apps/mobile/') : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebasePath),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../apps/mobile/assets/icon.png' },
};
