import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Environment, readEnvironment } from '@riffcue/server';
import express from 'express';

import { WEB_EXPORT_DIRECTORY } from './web-export';
import { startDevServer } from '../../../dev/server/start-dev-server';
import { findFreePort } from '../free-port';
import { createTestDatabase } from '../test-database';

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;

async function serveWebExport(apiUrl: string) {
  const template = await readFile(path.join(WEB_EXPORT_DIRECTORY, 'index.html'), 'utf8');
  const html = template.replace('</head>', `<meta name="api-url" content="${apiUrl}"></head>`);
  const port = await findFreePort();
  const server = express()
    .use(express.static(WEB_EXPORT_DIRECTORY, { index: false }))
    .use((_request, response) => response.send(html))
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}

/** Starts the dev server at `url`, on an empty database, and serves the web export at `appUrl`. */
export async function startAppServer(environment: Environment = {}) {
  const database = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'riffcue-test-'));

  async function removeData() {
    await database.drop();
    await rm(storageDirectory, { recursive: true, force: true });
  }

  const server = await startDevServer({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    FFMPEG_PATH: readEnvironment().FFMPEG_PATH,
    PORT: String(await findFreePort()),
    LIVE_UDP_PORT: '0',
    STORAGE_URL: pathToFileURL(storageDirectory).href,
    ...environment,
  }).catch(async (error) => {
    await removeData();
    throw error;
  });
  const webServer = await serveWebExport(server.url);

  return {
    ...server,
    appUrl: webServer.url,
    storageDirectory,
    async stop() {
      webServer.stop();
      await server.stop();
      await removeData();
    },
  };
}
