import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { NoSuchKey, NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';

import { type ObjectBody, type ObjectStorage, runStorageOperation } from './object-storage';

const CONNECTION_TIMEOUT_MS = 3_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** Bounds a request without a body, retries included, to less than the app's request timeout. */
const METADATA_TIMEOUT_MS = 8_000;

export function createS3Client({ username, password, searchParams }: URL): S3 {
  const endpoint = searchParams.get('endpoint') ?? undefined;
  return new S3({
    endpoint,
    forcePathStyle: endpoint !== undefined,
    region: searchParams.get('region') ?? 'us-east-1',
    credentials: username
      ? { accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password) }
      : undefined,
    // Several S3-compatible stores reject the SDK's optional trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      // Each media response holds a socket, so the default of 50 would queue the 51st viewer.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

function ignoreMissingObject(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound) return null;
  throw error;
}

function createMetadataRequestOptions(): { abortSignal: AbortSignal } {
  return { abortSignal: AbortSignal.timeout(METADATA_TIMEOUT_MS) };
}

/** storageUrl has the form `s3://[key:secret@]bucket[/prefix][?endpoint=URL&region=NAME]`. */
export function createS3Storage(storageUrl: URL): ObjectStorage {
  const client = createS3Client(storageUrl);
  const Bucket = storageUrl.hostname;
  const rootSegments = decodeURIComponent(storageUrl.pathname).split('/').filter(Boolean);
  const resolveKey = (key: string): string => [...rootSegments, key].join('/');

  /** Uses one PUT, since an interrupted multipart upload leaves parts that no listing shows. */
  async function putObject(Key: string, body: ObjectBody): Promise<void> {
    if (Buffer.isBuffer(body)) {
      await client.putObject({ Bucket, Key, Body: body });
      return;
    }
    const { size } = await stat(body.filePath);
    const fileStream = createReadStream(body.filePath);
    await client
      .putObject({ Bucket, Key, Body: fileStream, ContentLength: size })
      .finally(() => fileStream.destroy());
  }

  async function deleteObject(Key: string | undefined): Promise<void> {
    await client.deleteObject({ Bucket, Key }, createMetadataRequestOptions());
  }

  return {
    writeObject: (key, body) =>
      runStorageOperation(`write ${key}`, () => putObject(resolveKey(key), body)),

    readObject: (key, range) =>
      runStorageOperation(`read ${key}`, async () => {
        const Range = range && `bytes=${range.start}-${range.end}`;
        const object = await client
          .getObject({ Bucket, Key: resolveKey(key), Range })
          .catch(ignoreMissingObject);
        // The SDK's body type also covers browsers; in Node.js it is a Readable.
        return object && (object.Body as Readable);
      }),

    getObjectSize: (key) =>
      runStorageOperation(`stat ${key}`, async () => {
        const object = await client
          .headObject({ Bucket, Key: resolveKey(key) }, createMetadataRequestOptions())
          .catch(ignoreMissingObject);
        return object?.ContentLength ?? null;
      }),

    deleteObject: (key) =>
      runStorageOperation(`delete ${key}`, () => deleteObject(resolveKey(key))),

    deletePrefix: (prefix) =>
      runStorageOperation(`delete ${prefix}/`, async () => {
        const Prefix = `${resolveKey(prefix)}/`;
        const pages = paginateListObjectsV2({ client, pageSize: 100 }, { Bucket, Prefix });
        for await (const { Contents = [] } of pages) {
          await Promise.all(Contents.map((object) => deleteObject(object.Key)));
        }
      }),

    checkHealth: () =>
      runStorageOperation(`access the bucket ${Bucket}`, async () => {
        await client.headBucket({ Bucket }, createMetadataRequestOptions());
      }),

    close: () => client.destroy(),
  };
}
