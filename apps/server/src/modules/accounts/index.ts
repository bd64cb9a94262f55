import { createAccountDeletionHandler } from './account-deletion';
import { createAccountRoutes } from './accounts.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { requestAccountDeletion } from './account-deletion';
export { loadUserIdByHandle, suspendAccount, unsuspendAccount } from './account-suspension';

export function createAccountsModule(context: ServerContext): ServerModule {
  return {
    routes: createAccountRoutes(context),
    jobHandlers: [createAccountDeletionHandler(context)],
  };
}
