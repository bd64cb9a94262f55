import {
  createProductionServices,
  type MailMessage,
  type ServerConfig,
  type ServerServices,
} from '@riffcue/server';

import { createFakeGoogleIssuer, type FakeGoogleIssuer } from './fake-google-issuer';
import { createFakeMailer, type FakeMailer } from './fake-mailer';
import { LOOPBACK_ORIGIN_PATTERN } from './loopback';
import { FAKE_GOOGLE_CLIENT_ID } from '../google-issuer-settings';

/** Returns the production services with fakes for mail and Google, and without rate limits. */
export function createDevServices(
  config: ServerConfig,
  onMail?: (message: MailMessage) => void,
): { services: ServerServices; mailer: FakeMailer; googleIssuer: FakeGoogleIssuer } {
  const productionServices = createProductionServices(config);
  const mailer = createFakeMailer(onMail);
  const hasRealClientId = config.googleClientIds.some((id) => id !== FAKE_GOOGLE_CLIENT_ID);
  const googleIssuer = createFakeGoogleIssuer(
    hasRealClientId ? productionServices.googleKeySet : undefined,
  );
  const services = {
    ...productionServices,
    mailer,
    googleKeySet: googleIssuer.keySet,
    rateLimitRules: {},
    corsOrigins: [LOOPBACK_ORIGIN_PATTERN],
    extraRoutes: [googleIssuer.authorizationRoute],
  };
  return { services, mailer, googleIssuer };
}
