import { setTimeout as sleep } from 'node:timers/promises';

import { ERRORS, type Lock, type Locker, type RequestRelease } from '@tus/server';
import type { Pool } from 'pg';

import {
  listenForReleaseRequests,
  releaseAdvisoryLock,
  sendReleaseRequest,
  tryAdvisoryLock,
} from './uploads.queries';
import { ApiError } from '../../infra/api-error';
import type { Queryable } from '../../infra/database/database';
import { createSerialQueue } from '../../infra/serial-queue';

const RETRY_INTERVAL_MS = 100;
const ACQUIRE_TIMEOUT_MS = 10_000;

/** One connection, and the advisory locks that it holds. */
interface LockSession {
  /** On failure, asks the holder in any process to release the lock. */
  tryLock(uploadId: string, requestRelease: RequestRelease): Promise<boolean>;
  unlock(uploadId: string): Promise<void>;
  close(): void;
}

interface UploadLocker extends Locker {
  close(): Promise<void>;
}

async function openLockSession(pool: Pool, onClose: () => void): Promise<LockSession> {
  const client = await pool.connect();
  // PostgreSQL grants a session the same lock twice, so this map excludes local requests.
  const holders = new Map<string, RequestRelease>();
  const enqueueTask = createSerialQueue();
  let isClosed = false;

  /** Closing the connection releases its locks, so each holder is told to stop. */
  function close(): void {
    if (isClosed) return;
    isClosed = true;
    onClose();
    client.release(true);
    for (const requestRelease of holders.values()) void requestRelease();
  }

  function enqueueQuery<Result>(
    runQuery: (connection: Queryable) => Promise<Result>,
  ): Promise<Result> {
    const result = enqueueTask(() => runQuery(client));
    result.catch(close);
    return result;
  }

  client.on('error', close).on('notification', ({ payload = '' }) => holders.get(payload)?.());
  await enqueueQuery(listenForReleaseRequests);

  return {
    close,
    tryLock: (uploadId, requestRelease) =>
      enqueueQuery(async (connection) => {
        const isAcquired = !holders.has(uploadId) && (await tryAdvisoryLock(connection, uploadId));
        if (isAcquired) holders.set(uploadId, requestRelease);
        else await sendReleaseRequest(connection, uploadId);
        return isAcquired;
      }),
    unlock: (uploadId) =>
      enqueueQuery(async (connection) => {
        holders.delete(uploadId);
        await releaseAdvisoryLock(connection, uploadId);
      }).catch(close),
  };
}

/**
 * Gives one request at a time access to an upload, across processes. All locks of a process share
 * one connection of pool, and a new request takes the lock over from one that has stalled.
 */
export function createUploadLocker(pool: Pool): UploadLocker {
  let currentSession: Promise<LockSession> | undefined;

  function resetSession(): void {
    currentSession = undefined;
  }

  function getSession(): Promise<LockSession> {
    if (!currentSession) {
      currentSession = openLockSession(pool, resetSession);
      currentSession.catch(resetSession);
    }
    return currentSession;
  }

  function newLock(uploadId: string): Lock {
    let session: LockSession | undefined;
    return {
      async lock(signal, requestRelease) {
        const deadlineMs = Date.now() + ACQUIRE_TIMEOUT_MS;
        while (Date.now() < deadlineMs) {
          if (signal.aborted) throw ERRORS.ABORTED;
          session = await getSession();
          if (await session.tryLock(uploadId, requestRelease)) return;
          await sleep(RETRY_INTERVAL_MS);
        }
        throw new ApiError('service_unavailable', `Another request holds upload ${uploadId}`);
      },
      unlock: async () => session?.unlock(uploadId),
    };
  }

  return {
    newLock,
    close: async () => currentSession?.then((session) => session.close(), resetSession),
  };
}
