import { commentInputSchema } from '@riffcue/contracts';
import { useMutation } from '@tanstack/react-query';

import { getErrorMessage, hasErrorCode } from '@/api';
import { handleMissingPost } from '@/features/reactions';

import { createComment } from '../api/comment-requests';
import { type CommentDraft, setCommentDraftText, useCommentDrafts } from '../store/comment-drafts';

interface CommentComposerState {
  text: string;
  errorMessage: string | undefined;
  canSend: boolean;
  isSending: boolean;
  changeText: (text: string) => void;
  sendComment: () => void;
}

export function useCommentComposer(postId: string, onSent: () => void): CommentComposerState {
  const draft = useCommentDrafts((drafts) => drafts[postId]);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (sentDraft: CommentDraft) => createComment(postId, sentDraft),
    onSuccess(_result, sentDraft) {
      // Keeps whatever was typed while the request was in progress.
      const latestText = useCommentDrafts.getState()[postId]?.text ?? '';
      if (latestText.startsWith(sentDraft.text))
        setCommentDraftText(postId, latestText.slice(sentDraft.text.length));
      onSent();
    },
    onError(cause) {
      if (!hasErrorCode(cause, 'not_found')) return;
      setCommentDraftText(postId, '');
      handleMissingPost(postId);
    },
  });

  const text = draft?.text ?? '';
  const validation = commentInputSchema.safeParse({ text });
  const validationMessage = text.trim() ? validation.error?.issues[0]?.message : undefined;

  return {
    text,
    errorMessage: error ? getErrorMessage(error) : validationMessage,
    canSend: validation.success,
    isSending: isPending,
    changeText(newText) {
      setCommentDraftText(postId, newText);
      if (error) reset();
    },
    sendComment() {
      if (draft) mutate(draft);
    },
  };
}
