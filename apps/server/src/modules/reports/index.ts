import { createReportRoutes } from './reports.routes';
import { DAY_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import { createRetentionJob } from '../../infra/jobs/retention-job';
import type { ServerModule } from '../../infra/server-module';

export { type OpenReport, resolveReports, selectOpenReports } from './reports.queries';
export { loadReportTarget } from './reports.service';

export function createReportsModule(context: ServerContext): ServerModule {
  return {
    routes: createReportRoutes(context),
    recurringJobs: [
      createRetentionJob(context, {
        tableName: 'reports',
        columnName: 'resolved_at',
        retentionMs: 365 * DAY_MS,
      }),
    ],
  };
}
