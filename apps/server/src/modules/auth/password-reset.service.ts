import { createHmac, randomInt } from 'node:crypto';

import {
  idSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type Session,
} from '@riffcue/contracts';
import { z } from 'zod';

import { startSession } from './auth.service';
import { selectCredentials } from './credentials.queries';
import { replacePassword } from './password-change.service';
import { attemptResetCode, upsertResetCode } from './password-resets.queries';
import { ApiError } from '../../infra/api-error';
import { addMilliseconds, MINUTE_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../../infra/jobs/job';
import type { Mailer } from '../../infra/mailer';

const MAX_CODE_ATTEMPT_COUNT = 5;
const MAX_SEND_ATTEMPT_COUNT = 5;

/** The job generates the code, so that no payload holds it in plain text. */
const sendResetCodeJob = defineJob('send_reset_code', z.object({ userId: idSchema.optional() }));

function requireMailer({ mailer }: ServerContext): Mailer {
  if (!mailer) throw new ApiError('service_unavailable', 'SMTP_URL is not set');
  return mailer;
}

/** Keyed, because a plain hash of a short numeric code is reversed by enumeration. */
function hashResetCode({ config }: ServerContext, userId: string, code: string): Buffer {
  return createHmac('sha256', config.signingSecret).update(`reset:${userId}:${code}`).digest();
}

async function sendResetCode(context: ServerContext, userId: string | undefined): Promise<void> {
  const { clock, database } = context;
  const credentials = await selectCredentials(database.read, { userId });
  if (!credentials) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const codeHash = hashResetCode(context, credentials.userId, code);
  const expiresAt = addMilliseconds(clock.now(), RESET_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await upsertResetCode(database.write, credentials.userId, codeHash, expiresAt);
  await requireMailer(context).sendMail({
    to: credentials.email,
    subject: 'Your Riffcue password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in Riffcue within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you didn’t ask for it, ignore this e-mail. Your password stays the same.',
    ].join('\n\n'),
  });
}

export function createResetCodeJobHandler(context: ServerContext): JobHandler {
  return createJobHandler(sendResetCodeJob, {
    run: ({ userId }) => sendResetCode(context, userId),
    retryLimit: { maxAttemptCount: MAX_SEND_ATTEMPT_COUNT },
  });
}

/** Does the same work for an unknown email, so neither result nor timing reveals an account. */
export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  requireMailer(context);
  await context.rateLimiter.consume('passwordResetByEmail', email);
  const credentials = await selectCredentials(context.database.read, { email });
  await enqueueJob(context.database.write, sendResetCodeJob, { userId: credentials?.userId });
}

export async function confirmPasswordReset(
  context: ServerContext,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<Session> {
  const { clock, database, rateLimiter } = context;
  await rateLimiter.consume('resetCodeByEmail', email);
  const credentials = await selectCredentials(database.read, { email });
  const isCodeValid =
    credentials &&
    (await attemptResetCode(database.write, {
      userId: credentials.userId,
      codeHash: hashResetCode(context, credentials.userId, code),
      now: clock.now(),
      maxAttemptCount: MAX_CODE_ATTEMPT_COUNT,
    }));
  if (!isCodeValid) throw new ApiError('invalid_reset_code', 'code is wrong, used or expired');
  return startSession(context, await replacePassword(context, credentials, password));
}
