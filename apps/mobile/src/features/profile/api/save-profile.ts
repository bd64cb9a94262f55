import { type OwnProfile, type ProfileInput, userSummarySchema } from '@riffcue/contracts';

import { callApi, queryClient } from '@/api';
import { updateCachedGear, updateCachedUser } from '@/features/posts';
import { getCurrentUser, setCurrentUser } from '@/features/session';

export interface ProfileChanges extends ProfileInput {
  /** A base64 JPEG, null to remove the avatar, or undefined to keep it. */
  avatarBase64?: string | null;
}

function storeOwnProfile(user: OwnProfile): void {
  setCurrentUser(user);
  const summary = userSummarySchema.parse(user);
  updateCachedUser(queryClient, user.id, () => summary);
  for (const item of user.gear) updateCachedGear(queryClient, item);
}

export async function saveProfile({ avatarBase64, ...profile }: ProfileChanges): Promise<void> {
  const { user } = await callApi('updateProfile', { body: profile });
  // Storing the first profile closes the setup form, which must stay open if the avatar fails.
  if (avatarBase64 === undefined || getCurrentUser()?.hasProfile) storeOwnProfile(user);
  if (avatarBase64 === undefined) return;

  const response = await (avatarBase64 === null
    ? callApi('deleteAvatar')
    : callApi('updateAvatar', { body: { imageBase64: avatarBase64 } }));
  storeOwnProfile(response.user);
}
