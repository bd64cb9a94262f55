import { createAccountDeletionHandler, requestAccountDeletion } from './account-deletion';
import type { ServerContext } from '../../infra/context';
import { defineRoute } from '../../infra/http/route';
import type { ServerModule } from '../../infra/server-module';

export { requestAccountDeletion };
export { loadUserIdByHandle, suspendAccount, unsuspendAccount } from './account-suspension';

export function createAccountsModule(context: ServerContext): ServerModule {
  return {
    routes: [defineRoute('deleteAccount', ({ userId }) => requestAccountDeletion(context, userId))],
    jobHandlers: [createAccountDeletionHandler(context)],
  };
}
