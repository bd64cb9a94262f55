import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './start-test-server';
import { createFakeMediaProcessor } from '../../dev/server/fake-media-processor';

export type { TestServer };

/** Runs one server for the enclosing file or describe block, by default without ffmpeg. */
export function useTestServer(options?: TestServerOptions) {
  // beforeAll fills the object before any test or later hook reads it.
  const server = {} as TestServer;
  beforeAll(async () => {
    const services = { mediaProcessor: createFakeMediaProcessor(), ...options?.services };
    Object.assign(server, await startTestServer({ ...options, services }));
  });
  afterAll(() => server.stop?.());
  return server;
}
