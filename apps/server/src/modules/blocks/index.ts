import { createBlockRoutes } from './blocks.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export function createBlocksModule(context: ServerContext): ServerModule {
  return { routes: createBlockRoutes(context) };
}
