import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export type ObjectBody = Buffer | { filePath: string };

/** A store of immutable objects. Each method rejects with StorageUnavailableError on a fault. */
export interface ObjectStorage {
  /** Atomic and durable: a reader sees the whole object or none of it. */
  writeObject(key: string, body: ObjectBody): Promise<void>;
  /** Resolves to null when key does not exist. */
  readObject(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Resolves to the size in bytes, or to null when key does not exist. */
  getObjectSize(key: string): Promise<number | null>;
  /** Succeeds when key does not exist. */
  deleteObject(key: string): Promise<void>;
  /** Deletes every object whose key starts with `${prefix}/`. */
  deletePrefix(prefix: string): Promise<void>;
  checkHealth(): Promise<void>;
  close(): void;
}

/** The store is full, unreachable or refuses the operation. */
export class StorageUnavailableError extends Error {
  override readonly name = 'StorageUnavailableError';
}

/** Runs operation and rethrows its failure as a StorageUnavailableError that names description. */
export async function runStorageOperation<Result>(
  description: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new StorageUnavailableError(`Storage failed to ${description}`, { cause: error });
  }
}
