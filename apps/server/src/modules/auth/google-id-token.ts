import { emailSchema } from '@riffcue/contracts';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  email: emailSchema,
  email_verified: z.literal([true, 'true']),
});

/** The codes with which jose reports that the key set could not be fetched. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

function isInvalidTokenError(error: unknown): boolean {
  if (error instanceof errors.JOSEError) return !KEY_SET_ERROR_CODES.includes(error.code);
  return error instanceof z.ZodError;
}

/** Checks the signature, issuer, audience, expiry and verified e-mail of idToken. */
export async function verifyGoogleIdToken(
  { clock, config, googleKeySet }: ServerContext,
  idToken: string,
): Promise<{ googleSubject: string; email: string }> {
  if (config.googleClientIds.length === 0) {
    throw new ApiError('invalid_google_token', 'GOOGLE_CLIENT_IDS is not set');
  }
  try {
    const { payload } = await jwtVerify(idToken, googleKeySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: config.googleClientIds,
      currentDate: clock.now(),
    });
    const claims = claimsSchema.parse(payload);
    return { googleSubject: claims.sub, email: claims.email };
  } catch (error) {
    throw isInvalidTokenError(error)
      ? new ApiError('invalid_google_token', 'idToken failed verification')
      : new ApiError('service_unavailable', 'The Google key set is unavailable', { cause: error });
  }
}
