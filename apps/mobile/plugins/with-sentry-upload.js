const { withSentry } = require('@sentry/react-native/expo');

/**
 * Adds Sentry's build steps, which upload source maps and debug symbols. They fail a build that has
 * no credentials or no network, so they are added only with SENTRY_AUTH_TOKEN.
 */
module.exports = function withSentryUpload(config) {
  const { SENTRY_AUTH_TOKEN, SENTRY_ORG, SENTRY_PROJECT } = process.env;
  if (!SENTRY_AUTH_TOKEN) return config;
  return withSentry(config, { organization: SENTRY_ORG, project: SENTRY_PROJECT });
};
