import { createAuthRoutes } from './auth.routes';
import { revokeExpiredSessions } from './sessions.service';
import { MINUTE_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { authenticateSession } from './sessions.service';

export function createAuthModule(context: ServerContext): ServerModule {
  return {
    routes: createAuthRoutes(context),
    recurringJobs: [
      { name: 'expire_sessions', intervalMs: MINUTE_MS, run: () => revokeExpiredSessions(context) },
    ],
  };
}
