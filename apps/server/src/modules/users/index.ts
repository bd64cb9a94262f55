import { createUserRoutes } from './users.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export {
  assertUserVisible,
  joinUserSummaries,
  loadCurrentUser,
  loadUserPage,
  loadUserSummaries,
} from './users.service';

export function createUsersModule(context: ServerContext): ServerModule {
  return { routes: createUserRoutes(context) };
}
