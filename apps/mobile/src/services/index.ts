import type { Services } from './services';

export type { Services };

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

/** Returns the services outside React, as in a store or a background task. */
export function getServices(): Services {
  if (!installedServices) throw new Error('getServices was called before installServices');
  return installedServices;
}

export function useServices(): Services {
  return getServices();
}
