/** A missing prerequisite or invalid setting. Its message tells the operator what to do. */
export class StartupError extends Error {}

/** Prints error, without a stack trace for a StartupError, and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
