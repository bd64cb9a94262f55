import { createReactionRoutes } from './reactions.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { assertPostVisible, lockVisiblePost } from './post-access';

export function createReactionsModule(context: ServerContext): ServerModule {
  return { routes: createReactionRoutes(context) };
}
