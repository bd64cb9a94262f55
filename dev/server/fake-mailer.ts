import type { Mailer, MailMessage, RawRoute } from '@riffcue/server';

export interface FakeMailer extends Mailer {
  /** Every message sent, oldest first. */
  messages: MailMessage[];
  /** `GET /dev/mail?to=<address>` returns the messages of one recipient, oldest first. */
  inboxRoute: RawRoute;
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
    inboxRoute: {
      methods: ['GET'],
      path: '/dev/mail',
      access: 'public',
      handle: (request, response) =>
        response.json(messages.filter(({ to }) => to === request.query.to)),
    },
  };
}
