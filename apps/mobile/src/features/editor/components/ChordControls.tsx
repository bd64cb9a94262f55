import { formatChordSymbol, listTabChords } from '@riffcue/music';
import ListMusic from 'lucide-react-native/icons/list-music';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, PressableScale, SectionLabel, Sheet, Text } from '@/components/ui';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';
import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

import { ChordEntryForm } from './ChordEntryForm';
import { ChordKeypad } from './ChordKeypad';
import { ChordTapAlong } from './ChordTapAlong';
import { KEY_INSET_PX, KeyButton } from './KeyButton';
import type { Editor } from '../hooks/useEditor';
import { selectSelectedMark } from '../store/editor-store';

/** Chord pads, the keypad and typed entry, or the tap-along pad that replaces them. */
export function ChordControls({ editor }: { editor: Editor }): ReactElement {
  const { store, actions, playback, tab } = editor;
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsNarrowLayout();
  const marks = useStore(store, (state) => state.marks);
  const progression = useStore(store, (state) => state.progression);
  const isTappingAlong = useStore(store, (state) => state.isTappingAlong);
  const selectedMark = useStore(store, selectSelectedMark);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [entry, setEntry] = useState({ key: 0, initialText: '', isRename: false });
  // Outlives the sheet, so that closing it loses no typed progression.
  const unsubmittedTextRef = useRef('');
  const tabChords = useMemo(() => listTabChords(tab), [tab]);
  const padChords = [
    ...new Set([...progression, ...tabChords, ...marks.map((mark) => mark.chord)]),
  ];

  function openSheet(initialChords: string[], isRename: boolean): void {
    playback.pause();
    actions.selectItem(isRename ? (selectedMark?.atMs ?? null) : null);
    const initialText = (!isRename && unsubmittedTextRef.current) || initialChords.join(' ');
    setEntry({ key: entry.key + 1, initialText, isRename });
    setIsSheetOpen(true);
  }

  function applyEntry(chords: string[]): void {
    const [chord = ''] = chords;
    unsubmittedTextRef.current = '';
    setIsSheetOpen(false);
    if (chords.length > 1) actions.startTapAlong(chords);
    else if (entry.isRename) actions.renameSelectedChord(chord);
    else actions.selectItem(actions.placeChord(chord));
    if (chords.length > 1 && playback.stateStore.getState().hasEnded) playback.seekTo(0);
  }

  return (
    <>
      {isTappingAlong ? (
        <ChordTapAlong editor={editor} />
      ) : (
        <View className={isCompact ? undefined : 'gap-1'}>
          <View className="flex-row items-center justify-between gap-2">
            <SectionLabel className="shrink">
              {isNarrow ? 'Tap to place' : 'Tap while it plays'}
            </SectionLabel>
            <PressableScale
              hitSlop={{ top: 12, bottom: 8, left: 12, right: 12 }}
              className="min-h-6 flex-row items-center gap-1.5"
              onPress={() => openSheet(progression.length > 0 ? progression : tabChords, false)}
            >
              <Icon icon={ListMusic} size={14} color="primary" />
              <Text variant="label" className="text-[13px] text-primary">
                Progression
              </Text>
            </PressableScale>
          </View>
          <View className="flex-row" style={{ marginHorizontal: -KEY_INSET_PX }}>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={{ flexGrow: 1, alignItems: 'center' }}
            >
              {padChords.length === 0 && (
                <Text variant="caption" style={{ paddingLeft: KEY_INSET_PX }}>
                  No chords yet
                </Text>
              )}
              {padChords.map((chord) => (
                <KeyButton
                  key={chord}
                  label={formatChordSymbol(chord)}
                  aria-label={`Place ${formatChordSymbol(chord)}`}
                  className="min-w-14 grow"
                  onPress={() => actions.placeChord(chord)}
                />
              ))}
            </ScrollView>
            <KeyButton
              label="Type…"
              isSecondary
              onPress={() =>
                openSheet(selectedMark ? [selectedMark.chord] : [], selectedMark !== undefined)
              }
            />
          </View>
          {!isCompact && <SectionLabel className="mt-2">Build a chord</SectionLabel>}
          <ChordKeypad editor={editor} />
        </View>
      )}
      <Sheet
        isOpen={isSheetOpen}
        title="Type or paste chords"
        onClose={() => setIsSheetOpen(false)}
      >
        <ChordEntryForm
          key={entry.key}
          initialText={entry.initialText}
          tabChords={tabChords}
          singleChordLabel={entry.isRename ? 'Rename chord' : 'Add chord'}
          onChangeText={(text) => (unsubmittedTextRef.current = text)}
          onSubmit={applyEntry}
        />
      </Sheet>
    </>
  );
}
