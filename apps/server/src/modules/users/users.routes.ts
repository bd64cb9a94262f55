import { deleteAvatar, updateAvatar } from './avatar.service';
import { updateProfile } from './profile.service';
import { isHandleAvailable } from './users.queries';
import { loadCurrentUser, loadUser } from './users.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createUserRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('getCurrentUser', async ({ userId }) => ({
      user: await loadCurrentUser(context, userId),
    })),
    defineRoute('getUser', async ({ userId, params }) => ({
      user: await loadUser(context, userId, params.id),
    })),
    defineRoute('checkHandle', async ({ userId, query }) => ({
      isAvailable: await isHandleAvailable(context.database.read, userId, query.handle),
    })),
    defineRoute('updateProfile', async ({ userId, body }) => ({
      user: await updateProfile(context, userId, body),
    })),
    defineRoute('updateAvatar', async ({ userId, body }) => ({
      user: await updateAvatar(context, userId, body.imageBase64),
    })),
    defineRoute('deleteAvatar', async ({ userId }) => ({
      user: await deleteAvatar(context, userId),
    })),
  ];
}
