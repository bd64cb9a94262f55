import { createReport } from './reports.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createReportRoutes(context: ServerContext): Route[] {
  return [defineRoute('createReport', ({ userId, body }) => createReport(context, userId, body))];
}
