import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ApiError, callApi, getErrorMessage, hasErrorCode } from '@/api';
import { Button, InlineError } from '@/components/ui';
import { startSession } from '@/features/session';
import { getServices } from '@/services';
import type { GoogleSignIn } from '@/services/google-sign-in';

async function signInWithGoogle(googleSignIn: GoogleSignIn): Promise<void> {
  const idToken = await googleSignIn.requestIdToken();
  if (idToken) await startSession(await callApi('signInWithGoogle', { body: { idToken } }));
}

function getFailureMessage(error: Error): string {
  if (!(error instanceof ApiError)) return 'Google sign-in didn’t finish. Try again.';
  const message = getErrorMessage(error);
  return hasErrorCode(error, 'email_in_use') ? `${message}. Sign in with your password.` : message;
}

/** Signs in, or signs up a new Google account. Renders nothing in a build without a client id. */
export function GoogleButton(): ReactElement | null {
  const { googleSignIn } = getServices();
  const { mutate, isPending, error } = useMutation({ mutationFn: signInWithGoogle });
  if (!googleSignIn) return null;
  return (
    <>
      <Button
        label="Continue with Google"
        variant="secondary"
        isLoading={isPending}
        onPress={() => mutate(googleSignIn)}
      />
      <InlineError message={error && getFailureMessage(error)} />
    </>
  );
}
