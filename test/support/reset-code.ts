import { waitUntil } from './wait-until';
import type { FakeMailer } from '../../dev/server/fake-mailer';

/** Returns the code in the newest message that the fake mailer holds for email. */
export function findResetCode({ mailer }: { mailer: FakeMailer }, email: string) {
  return mailer.messages.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
}

export function waitForResetCode(server: { mailer: FakeMailer }, email: string) {
  return waitUntil(`${email} receives a reset code`, () => findResetCode(server, email));
}
