import { createAuthRoutes } from './auth.routes';
import { createResetCodeJobHandler } from './password-reset.service';
import { deleteExpiredSessions } from './sessions.queries';
import { disconnectEndedSessions } from './sessions.service';
import { MINUTE_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { deleteUserSessions } from './sessions.queries';
export { authenticateSession, disconnectSessions } from './sessions.service';

export function createAuthModule(context: ServerContext): ServerModule {
  return {
    routes: createAuthRoutes(context),
    jobHandlers: [createResetCodeJobHandler(context)],
    recurringJobs: [
      {
        name: 'expire_sessions',
        intervalMs: MINUTE_MS,
        run: () => deleteExpiredSessions(context.database.write, context.clock.now()),
      },
    ],
    apiProcessJobs: [
      {
        name: 'disconnect_ended_sessions',
        intervalMs: MINUTE_MS,
        run: () => disconnectEndedSessions(context),
      },
    ],
  };
}
