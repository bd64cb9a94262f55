import type { Services } from './services';

export type { Services };

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

/** Returns the services of the entry point. They never change while the app runs. */
export function getServices(): Services {
  if (!installedServices) throw new Error('getServices was called before installServices');
  return installedServices;
}
