import { constants, createReadStream } from 'node:fs';
import { access, mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ObjectBody, type ObjectStorage, runStorageOperation } from './object-storage';

const COPY_BUFFER_SIZE_BYTES = 1024 * 1024;

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function writeFileAtomically(filePath: string, body: ObjectBody): Promise<void> {
  // The name is fixed so that a retry overwrites what a killed process left.
  const partialPath = `${filePath}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  const handle = await open(partialPath, 'w');
  try {
    const content = Buffer.isBuffer(body)
      ? body
      : createReadStream(body.filePath, { highWaterMark: COPY_BUFFER_SIZE_BYTES });
    await writeFile(handle, content);
    await handle.sync();
    await rename(partialPath, filePath);
  } catch (error) {
    await rm(partialPath, { force: true });
    throw error;
  } finally {
    await handle.close();
  }
  await syncDirectory(path.dirname(filePath));
}

/** Stores each object as a file under rootDirectory, which several processes may share. */
export function createDirectoryStorage(rootDirectory: string): ObjectStorage {
  const resolvePath = (key: string): string => path.join(rootDirectory, key);

  return {
    writeObject: (key, body) =>
      runStorageOperation(`write ${key}`, () => writeFileAtomically(resolvePath(key), body)),

    readObject: (key, range) =>
      runStorageOperation(`read ${key}`, async () => {
        const handle = await open(resolvePath(key)).catch(ignoreMissingFile);
        return handle?.createReadStream(range) ?? null;
      }),

    getObjectSize: (key) =>
      runStorageOperation(`stat ${key}`, async () => {
        const stats = await stat(resolvePath(key)).catch(ignoreMissingFile);
        return stats?.size ?? null;
      }),

    deleteObject: (key) =>
      runStorageOperation(`delete ${key}`, () => rm(resolvePath(key), { force: true })),

    deletePrefix: (prefix) =>
      runStorageOperation(`delete ${prefix}/`, () =>
        rm(resolvePath(prefix), { force: true, recursive: true, maxRetries: 3 }),
      ),

    checkHealth: () =>
      runStorageOperation(`access the directory ${rootDirectory}`, async () => {
        await mkdir(rootDirectory, { recursive: true });
        await access(rootDirectory, constants.W_OK);
      }),

    close: () => undefined,
  };
}
