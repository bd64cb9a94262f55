import { createFollowRoutes } from './follows.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export function createFollowsModule(context: ServerContext): ServerModule {
  return { routes: createFollowRoutes(context) };
}
