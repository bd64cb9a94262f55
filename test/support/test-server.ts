import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './start-test-server';

export type { TestServer };

/** Runs one server for the enclosing file or describe block. */
export function useTestServer(options?: TestServerOptions) {
  // beforeAll fills the object before any test or later hook reads it.
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop?.());
  return server;
}
