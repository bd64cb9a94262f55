import { createAnalysis, deleteAnalysis, loadAnalysis } from './analysis.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createAnalysisRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('createAnalysis', async ({ userId, body }) => ({
      analysis: await createAnalysis(context, userId, body),
    })),
    defineRoute('getAnalysis', async ({ userId, params }) => ({
      analysis: await loadAnalysis(context, userId, params.id),
    })),
    defineRoute('deleteAnalysis', ({ userId, params }) =>
      deleteAnalysis(context, userId, params.id),
    ),
  ];
}
