import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { registerAccountData } from '@/features/session';
import { formatQuantity } from '@/lib/locale-format';

export interface CommentDraft {
  text: string;
  /** Changes only with the trimmed text, so that sending it again cannot post it twice. */
  idempotencyKey: string;
}

/** Unsent comments by post id. They outlive the sheet. */
export const useCommentDrafts = create<Record<string, CommentDraft | undefined>>(() => ({}));

export function setCommentDraftText(postId: string, text: string): void {
  const draft = useCommentDrafts.getState()[postId];
  const idempotencyKey = draft?.text.trim() === text.trim() ? draft.idempotencyKey : randomUUID();
  useCommentDrafts.setState({ [postId]: { text, idempotencyKey } });
}

registerAccountData({
  describeUnsaved() {
    const drafts = Object.values(useCommentDrafts.getState()).filter((draft) => draft?.text.trim());
    return drafts.length > 0 ? formatQuantity(drafts.length, 'unsent comment') : null;
  },
  clear: () => useCommentDrafts.setState({}, true),
});
