import type { z } from 'zod';

import type { Queryable } from '../database/database';
import type { Logger } from '../logger';
import { type EnqueueOptions, insertJob } from './jobs.queries';

interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

/** Each queue has its own workers, so `heavy` jobs never delay `light` ones. */
export type QueueName = 'light' | 'heavy';

export interface JobAttempt {
  /** 1 for the first attempt. */
  attemptNumber: number;
  /** Aborts at shutdown. A job that throws after that runs again. */
  signal: AbortSignal;
  logger: Logger;
}

export interface JobHandler {
  name: string;
  queue: QueueName;
  run(payload: unknown, attempt: JobAttempt): Promise<void>;
}

interface JobHandlerOptions<Payload> {
  queue?: QueueName;
  /** Must be idempotent: a job runs again when its worker dies. */
  run(payload: Payload, attempt: JobAttempt): Promise<unknown>;
  /** Without it a job is attempted 25 times, with exponential backoff. */
  retryLimit?: { maxAttemptCount: number; onExhausted?(payload: Payload): Promise<unknown> };
}

export interface RecurringJob {
  name: string;
  intervalMs: number;
  run(): Promise<unknown>;
}

export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
): JobDefinition<Payload> {
  return { name, payloadSchema };
}

/** Given a transaction, the job exists only if that transaction commits. */
export function enqueueJob<Payload>(
  queryable: Queryable,
  job: JobDefinition<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  return insertJob(queryable, job.name, payload, options);
}

export function createJobHandler<Payload>(
  job: JobDefinition<Payload>,
  { queue = 'light', run, retryLimit }: JobHandlerOptions<Payload>,
): JobHandler {
  return {
    name: job.name,
    queue,
    async run(rawPayload, attempt) {
      const payload = job.payloadSchema.parse(rawPayload);
      const remainingCount = (retryLimit?.maxAttemptCount ?? Infinity) - attempt.attemptNumber;
      // A negative count means that the last permitted attempt ended with its process.
      if (remainingCount >= 0) {
        try {
          await run(payload, attempt);
          return;
        } catch (error) {
          if (remainingCount > 0 || attempt.signal.aborted) throw error;
          attempt.logger.error({ error }, 'Job reached maxAttemptCount');
        }
      }
      await retryLimit?.onExhausted?.(payload);
    },
  };
}
