import { exitWithError } from './startup-error';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** On SIGINT or SIGTERM, awaits stopServer and exits. */
export function stopOnSignals(stopServer: () => Promise<void>): void {
  function shutDown(): void {
    const timeoutError = new Error(
      `Shutdown exceeded SHUTDOWN_TIMEOUT_MS (${SHUTDOWN_TIMEOUT_MS})`,
    );
    setTimeout(() => exitWithError(timeoutError), SHUTDOWN_TIMEOUT_MS);
    stopServer().then(() => process.exit(0), exitWithError);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}
