import type { ServerContext } from './infra/context';
import type { ServerModule } from './infra/server-module';
import { createAuthModule } from './modules/auth';

export const MODULE_FACTORIES: ((context: ServerContext) => ServerModule)[] = [
  // Modules start in this order and stop in the reverse order.
  createAuthModule,
];
