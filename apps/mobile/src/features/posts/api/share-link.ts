import type { Post, UserSummary } from '@riffcue/contracts';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { showToast } from '@/components/ui';
import { getServices } from '@/services';

/** Opens the system share sheet, or copies the link where there is none. */
async function shareLink(description: string, path: string): Promise<void> {
  const url = `${getServices().apiUrl}/share/${path}`;
  try {
    // Android ignores the `url` field, so the link is part of the message.
    await Share.share({ message: `${description} ${url}` });
  } catch {
    const isCopied = await setStringAsync(url);
    if (isCopied) showToast('Link copied', 'success');
    else showToast('Couldn’t share this. Try again.', 'error');
  }
}

export function sharePost({ id, author, category }: Post): Promise<void> {
  return shareLink(`Watch @${author.handle}’s ${category} on Riffcue:`, `posts/${id}`);
}

export function shareUser({ id, handle }: UserSummary): Promise<void> {
  return shareLink(`Hear @${handle} on Riffcue:`, `users/${id}`);
}
