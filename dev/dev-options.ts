import { createRequire } from 'node:module';

import { type Environment, StartupError } from '@riffcue/server';
import type * as LanNetwork from 'lan-network';
import { z } from 'zod';

// The package exports only a `require` entry.
const { lanNetwork }: typeof LanNetwork = createRequire(import.meta.url)('lan-network');

interface DevOptions {
  isLan: boolean;
  /** The address at which the app reaches this computer. */
  host: string;
  metroPort: number;
}

const metroPortSchema = z.coerce.number().int().min(1).max(65_535).default(8081);

/** Returns the address that Metro advertises: that of the default route, not a VM's or container's. */
async function findLanAddress(): Promise<string> {
  const { address, internal } = await lanNetwork({ noDhcp: true });
  if (!internal) return address;
  throw new StartupError(
    '--lan found no network address. Connect this computer to the phone’s network.',
  );
}

export async function readDevOptions(
  commandArguments: string[],
  environment: Environment,
): Promise<DevOptions> {
  if (commandArguments.some((argument) => argument !== '--lan')) {
    throw new StartupError('Usage: npm run dev [-- --lan]');
  }
  const metroPort = metroPortSchema.safeParse(environment.METRO_PORT).data;
  if (!metroPort) throw new StartupError('METRO_PORT must be a port number from 1 to 65535.');
  const isLan = commandArguments.includes('--lan');
  return { isLan, metroPort, host: isLan ? await findLanAddress() : '127.0.0.1' };
}
