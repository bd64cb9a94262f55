import type { TokenAuthenticator } from './infra/access';
import type { ServerConfig } from './infra/config';
import type { ServerContext } from './infra/context';
import { createHttpApp } from './infra/http/create-http-app';
import { createRouter } from './infra/http/create-router';
import { createHttpServer, drainHttpServer, startListening } from './infra/http/http-server';
import { startJobWorkers } from './infra/jobs/job-workers';
import { startProcessJobs } from './infra/jobs/process-jobs';
import { startRecurringJobs } from './infra/jobs/recurring-jobs';
import type { ServerModule } from './infra/server-module';
import type { ServerServices } from './infra/services';
import { acceptSockets } from './infra/sockets/accept-sockets';
import { MODULE_FACTORIES } from './module-list';
import { authenticateSession } from './modules/auth';
import { createHealthModule } from './modules/health';
import { openContext } from './open-context';

export interface RunningServer {
  /** The address that the server is bound to. */
  url: string;
  context: ServerContext;
  modules: ServerModule[];
  /** Finishes running requests and jobs, then closes every connection. */
  stop(): Promise<void>;
}

/** Migrates the database and starts the parts of the server that config.roles names. */
export async function createServer(
  config: ServerConfig,
  services: ServerServices,
): Promise<RunningServer> {
  const { context, closeContext } = await openContext(config, services);
  const stopCallbacks: (() => unknown)[] = [closeContext];
  let stopPromise: Promise<void> | undefined;

  async function runStopCallbacks(): Promise<void> {
    for (const stopCallback of stopCallbacks.toReversed()) await stopCallback();
  }

  try {
    const healthModule = createHealthModule(context);
    const modules = [
      healthModule,
      ...MODULE_FACTORIES.map((createModule) => createModule(context)),
    ];
    for (const module of modules) {
      await module.start?.();
      stopCallbacks.push(() => module.stop?.());
    }

    if (config.roles.includes('worker')) {
      const jobHandlers = modules.flatMap((module) => module.jobHandlers ?? []);
      const recurringJobs = modules.flatMap((module) => module.recurringJobs ?? []);
      stopCallbacks.push(startJobWorkers(context, jobHandlers));
      stopCallbacks.push(startRecurringJobs(context, recurringJobs));
    }

    const hasApiRole = config.roles.includes('api');
    const authenticateToken: TokenAuthenticator = (token) => authenticateSession(context, token);
    const servedModules = hasApiRole
      ? [...modules, { rawRoutes: services.extraRoutes }]
      : [healthModule];
    const router = createRouter(servedModules, authenticateToken, context.rateLimiter);
    const httpServer = createHttpServer(createHttpApp(context, router));
    if (hasApiRole) {
      acceptSockets(context, httpServer, modules, authenticateToken);
      const processJobs = modules.flatMap((module) => module.apiProcessJobs ?? []);
      stopCallbacks.push(startProcessJobs(context.logger, processJobs));
    }
    const url = await startListening(httpServer, config);
    stopCallbacks.push(() => {
      // Closing the transports makes clients reconnect, which a socket.io disconnect does not.
      if (hasApiRole) context.io.engine.close();
      return drainHttpServer(httpServer);
    });

    context.logger.info({ url, roles: config.roles }, 'Server started');
    return { url, context, modules, stop: () => (stopPromise ??= runStopCallbacks()) };
  } catch (error) {
    await runStopCallbacks();
    throw error;
  }
}
