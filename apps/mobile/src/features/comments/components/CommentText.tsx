import type { ReactNode } from 'react';

import { Text } from '@/components/ui';

import { splitCommentText } from '../model/comment-segments';

interface CommentTextProps {
  text: string;
  durationMs: number;
  onSeek?: (positionMs: number) => void;
}

/** Inline text whose times are highlighted, and are links when onSeek is given. */
export function CommentText({ text, durationMs, onSeek }: CommentTextProps): ReactNode {
  return splitCommentText(text, durationMs).map(({ text: segmentText, positionMs }, index) =>
    positionMs === null ? (
      segmentText
    ) : (
      <Text
        key={index}
        variant="inline"
        role={onSeek && 'link'}
        className="font-semibold text-primary"
        onPress={onSeek && (() => onSeek(positionMs))}
      >
        {segmentText}
      </Text>
    ),
  );
}
