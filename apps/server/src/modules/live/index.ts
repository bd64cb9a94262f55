import { createLiveRoutes } from './live.routes';
import { createLiveSocketHandlers } from './live.sockets';
import { createPresenceRegistry } from './presence-registry';
import { openRelayConnection, type RelayConnection } from './relay-connection';
import { reconcileSessions } from './session-monitor';
import { createSignallingRoutes } from './signalling.routes';
import type { GetRelay } from './signalling.service';
import { ApiError } from '../../infra/api-error';
import { DAY_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import { createRetentionJob } from '../../infra/jobs/retention-job';
import type { ServerModule } from '../../infra/server-module';

export { endHostSession } from './sessions.service';

const MONITOR_INTERVAL_MS = 400;
const PRESENCE_RENEWAL_INTERVAL_MS = 2000;

export function createLiveModule(context: ServerContext): ServerModule {
  const presences = createPresenceRegistry(context);

  let relay: RelayConnection | undefined;

  const getRelay: GetRelay = () => {
    if (relay) return relay.client;
    throw new ApiError('service_unavailable', 'SERVER_ROLES lacks relay and RELAY_URL is not set');
  };

  return {
    routes: createLiveRoutes(context),
    rawRoutes: createSignallingRoutes(context, getRelay),
    socketHandlers: createLiveSocketHandlers(context, presences, getRelay),
    onSocketConnection(socket) {
      socket.on('disconnect', () =>
        presences
          .leave(socket)
          .catch((error) => context.logger.warn({ error }, 'Presence deletion failed')),
      );
    },
    recurringJobs: [
      createRetentionJob(context, {
        tableName: 'live_sessions',
        columnName: 'ended_at',
        retentionMs: 30 * DAY_MS,
        batchSize: 1,
      }),
    ],
    apiProcessJobs: [
      {
        name: 'renew_live_presences',
        intervalMs: PRESENCE_RENEWAL_INTERVAL_MS,
        run: () => presences.renewAll(),
      },
      {
        name: 'reconcile_live_sessions',
        intervalMs: MONITOR_INTERVAL_MS,
        async run() {
          if (relay) await reconcileSessions(context, relay.client);
        },
      },
    ],
    async start() {
      relay = await openRelayConnection(context);
    },
    async stop() {
      await Promise.all([presences.waitForWrites(), relay?.stop?.()]);
    },
  };
}
