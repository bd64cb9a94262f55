import { HANDLE_TAKEN_MESSAGE, type OwnProfile, type ProfileInput } from '@riffcue/contracts';

import { HANDLE_CONSTRAINT, updateProfileFields } from './users.queries';
import { loadOwnProfile } from './users.service';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { isUniqueViolation } from '../../infra/database/errors';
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
