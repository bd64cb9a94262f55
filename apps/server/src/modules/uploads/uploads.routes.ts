import { idParamsSchema } from '@riffcue/contracts';
import type { Server as TusServer } from '@tus/server';

import { selectUpload } from './uploads.queries';
import { createUpload, deleteUpload, getUploadUrl, UPLOADS_PATH } from './uploads.service';
import { createNotFoundError, parseInput } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type RawRoute, type Route } from '../../infra/http/route';

export function createUploadRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('createUpload', async ({ userId, body }) => {
      const { id } = await context.database.runTransaction((transaction) =>
        createUpload(context, transaction, userId, body.fileSizeBytes),
      );
      return { uploadId: id, uploadUrl: getUploadUrl(context, id) };
    }),
    defineRoute('deleteUpload', ({ userId, params }) => deleteUpload(context, userId, params.id)),
  ];
}

export function createTusRoute({ database }: ServerContext, tusServer: TusServer): RawRoute {
  return {
    methods: ['HEAD', 'PATCH'],
    path: `${UPLOADS_PATH}/:id`,
    access: 'profile',
    async handle(request, response, { userId }) {
      const { id } = parseInput(idParamsSchema, request.params, 'params');
      const upload = await selectUpload(database.read, id);
      if (upload?.ownerId !== userId) throw createNotFoundError('Upload', id);
      // tus takes the id from the end of the URL, where a query string could name another upload.
      request.url = request.originalUrl = `${UPLOADS_PATH}/${id}`;
      await tusServer.handle(request, response);
    },
  };
}
