import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from './mailer';

test('delivers a message with the credentials in smtpUrl', async () => {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username}:${password}` }),
    async onData(stream, { user, envelope }, callback) {
      deliveries.push({ user, recipient: envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');

  const smtpUrl = `smtp://riffcue:p%40ss@127.0.0.1:${listener.address().port}`;
  const mailer = createSmtpMailer(smtpUrl, 'Riffcue <no-reply@example.com>');
  await mailer.sendMail({ to: 'cat@example.com', subject: 'Reset', text: 'Your code is 123456' });

  expect(deliveries).toEqual([
    {
      user: 'riffcue:p@ss',
      recipient: 'cat@example.com',
      source: expect.stringMatching(/From: Riffcue <no-reply@example.com>.*Your code is 123456/s),
    },
  ]);
});
