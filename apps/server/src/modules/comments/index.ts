import { createCommentRoutes } from './comments.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { removeComment } from './comments.service';

export function createCommentsModule(context: ServerContext): ServerModule {
  return { routes: createCommentRoutes(context) };
}
