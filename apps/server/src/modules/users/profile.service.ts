import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { HANDLE_TAKEN_MESSAGE, type OwnProfile, type ProfileInput } from '@riffcue/contracts';

import { encodeAvatar } from './avatar-image';
import { HANDLE_CONSTRAINT, swapAvatarKey, updateProfileFields } from './users.queries';
import { loadOwnProfile } from './users.service';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { isUniqueViolation } from '../../infra/database/errors';
import { enqueueStorageDeletion, getAvatarPrefix } from '../../infra/storage';
import { replaceProfileGear } from '../gear';

export async function updateProfile(
  context: ServerContext,
  userId: string,
  profile: ProfileInput,
): Promise<OwnProfile> {
  try {
    await context.database.runTransaction(async (transaction) => {
      // The row lock of this update serializes concurrent gear replacements.
      await updateProfileFields(transaction, userId, profile);
      if (profile.gear) await replaceProfileGear(transaction, userId, profile.gear);
    });
  } catch (error) {
    if (!isUniqueViolation(error, HANDLE_CONSTRAINT)) throw error;
    throw new ApiError('handle_taken', `handle ${profile.handle} belongs to another user`, {
      fields: { handle: HANDLE_TAKEN_MESSAGE },
    });
  }
  return loadOwnProfile(context, userId);
}

async function setAvatarKey(
  context: ServerContext,
  userId: string,
  avatarKey: string | null,
): Promise<OwnProfile> {
  await context.database.runTransaction(async (transaction) => {
    const unreferencedKey = await swapAvatarKey(transaction, userId, avatarKey);
    if (unreferencedKey)
      await enqueueStorageDeletion(transaction, path.posix.dirname(unreferencedKey));
  });
  return loadOwnProfile(context, userId);
}

export async function updateAvatar(
  context: ServerContext,
  userId: string,
  imageBase64: string,
): Promise<OwnProfile> {
  const avatar = await encodeAvatar(Buffer.from(imageBase64, 'base64'));
  const avatarKey = `${getAvatarPrefix(userId, randomUUID())}/avatar.jpg`;
  await context.storage.writeObject(avatarKey, avatar);
  return setAvatarKey(context, userId, avatarKey);
}

export function deleteAvatar(context: ServerContext, userId: string): Promise<OwnProfile> {
  return setAvatarKey(context, userId, null);
}
