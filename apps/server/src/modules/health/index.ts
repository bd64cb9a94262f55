import { createHealthRoutes } from './health.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export function createHealthModule(context: ServerContext): ServerModule {
  return { rawRoutes: createHealthRoutes(context) };
}
