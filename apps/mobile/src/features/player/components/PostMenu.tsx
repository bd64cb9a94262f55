import type { Post } from '@riffcue/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement, useState } from 'react';

import { IconButton, type SheetAction } from '@/components/ui';
import { updatePlayerPreferences, usePlayerPreferences } from '@/features/preferences';
import { SafetyActionSheet } from '@/features/safety';
import { useOwnProfile } from '@/features/session';
import { useAppNavigation } from '@/lib/navigation';

import { deletePost } from '../api/post-requests';

interface PostMenuProps {
  post: Post;
  variant: 'overlay' | 'ghost';
  onDeleted?: () => void;
}

export const PostMenu = memo(function PostMenu({
  post,
  variant,
  onDeleted,
}: PostMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useOwnProfile().id === post.authorId;
  const [isOpen, setIsOpen] = useState(false);
  const hasOverlays = usePlayerPreferences(
    (preferences) => preferences.isChordOverlayVisible || preferences.isTabOverlayVisible,
  );

  const viewActions: SheetAction[] = [
    {
      label: hasOverlays ? 'Hide overlays' : 'Show overlays',
      icon: hasOverlays ? EyeOff : Eye,
      onPress: () =>
        updatePlayerPreferences({
          isChordOverlayVisible: !hasOverlays,
          isTabOverlayVisible: !hasOverlays,
        }),
    },
    {
      label: 'Player preferences',
      icon: SlidersHorizontal,
      onPress: () => navigation.navigate('PlayerPreferences'),
    },
  ];
  const ownerActions: SheetAction[] = [
    {
      label: 'Edit',
      icon: Pencil,
      onPress: () => navigation.navigate('EditPost', { postId: post.id }),
    },
    {
      label: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onPress: () => void deletePost(post.id, onDeleted),
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Post options"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <SafetyActionSheet
        title="Post options"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[...viewActions, ...(isOwner ? ownerActions : [])]}
        target={{ type: 'post', id: post.id, owner: post.author }}
        onBlocked={onDeleted}
      />
    </>
  );
});
