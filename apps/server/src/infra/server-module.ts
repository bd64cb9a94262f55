import type { RawRoute, Route } from './http/route';
import type { JobHandler, RecurringJob } from './jobs/job';
import type { SocketHandler } from './sockets/socket-handler';
import type { ClientSocket } from './sockets/socket-types';

/** Routes and sockets are served with the `api` role, and jobs run with the `worker` role. */
export interface ServerModule {
  routes?: Route[];
  rawRoutes?: RawRoute[];
  socketHandlers?: SocketHandler[];
  onSocketConnection?: (socket: ClientSocket) => void;
  jobHandlers?: JobHandler[];
  recurringJobs?: RecurringJob[];
  /** Runs with every role, after the migrations and before any request or job. */
  start?: () => Promise<void> | void;
  /** Runs after the last request and job, while the database is still open. */
  stop?: () => Promise<void> | void;
}
