import { constants, open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { type ObjectStorage, StorageUnavailableError } from './object-storage';

/** Reads an object that a database row refers to, so its absence is a fault of the store. */
export async function readRequiredObject(storage: ObjectStorage, key: string): Promise<Readable> {
  const content = await storage.readObject(key);
  if (!content) throw new StorageUnavailableError(`Storage has no object ${key}`);
  return content;
}

/** Writes the object into filePath at offsetBytes, and keeps the file's other bytes. */
export async function downloadObject(
  storage: ObjectStorage,
  key: string,
  filePath: string,
  offsetBytes = 0,
): Promise<void> {
  const handle = await open(filePath, constants.O_WRONLY | constants.O_CREAT);
  try {
    const content = await readRequiredObject(storage, key);
    await pipeline(content, handle.createWriteStream({ start: offsetBytes }));
  } finally {
    await handle.close();
  }
}
