import { createServer } from './create-server';
import { parseConfig, readEnvironment } from './infra/config';
import { stopOnSignals } from './infra/shutdown';
import { exitWithError } from './infra/startup-error';
import { createProductionServices } from './production-services';

try {
  const config = parseConfig(readEnvironment());
  const server = await createServer(config, createProductionServices(config));
  stopOnSignals(server.stop);
} catch (error) {
  exitWithError(error);
}
