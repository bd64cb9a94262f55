import { requestAccountDeletion } from './account-deletion';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createAccountRoutes(context: ServerContext): Route[] {
  return [defineRoute('deleteAccount', ({ userId }) => requestAccountDeletion(context, userId))];
}
