import type { Post } from '@riffcue/contracts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { RailButton } from '@/components/ui';

import { setPostSaved } from '../api/reaction-state';

export function SaveButton({ post }: { post: Post }): ReactElement {
  const { id, isSaved } = post;
  return (
    <RailButton
      icon={Bookmark}
      label="Save"
      caption={isSaved ? 'Saved' : 'Save'}
      color={isSaved ? 'primary' : 'foreground'}
      isFilled={isSaved}
      isSelected={isSaved}
      onPress={() => setPostSaved(id, !isSaved)}
    />
  );
}
