import { exitWithError, readEnvironment, stopOnSignals } from '@riffcue/server';

import { startDevServer } from './start-dev-server';

const server = await startDevServer(readEnvironment()).catch(exitWithError);
stopOnSignals(server.stop);
