import { createReport } from './reports.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute } from '../../infra/http/route';
import type { ServerModule } from '../../infra/server-module';

export { type OpenReport, resolveReports, selectOpenReports } from './reports.queries';
export { loadReportTarget } from './reports.service';

export function createReportsModule(context: ServerContext): ServerModule {
  return {
    routes: [
      defineRoute('createReport', ({ userId, body }) => createReport(context, userId, body)),
    ],
  };
}
