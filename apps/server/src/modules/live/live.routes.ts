import { listViewers, removeViewer } from './audience.service';
import { listLiveSessions, loadSummary } from './sessions.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createLiveRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('listLiveSessions', ({ userId, query }) =>
      listLiveSessions(context, userId, query.scope === 'following'),
    ),
    defineRoute('getLiveSummary', async ({ userId, params }) => ({
      summary: await loadSummary(context, { sessionId: params.id, userId }),
    })),
    defineRoute('listLiveViewers', ({ userId, params, query }) =>
      listViewers(context, { sessionId: params.id, userId }, query.cursor),
    ),
    defineRoute('removeLiveViewer', ({ userId, params }) =>
      removeViewer(context, { sessionId: params.id, userId }, params.userId),
    ),
  ];
}
