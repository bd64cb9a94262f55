import { expect, test, vi } from 'vitest';

import { startTestServer } from '../support/start-test-server';

test('publishes the closing message of the socket adapter before the pools close', async () => {
  const server = await startTestServer({ environment: { SERVER_ROLES: 'api' } });
  const publishMessage = vi.spyOn(server.context.io.sockets.adapter, 'doPublish');

  await server.stop();

  expect(publishMessage.mock.settledResults.at(-1)?.type).toBe('fulfilled');
});
