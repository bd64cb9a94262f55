import { createLiveRoutes } from './live.routes';
import { createLiveSocketHandlers } from './live.sockets';
import { createPresenceRegistry } from './presence-registry';
import { openRelayConnection, type RelayConnection } from './relay-connection';
import { reconcileSessions } from './session-monitor';
import { createSignallingRoutes } from './signalling.routes';
import type { GetRelay } from './signalling.service';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { runIntervalLoop } from '../../infra/jobs/interval-loop';
import type { ServerModule } from '../../infra/server-module';

export { endHostSession } from './sessions.service';

const MONITOR_INTERVAL_MS = 400;
const PRESENCE_RENEWAL_INTERVAL_MS = 2000;

export function createLiveModule(context: ServerContext): ServerModule {
  const presences = createPresenceRegistry(context);
  const controller = new AbortController();
  const loops: Promise<void>[] = [];
  let relay: RelayConnection | undefined;

  const logFailure = (error: unknown): void => context.logger.warn({ error }, 'Live task failed');

  function startLoop(intervalMs: number, runTask: () => Promise<void>): void {
    let isFailing = false;
    const loop = runIntervalLoop(intervalMs, controller.signal, async () => {
      try {
        await runTask();
        isFailing = false;
      } catch (error) {
        // An outage is logged once, not at every interval.
        if (!isFailing) logFailure(error);
        isFailing = true;
      }
    });
    loops.push(loop);
  }

  const getRelay: GetRelay = () => {
    if (relay) return relay.client;
    throw new ApiError('service_unavailable', 'SERVER_ROLES lacks relay and RELAY_URL is not set');
  };

  return {
    routes: createLiveRoutes(context),
    rawRoutes: createSignallingRoutes(context, getRelay),
    socketHandlers: createLiveSocketHandlers(context, presences, getRelay),
    onSocketConnection(socket) {
      socket.on('disconnect', () => presences.leave(socket).catch(logFailure));
    },
    async start() {
      relay = await openRelayConnection(context);
      if (!context.config.roles.includes('api')) return;
      startLoop(PRESENCE_RENEWAL_INTERVAL_MS, () => presences.renewAll());
      if (relay) startLoop(MONITOR_INTERVAL_MS, () => reconcileSessions(context, getRelay()));
    },
    async stop() {
      controller.abort();
      await Promise.all(loops);
      await relay?.stop?.();
    },
  };
}
