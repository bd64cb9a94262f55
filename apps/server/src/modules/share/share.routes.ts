import { idSchema } from '@riffcue/contracts';

import { renderSharePage, type SharedResource } from './share-page';
import type { RawRoute } from '../../infra/http/route';

export function createShareRoute(resource: SharedResource): RawRoute {
  return {
    methods: ['GET'],
    path: `/share/${resource}/:id`,
    access: 'public',
    handle: (request, response) => {
      const id = idSchema.safeParse(request.params.id).data;
      if (id) response.type('html').send(renderSharePage(resource, id));
      else response.status(404).type('text').send('This link is incomplete. Ask for it again.');
    },
  };
}
