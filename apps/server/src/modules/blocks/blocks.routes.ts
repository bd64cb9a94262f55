import { deleteBlock } from './blocks.queries';
import { blockUser, listBlockedUsers } from './blocks.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createBlockRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('blockUser', ({ userId, params }) => blockUser(context, userId, params.id)),
    defineRoute('unblockUser', ({ userId, params }) =>
      deleteBlock(context.database.write, userId, params.id),
    ),
    defineRoute('listBlockedUsers', ({ userId, query }) =>
      listBlockedUsers(context, userId, query.cursor),
    ),
  ];
}
