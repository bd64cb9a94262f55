import { ApiError } from './infra/api-error';
import { parseConfig, readEnvironment } from './infra/config';
import { exitWithError } from './infra/startup-error';
import { parseOperatorCommand } from './modules/moderation';
import { openContext } from './open-context';
import { createProductionServices } from './production-services';

try {
  const runCommand = parseOperatorCommand(process.argv.slice(2));
  const config = parseConfig(readEnvironment());
  const { context, closeContext } = await openContext(config, createProductionServices(config));
  console.log(await runCommand(context).finally(closeContext));
} catch (error) {
  exitWithError(error instanceof ApiError ? error.message : error);
}
