import { createAnalysisHandler } from './analysis.jobs';
import { createAnalysisRoutes } from './analysis.routes';
import type { ServerContext } from '../../infra/context';
import { createRetentionJob } from '../../infra/jobs/retention-job';
import type { ServerModule } from '../../infra/server-module';

export function createAnalysisModule(context: ServerContext): ServerModule {
  return {
    routes: createAnalysisRoutes(context),
    jobHandlers: [createAnalysisHandler(context)],
    recurringJobs: [
      createRetentionJob(context, {
        tableName: 'analyses',
        columnName: 'expires_at',
        retentionMs: 0,
      }),
    ],
  };
}
