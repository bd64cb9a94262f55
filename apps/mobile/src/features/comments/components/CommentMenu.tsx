import type { Comment, Post } from '@riffcue/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api';
import { confirmAction, IconButton, type SheetAction, showToast } from '@/components/ui';
import { SafetyActionSheet } from '@/features/safety';
import { useOwnProfile } from '@/features/session';

import { removeComment } from '../api/comment-requests';

const DELETE_CONFIRMATION = {
  title: 'Delete your comment?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
};
const HIDE_CONFIRMATION = {
  title: 'Hide this comment?',
  message: 'No one will see its text again. This can’t be undone.',
  confirmLabel: 'Hide',
};

interface CommentMenuProps {
  comment: Comment;
  post: Post;
}

export function CommentMenu({ comment, post }: CommentMenuProps): ReactElement {
  const userId = useOwnProfile().id;
  const [isOpen, setIsOpen] = useState(false);
  const isAuthor = comment.authorId === userId;

  async function confirmRemoval(): Promise<void> {
    if (!(await confirmAction(isAuthor ? DELETE_CONFIRMATION : HIDE_CONFIRMATION))) return;
    await removeComment(comment, isAuthor).catch((error) =>
      showToast(getErrorMessage(error), 'error'),
    );
  }

  const actions: SheetAction[] = [];
  if (isAuthor) {
    actions.push({
      label: 'Delete comment',
      icon: Trash2,
      isDestructive: true,
      onPress: confirmRemoval,
    });
  } else if (post.authorId === userId && !comment.deleted) {
    actions.push({
      label: 'Hide comment',
      icon: EyeOff,
      isDestructive: true,
      onPress: confirmRemoval,
    });
  }

  const title = isAuthor ? 'Your comment' : `Comment by @${comment.author.handle}`;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`${title}, options`}
        variant="ghost"
        color="muted-foreground"
        iconSize={18}
        className="-ml-3 -mt-1"
        onPress={() => setIsOpen(true)}
      />
      <SafetyActionSheet
        title={title}
        actions={actions}
        target={{ type: 'comment', id: comment.id, owner: comment.author }}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
