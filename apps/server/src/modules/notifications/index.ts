import { createDeliveryJobHandlers } from './delivery.jobs';
import { createNotificationRoutes } from './notifications.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { createNotification, enqueueLiveNotifications } from './delivery.jobs';
export { deleteCommentNotification } from './notifications.queries';

export function createNotificationsModule(context: ServerContext): ServerModule {
  return {
    routes: createNotificationRoutes(context),
    jobHandlers: createDeliveryJobHandlers(context),
  };
}
