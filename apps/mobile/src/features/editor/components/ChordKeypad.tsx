import { joinChordSymbol, parseChordSymbol } from '@riffcue/music';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui';
import { sizes } from '@/lib/theme';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

import { KEY_INSET_PX, KeyButton } from './KeyButton';
import type { Editor } from '../hooks/useEditor';
import { listActiveKeys, toggleModifierKey } from '../model/chord-keys';
import type { EditorMark } from '../model/chord-marks';
import { selectSelectedMark } from '../store/editor-store';

const NOTE_KEYS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'];
const COMMON_KEYS = ['#', 'b', 'm', '7', '/', 'maj7', 'sus4'];
const FIRST_PAGE_KEYS = ['sus2', 'add9', '5', '6', '9', 'dim'];
const SECOND_PAGE_KEYS = ['aug', '11', '13', 'b5', 'b9', '#9'];
const SPOKEN_NAMES: Record<string, string> = {
  '#': 'Sharp',
  b: 'Flat',
  m: 'Minor',
  '/': 'Bass note',
};

/** A note key adds a chord at the playhead or restarts the selected one; the rest modify it. */
export function ChordKeypad({
  editor: { store, actions, playback },
}: {
  editor: Editor;
}): ReactElement {
  const selectedMark = useStore(store, selectSelectedMark);
  const [markAwaitingBass, setMarkAwaitingBass] = useState<EditorMark | null>(null);
  const [isSecondPage, setIsSecondPage] = useState(false);
  const isCompact = useIsCompactLayout();
  const { width } = useWindowDimensions();
  const chord = parseChordSymbol(selectedMark?.chord ?? '');
  const isAwaitingBass = markAwaitingBass === selectedMark;
  const activeKeys = isAwaitingBass ? ['/'] : chord && listActiveKeys(chord);

  function renameChord(symbol: string | null | undefined): void {
    if (symbol) actions.renameSelectedChord(symbol);
    else showToast('That chord name is too long', 'error');
  }

  function setBassNote(bassName: string | null): void {
    if (chord)
      renameChord(
        parseChordSymbol(joinChordSymbol(chord.rootName, chord.suffix, bassName))?.symbol,
      );
    setMarkAwaitingBass(null);
  }

  function pressNoteKey(key: string): void {
    if (isAwaitingBass) setBassNote(key);
    else if (chord && !playback.stateStore.getState().isPlaying) renameChord(key);
    else actions.selectItem(actions.placeChord(key));
  }

  function pressModifierKey(key: string): void {
    if (!chord || !selectedMark) return;
    if (key !== '/') renameChord(toggleModifierKey(chord, key));
    else if (chord.bassName !== null) setBassNote(null);
    else setMarkAwaitingBass(isAwaitingBass ? null : selectedMark);
  }

  function renderKey(key: string): ReactElement {
    const isNoteKey = NOTE_KEYS.includes(key);
    const isInGrid = isNoteKey || !isCompact;
    return (
      <KeyButton
        key={key}
        label={key.replace('#', '♯').replace('b', '♭')}
        aria-label={SPOKEN_NAMES[key]}
        hasPadding={!isInGrid}
        className={isInGrid ? 'flex-1' : undefined}
        disabled={!isNoteKey && !chord}
        isSelected={activeKeys?.includes(key) ?? false}
        onPress={() => (isNoteKey ? pressNoteKey(key) : pressModifierKey(key))}
      />
    );
  }

  const gridRows = (
    <>
      <View className="flex-row">{COMMON_KEYS.map(renderKey)}</View>
      <View className="flex-row">
        {(isSecondPage ? SECOND_PAGE_KEYS : FIRST_PAGE_KEYS).map(renderKey)}
        <KeyButton
          label="•••"
          aria-label="More keys"
          isSecondary
          hasPadding={false}
          className="flex-1"
          onPress={() => setIsSecondPage(!isSecondPage)}
        />
      </View>
    </>
  );
  const scrollingRow = (
    <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
      {[...COMMON_KEYS, ...FIRST_PAGE_KEYS, ...SECOND_PAGE_KEYS].map(renderKey)}
    </ScrollView>
  );
  // On a narrow window, the keys extend into the gutter to keep their touch targets.
  const keypadWidth = Math.max(
    NOTE_KEYS.length * sizes.touchTarget,
    width - 2 * (sizes.gutter - KEY_INSET_PX),
  );

  return (
    <View
      role="group"
      aria-label="Chord keypad"
      className="self-center"
      style={{ width: keypadWidth }}
    >
      <View className="flex-row">{NOTE_KEYS.map(renderKey)}</View>
      {isCompact ? scrollingRow : gridRows}
    </View>
  );
}
