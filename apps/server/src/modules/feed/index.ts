import { createFeedRecurringJobs } from './feed.jobs';
import { createFeedRoutes } from './feed.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export function createFeedModule(context: ServerContext): ServerModule {
  return { routes: createFeedRoutes(context), recurringJobs: createFeedRecurringJobs(context) };
}
