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
  /** Each runs in one worker process at a time. */
  recurringJobs?: RecurringJob[];
  /** Each runs in every process with the `api` role, for the state that a process holds. */
  apiProcessJobs?: RecurringJob[];
  /** Runs with every role, after the migrations and before any request or job. */
  start?: () => Promise<void> | void;
  /** Runs after the last request and job, while the database is still open. */
  stop?: () => Promise<void> | void;
}
