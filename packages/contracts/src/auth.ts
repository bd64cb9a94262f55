import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from './limits';
import { countCodePoints, limitText } from './text';
import { currentUserSchema } from './users';

const EMAIL_MESSAGE = 'Enter a valid e-mail address';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const passwordSchema = limitText(z.string().normalize(), MAX_PASSWORD_LENGTH);
const currentPasswordSchema = passwordSchema.min(1, 'Enter your password');
const newPasswordSchema = passwordSchema.refine(
  (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), `Enter the ${RESET_CODE_LENGTH}-digit code`);

const sessionSchema = z.object({ token: z.string(), user: currentUserSchema });
export type Session = z.infer<typeof sessionSchema>;

export const authEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    body: z.object({ email: emailSchema, password: newPasswordSchema }),
    response: sessionSchema,
    status: 201,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    response: sessionSchema,
  },
  signInWithGoogle: {
    method: 'POST',
    path: '/auth/google',
    access: 'public',
    body: z.object({ idToken: z.string().min(1).max(8192) }),
    response: sessionSchema,
  },
  signOut: { method: 'POST', path: '/auth/logout', access: 'account' },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/password-reset',
    access: 'public',
    body: z.object({ email: emailSchema }),
  },
  confirmPasswordReset: {
    method: 'POST',
    path: '/auth/password-reset/confirm',
    access: 'public',
    body: z.object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema }),
    response: sessionSchema,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    access: 'account',
    body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
  },
  deleteAccount: { method: 'DELETE', path: '/me', access: 'account' },
} as const satisfies EndpointGroup;
