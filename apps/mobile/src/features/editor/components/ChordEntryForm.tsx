import { formatChordSymbol } from '@riffcue/music';
import ListMusic from 'lucide-react-native/icons/list-music';
import { type ReactElement, useMemo, useState } from 'react';

import { Button, Chip, TextField } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';

import { parseChordEntry } from '../model/chord-entry';

const MAX_PREVIEW_COUNT = 16;

interface ChordEntryFormProps {
  initialText: string;
  /** The chord names found in the post's tab. */
  tabChords: readonly string[];
  /** The label of the submit button while the text is a single chord. */
  singleChordLabel: string;
  onChangeText: (text: string) => void;
  onSubmit: (chords: string[]) => void;
}

function describeChords(chords: readonly string[]): string {
  if (chords.length === 0) return 'One chord, or a whole progression to tap along to.';
  const names = chords.slice(0, MAX_PREVIEW_COUNT).map(formatChordSymbol).join(' · ');
  if (chords.length === 1) return `Shows as ${names}`;
  return `${chords.length} changes: ${names}${chords.length > MAX_PREVIEW_COUNT ? ' …' : ''}`;
}

export function ChordEntryForm({
  initialText,
  tabChords,
  singleChordLabel,
  onChangeText,
  onSubmit,
}: ChordEntryFormProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const { chords, error } = useMemo(() => parseChordEntry(text), [text]);
  const tabProgression = tabChords.join(' ');

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  function submitChords(): void {
    if (error === null) return onSubmit(chords);
    playHaptic('error');
    setRejectedText(text);
  }

  return (
    <>
      <TextField
        label="Chord or progression"
        placeholder="Am G/B C F"
        autoFocus={!initialText.includes(' ')}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={{ maxHeight: 140 }}
        value={text}
        hint={describeChords(chords)}
        error={text === rejectedText ? error : null}
        onChangeText={changeText}
      />
      {tabChords.length > 0 && text !== tabProgression && (
        <Chip
          label="Use the chords in my tab"
          icon={ListMusic}
          variant="outline"
          className="self-start"
          onPress={() => changeText(tabProgression)}
        />
      )}
      <Button
        label={chords.length > 1 ? 'Start tapping' : singleChordLabel}
        onPress={submitChords}
      />
    </>
  );
}
