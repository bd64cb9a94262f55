import { handleSchema, idSchema, type ReportInput } from '@riffcue/contracts';
import type { z } from 'zod';

import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import {
  loadUserIdByHandle,
  requestAccountDeletion,
  suspendAccount,
  unsuspendAccount,
} from '../accounts';
import { removeComment } from '../comments';
import { endHostSession } from '../live';
import { removePost } from '../posts';
import { loadReportTarget, resolveReports } from '../reports';
import { loadUserSummaries } from '../users';

interface ModerationAction {
  name: string;
  argumentName: string;
  argumentSchema: z.ZodType<string>;
  description: string;
  /** Returns the confirmation to print. */
  run(context: ServerContext, argument: string): Promise<string>;
}

/** Returns an action's `run` that calls removeTarget and then resolves the target's reports. */
function createRemoval(
  targetType: ReportInput['targetType'],
  removeTarget: (context: ServerContext, ownerId: string, targetId: string) => Promise<unknown>,
): ModerationAction['run'] {
  return async (context, targetId) => {
    const { ownerId } = await loadReportTarget(context, targetType, targetId);
    await removeTarget(context, ownerId, targetId);
    const reportCount = await resolveReports(context.database.write, { targetId }, 'removed');
    return `Removed ${targetType} ${targetId}. Reports resolved: ${reportCount}.`;
  };
}

/** Does nothing for a session that has ended, whose host may be live in another one. */
async function endSessionIfLive(
  context: ServerContext,
  hostId: string,
  sessionId: string,
): Promise<void> {
  const userById = await loadUserSummaries(context, hostId, [hostId]);
  if (userById.get(hostId)?.liveSessionId === sessionId) await endHostSession(context, hostId);
}

async function dismissReport({ database }: ServerContext, reportId: string): Promise<string> {
  const reportCount = await resolveReports(database.write, { reportId }, 'dismissed');
  if (reportCount === 0) throw new ApiError('not_found', `Report ${reportId} is not open`);
  return `Dismissed report ${reportId}.`;
}

async function suspendUser(context: ServerContext, handle: string): Promise<string> {
  const ownerId = await loadUserIdByHandle(context, handle);
  await suspendAccount(context, ownerId);
  const reportCount = await resolveReports(context.database.write, { ownerId }, 'suspended');
  return `Suspended @${handle}. Reports resolved: ${reportCount}.`;
}

async function unsuspendUser(context: ServerContext, handle: string): Promise<string> {
  await unsuspendAccount(context, await loadUserIdByHandle(context, handle));
  return `@${handle} can sign in again.`;
}

async function deleteUser(context: ServerContext, handle: string): Promise<string> {
  await requestAccountDeletion(context, await loadUserIdByHandle(context, handle));
  return `Closed the account of @${handle}. A worker deletes its records and files.`;
}

export const MODERATION_ACTIONS: ModerationAction[] = [
  {
    name: 'dismiss-report',
    argumentName: 'report-id',
    argumentSchema: idSchema,
    description: 'Close a report without action',
    run: dismissReport,
  },
  {
    name: 'remove-post',
    argumentName: 'post-id',
    argumentSchema: idSchema,
    description: 'Delete a post and its media',
    run: createRemoval('post', ({ database }, authorId, postId) =>
      database.runTransaction((transaction) => removePost(transaction, authorId, postId)),
    ),
  },
  {
    name: 'remove-comment',
    argumentName: 'comment-id',
    argumentSchema: idSchema,
    description: 'Delete a comment',
    run: createRemoval('comment', removeComment),
  },
  {
    name: 'end-stream',
    argumentName: 'session-id',
    argumentSchema: idSchema,
    description: 'End a live session',
    run: createRemoval('live_session', endSessionIfLive),
  },
  {
    name: 'suspend-user',
    argumentName: 'handle',
    argumentSchema: handleSchema,
    description: 'Sign a user out, refuse sign-in and hide their content',
    run: suspendUser,
  },
  {
    name: 'unsuspend-user',
    argumentName: 'handle',
    argumentSchema: handleSchema,
    description: 'End a suspension',
    run: unsuspendUser,
  },
  {
    name: 'delete-user',
    argumentName: 'handle',
    argumentSchema: handleSchema,
    description: 'Delete the account of a user who cannot sign in to do it',
    run: deleteUser,
  },
];
