import { createAnalysisHandler } from './analysis.jobs';
import { deleteExpiredAnalyses } from './analysis.queries';
import { createAnalysisRoutes } from './analysis.routes';
import { MINUTE_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

const EXPIRY_INTERVAL_MS = 10 * MINUTE_MS;

export function createAnalysisModule(context: ServerContext): ServerModule {
  return {
    routes: createAnalysisRoutes(context),
    jobHandlers: [createAnalysisHandler(context)],
    recurringJobs: [
      {
        name: 'expire_analyses',
        intervalMs: EXPIRY_INTERVAL_MS,
        run: () => deleteExpiredAnalyses(context.database.write, context.clock.now()),
      },
    ],
  };
}
