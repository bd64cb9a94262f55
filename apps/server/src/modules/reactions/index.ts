import { createReactionRoutes } from './reactions.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export function createReactionsModule(context: ServerContext): ServerModule {
  return { routes: createReactionRoutes(context) };
}
