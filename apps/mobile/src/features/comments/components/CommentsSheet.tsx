import type { Comment, Post } from '@riffcue/contracts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import { usePagedQuery } from '@/api';
import { EmptyState, PagedList, Sheet } from '@/components/ui';
import { formatQuantity } from '@/lib/locale-format';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { refreshCommentCount } from '../api/comment-requests';

interface CommentThreadProps {
  post: Post;
  onSeek: (positionMs: number) => void;
}

function CommentThread({ post, onSeek }: CommentThreadProps): ReactElement {
  const query = usePagedQuery('listComments', { params: { id: post.id } }, { staleTime: 0 });
  const listRef = useRef<FlatList<Comment>>(null);
  useEffect(() => void refreshCommentCount(post.id), [post.id]);

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        renderItem={({ item }) => <CommentRow comment={item} post={post} onSeek={onSeek} />}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title="No comments yet"
            message="Type a time like 0:02 to point to a moment."
            className="py-4"
          />
        }
      />
      <CommentComposer
        postId={post.id}
        onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </>
  );
}

interface CommentsSheetProps extends CommentThreadProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CommentsSheet({ post, onSeek, ...sheetProps }: CommentsSheetProps): ReactElement {
  const title = post.commentCount > 0 ? formatQuantity(post.commentCount, 'comment') : 'Comments';
  return (
    <Sheet title={title} height="66%" {...sheetProps}>
      <CommentThread key={post.id} post={post} onSeek={onSeek} />
    </Sheet>
  );
}
