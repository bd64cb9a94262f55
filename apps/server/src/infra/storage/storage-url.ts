import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { createDirectoryStorage } from './directory-storage';
import type { ObjectStorage } from './object-storage';
import { createS3Storage } from './s3-storage';

const FORMAT_MESSAGE = 'must be file:///absolute/directory or s3://bucket';

export const storageUrlSchema = z
  .url({ error: FORMAT_MESSAGE, abort: true })
  .regex(/^(file:\/\/\/|s3:\/\/)[^/?]/, FORMAT_MESSAGE);

/** storageUrl is a value that storageUrlSchema accepts. */
export function createObjectStorage(storageUrl: string): ObjectStorage {
  const url = new URL(storageUrl);
  return url.protocol === 's3:' ? createS3Storage(url) : createDirectoryStorage(fileURLToPath(url));
}
