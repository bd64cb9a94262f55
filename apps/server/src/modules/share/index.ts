import { createShareRoute } from './share.routes';
import type { ServerModule } from '../../infra/server-module';

export function createShareModule(): ServerModule {
  return { rawRoutes: [createShareRoute('posts'), createShareRoute('users')] };
}
