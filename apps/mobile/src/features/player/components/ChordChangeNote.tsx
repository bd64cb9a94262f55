import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { cn } from '@/lib/class-names';

import { describeChordChanges, type PracticeChords } from '../model/practice-chords';

interface ChordChangeNoteProps {
  chords: PracticeChords;
  className?: string;
}

/** Says that the chords on screen differ from the post's. Renders nothing when they do not. */
export function ChordChangeNote({ chords, className }: ChordChangeNoteProps): ReactElement | null {
  const description = describeChordChanges(chords);
  if (!description) return null;
  return (
    <View
      pointerEvents="none"
      className={cn('rounded-full bg-background/80 px-2.5 py-1', className)}
    >
      <Text variant="micro" className="font-semibold text-primary">
        {description}
      </Text>
    </View>
  );
}
