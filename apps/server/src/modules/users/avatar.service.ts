import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { OwnProfile } from '@riffcue/contracts';

import { encodeAvatar } from './avatar-image';
import { swapAvatarKey } from './users.queries';
import { loadOwnProfile } from './users.service';
import type { ServerContext } from '../../infra/context';
import {
  cancelOrphanDeletion,
  enqueueStorageDeletion,
  getAvatarPrefix,
  scheduleOrphanDeletion,
} from '../../infra/storage';

async function setAvatarKey(
  context: ServerContext,
  userId: string,
  avatarKey: string | null,
): Promise<OwnProfile> {
  await context.database.runTransaction(async (transaction) => {
    if (avatarKey) await cancelOrphanDeletion(transaction, path.posix.dirname(avatarKey));
    const unreferencedKey = await swapAvatarKey(transaction, userId, avatarKey);
    if (unreferencedKey) {
      await enqueueStorageDeletion(transaction, path.posix.dirname(unreferencedKey));
    }
  });
  return loadOwnProfile(context, userId);
}

export async function updateAvatar(
  context: ServerContext,
  userId: string,
  imageBase64: string,
): Promise<OwnProfile> {
  const avatar = await encodeAvatar(Buffer.from(imageBase64, 'base64'));
  const prefix = getAvatarPrefix(userId, randomUUID());
  const avatarKey = `${prefix}/avatar.jpg`;
  await scheduleOrphanDeletion(context.database.write, prefix);
  await context.storage.writeObject(avatarKey, avatar);
  return setAvatarKey(context, userId, avatarKey);
}

export function deleteAvatar(context: ServerContext, userId: string): Promise<OwnProfile> {
  return setAvatarKey(context, userId, null);
}
