import { createReportRoutes } from './reports.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { type OpenReport, resolveReports, selectOpenReports } from './reports.queries';
export { loadReportTarget } from './reports.service';

export function createReportsModule(context: ServerContext): ServerModule {
  return { routes: createReportRoutes(context) };
}
