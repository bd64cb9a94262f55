import type { ServerConfig } from './infra/config';
import type { ServerContext } from './infra/context';
import { createDatabase } from './infra/database/database';
import { createRateLimiter } from './infra/rate-limit/rate-limiter';
import type { ServerServices } from './infra/services';
import { createSocketServer } from './infra/sockets/socket-server';
import { createMediaUrlSigner } from './infra/storage';
import { migrateDatabase } from './migrate-database';

/** Migrates the database and opens the connections that modules use. */
export async function openContext(
  config: ServerConfig,
  services: ServerServices,
): Promise<{ context: ServerContext; closeContext(): Promise<void> }> {
  await migrateDatabase(config.databaseUrl, services.logger);
  const database = createDatabase(config, services.logger);
  const socketServer = await createSocketServer(database, services.logger);
  const rateLimiter = createRateLimiter(
    database.write,
    services.rateLimitRules,
    config.signingSecret,
  );
  const mediaUrlSigner = createMediaUrlSigner(config, () => services.clock.now().getTime());
  return {
    context: { ...services, config, database, io: socketServer.io, mediaUrlSigner, rateLimiter },
    async closeContext() {
      await socketServer.close();
      await database.close();
      services.storage.close();
    },
  };
}
