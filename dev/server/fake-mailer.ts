import type { Mailer, MailMessage } from '@riffcue/server';

export interface FakeMailer extends Mailer {
  /** Every message sent, oldest first. */
  messages: MailMessage[];
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
  };
}
