import { MAX_COMMENT_LENGTH } from '@riffcue/contracts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CharacterCounter,
  IconButton,
  InlineError,
  Input,
  isNearCharacterLimit,
  Spinner,
} from '@/components/ui';

import { useCommentComposer } from '../hooks/useCommentComposer';

const INPUT_TEXT_STYLE = { minHeight: 42, maxHeight: 104, paddingTop: 11, paddingBottom: 11 };

interface CommentComposerProps {
  postId: string;
  onSent: () => void;
}

export function CommentComposer({ postId, onSent }: CommentComposerProps): ReactElement {
  const { text, errorMessage, canSend, isSending, changeText, sendComment } = useCommentComposer(
    postId,
    onSent,
  );
  const isNearLimit = isNearCharacterLimit(text, MAX_COMMENT_LENGTH);

  return (
    <View className="gap-2 border-t border-border px-4 py-3">
      {errorMessage || isNearLimit ? (
        <View className="flex-row justify-end gap-3">
          <InlineError message={errorMessage} className="flex-1" />
          {isNearLimit && <CharacterCounter text={text.trim()} limit={MAX_COMMENT_LENGTH} />}
        </View>
      ) : null}
      <View className="flex-row items-end gap-2.5">
        <Input
          multiline
          label="Add a comment"
          placeholder="Add a comment"
          value={text}
          onChangeText={changeText}
          className="min-h-11 flex-1 rounded-sheet"
          style={INPUT_TEXT_STYLE}
        />
        {isSending ? (
          <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
            <Spinner color="primary-foreground" />
          </View>
        ) : (
          <IconButton
            icon={ArrowUp}
            label="Post comment"
            variant="primary"
            disabled={!canSend}
            onPress={sendComment}
          />
        )}
      </View>
    </View>
  );
}
