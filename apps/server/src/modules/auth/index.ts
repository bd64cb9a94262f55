import { createAuthRoutes } from './auth.routes';
import { createResetCodeJobHandler } from './password-reset.service';
import { disconnectEndedSessions } from './sessions.service';
import { MINUTE_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import { createRetentionJob } from '../../infra/jobs/retention-job';
import type { ServerModule } from '../../infra/server-module';

export { deleteUserSessions } from './sessions.queries';
export { authenticateSession, disconnectSessions } from './sessions.service';

export function createAuthModule(context: ServerContext): ServerModule {
  return {
    routes: createAuthRoutes(context),
    jobHandlers: [createResetCodeJobHandler(context)],
    recurringJobs: ['sessions', 'password_resets'].map((tableName) =>
      createRetentionJob(context, { tableName, columnName: 'expires_at', retentionMs: 0 }),
    ),
    apiProcessJobs: [
      {
        name: 'disconnect_ended_sessions',
        intervalMs: MINUTE_MS,
        run: () => disconnectEndedSessions(context),
      },
    ],
  };
}
