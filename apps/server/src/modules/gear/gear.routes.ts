import { selectGearSuggestions } from './gear.queries';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createGearRoutes({ database }: ServerContext): Route[] {
  return [
    defineRoute('suggestGearNames', async ({ userId, query }) => ({
      items: await selectGearSuggestions(database.read, userId, query.q, query.type),
      nextCursor: null,
    })),
  ];
}
