import type { Post } from '@riffcue/contracts';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { RailButton } from '@/components/ui';
import { formatCompactCount } from '@/lib/format';
import { formatQuantity } from '@/lib/locale-format';

import { setPostLiked } from '../api/reaction-state';

export function LikeButton({ post }: { post: Post }): ReactElement {
  const { id, isLiked, likeCount } = post;
  return (
    <RailButton
      icon={Heart}
      label={`Like, ${formatQuantity(likeCount, 'like')}`}
      caption={formatCompactCount(likeCount)}
      color={isLiked ? 'like' : 'foreground'}
      isFilled={isLiked}
      isSelected={isLiked}
      onPress={() => setPostLiked(id, !isLiked)}
    />
  );
}
