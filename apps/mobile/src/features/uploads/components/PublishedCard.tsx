import type { Post } from '@riffcue/contracts';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { useAppNavigation } from '@/lib/navigation';
import { useAnnouncement } from '@/lib/useAnnouncement';

import { StatusCard } from './StatusCard';
import { setPublishedPost } from '../store/upload-store';

const DISPLAY_DURATION_MS = 8000;

function dismissCard(): void {
  setPublishedPost(null);
}

export function PublishedCard({ post }: { post: Post }): ReactElement {
  const navigation = useAppNavigation();
  const title = `Your ${post.category} is published`;
  useAnnouncement(title);

  useEffect(() => {
    playHaptic('success');
    const timer = setTimeout(dismissCard, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [post.id]);

  function openPost(): void {
    dismissCard();
    navigation.navigate('Player', { postId: post.id });
  }

  return (
    <StatusCard
      icon={Check}
      color="success"
      title={title}
      trailing={<Button label="Watch" size="small" variant="muted" onPress={openPost} />}
      closeAction={{ label: 'Dismiss', onPress: dismissCard }}
    />
  );
}
