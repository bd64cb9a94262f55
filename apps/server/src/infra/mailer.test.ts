import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';

import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './mailer';

const MESSAGE = { to: 'cat@example.com', subject: 'Reset', text: 'Your code is 123456' };

/** Returns a mailer for a local SMTP server that has handlers. */
async function createTestMailer(handlers) {
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username}:${password}` }),
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');

  const smtpUrl = `smtp://riffcue:p%40ss@127.0.0.1:${listener.address().port}`;
  return createSmtpMailer(smtpUrl, 'Riffcue <no-reply@example.com>');
}

it('delivers a message with the credentials in smtpUrl', async () => {
  const deliveries = [];
  const mailer = await createTestMailer({
    async onData(stream, { user, envelope }, callback) {
      deliveries.push({ user, recipient: envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  });
  await mailer.sendMail(MESSAGE);

  expect(deliveries).toEqual([
    {
      user: 'riffcue:p@ss',
      recipient: 'cat@example.com',
      source: expect.stringMatching(/From: Riffcue <no-reply@example.com>.*Your code is 123456/s),
    },
  ]);
});

it('reports a refusal without the address of the recipient', async () => {
  const mailer = await createTestMailer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> is unknown`)),
  });
  const error = await mailer.sendMail(MESSAGE).catch((rejection) => rejection);

  expect(error.message).toContain('550 <address> is unknown');
  expect(inspect(error)).not.toContain(MESSAGE.to);
});
