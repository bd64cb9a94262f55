import type { Post } from '@riffcue/contracts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { RailButton } from '@/components/ui';
import { formatCompactCount } from '@/lib/format';
import { formatCount } from '@/lib/locale-format';

interface CommentButtonProps {
  post: Post;
  onPress: () => void;
}

export function CommentButton({ post, onPress }: CommentButtonProps): ReactElement {
  return (
    <RailButton
      icon={MessageCircle}
      label={`Comments, ${formatCount(post.commentCount)}`}
      caption={formatCompactCount(post.commentCount)}
      onPress={onPress}
    />
  );
}
