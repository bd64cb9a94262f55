import type { ServerContext } from '../../infra/context';
import { pingDatabase } from '../../infra/database/database.queries';
import type { RawRoute } from '../../infra/http/route';

/** `/health` is the readiness check and `/health/live` the liveness check. Every role serves both. */
export function createHealthRoutes({ database }: ServerContext): RawRoute[] {
  return [
    {
      methods: ['GET'],
      path: '/health',
      access: 'public',
      async handle(_request, response) {
        await pingDatabase(database.read);
        response.json({ status: 'ready' });
      },
    },
    {
      methods: ['GET'],
      path: '/health/live',
      access: 'public',
      handle: (_request, response) => response.json({ status: 'live' }),
    },
  ];
}
