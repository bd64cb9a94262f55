import { createExploreRoutes } from './explore.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export function createExploreModule(context: ServerContext): ServerModule {
  return { routes: createExploreRoutes(context) };
}
