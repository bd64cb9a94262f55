import type { MailMessage } from '@riffcue/server';

import { waitUntil } from './wait-until';

/** Returns the code in the newest message that the fake mailer holds for email. */
export function waitForResetCode(server: { url: string }, email: string) {
  return waitUntil(`${email} receives a reset code`, async () => {
    const response = await fetch(`${server.url}/dev/mail?${new URLSearchParams({ to: email })}`);
    const messages: MailMessage[] = await response.json();
    return messages.at(-1)?.text.match(/\d{6}/)?.[0];
  });
}
