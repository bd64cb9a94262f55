import { createGearRoutes } from './gear.routes';
import type { ServerContext } from '../../infra/context';
import type { ServerModule } from '../../infra/server-module';

export { replaceProfileGear } from './gear.service';

export function createGearModule(context: ServerContext): ServerModule {
  return { routes: createGearRoutes(context) };
}
