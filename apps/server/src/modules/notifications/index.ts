import { createDeliveryJobHandlers } from './delivery.jobs';
import { createNotificationRoutes } from './notifications.routes';
import { DAY_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import { createRetentionJob } from '../../infra/jobs/retention-job';
import type { ServerModule } from '../../infra/server-module';

export { createNotification, enqueueLiveNotifications } from './delivery.jobs';
export { deleteCommentNotification } from './notifications.queries';

export function createNotificationsModule(context: ServerContext): ServerModule {
  return {
    routes: createNotificationRoutes(context),
    jobHandlers: createDeliveryJobHandlers(context),
    recurringJobs: [
      createRetentionJob(context, {
        tableName: 'notifications',
        columnName: 'created_at',
        retentionMs: 90 * DAY_MS,
      }),
    ],
  };
}
