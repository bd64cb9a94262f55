import Check from 'lucide-react-native/icons/check';
import Magnet from 'lucide-react-native/icons/magnet';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip, confirmAction, InlineError, ProgressBar, Text } from '@/components/ui';
import type { EditorAnalysis } from '@/features/analysis';
import { cn } from '@/lib/class-names';
import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

import { useAnalysisRequest } from '../hooks/useAnalysisRequest';
import type { Editor } from '../hooks/useEditor';
import { selectSelectedMark, selectTrackItems } from '../store/editor-store';

const TRACK_TEXTS = {
  chords: { analyzeLabel: 'Suggest chords', clearTitle: 'Clear all chords?' },
  tab: { analyzeLabel: 'Sync tab', clearTitle: 'Clear all sync points?' },
};

/** Shrinks and drops its icon where three full chips would not fit. */
function ToolbarChip({ icon, className, ...props }: ComponentProps<typeof Chip>): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Chip
      variant="outline"
      size={isNarrow ? 'small' : 'medium'}
      icon={isNarrow ? undefined : icon}
      className={cn('px-3', className)}
      {...props}
    />
  );
}

/** Deletes the selected item or, after a confirmation, the whole track. */
function DeleteChip({ editor: { store, actions } }: { editor: Editor }): ReactElement {
  const selectedAtMs = useStore(store, (state) => state.selectedAtMs);
  const isEmpty = useStore(store, (state) => selectTrackItems(state).length === 0);

  async function clearTrack(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: TRACK_TEXTS[store.getState().track].clearTitle,
      message: 'Undo brings them back.',
      confirmLabel: 'Clear all',
    });
    if (isConfirmed) actions.deleteItems(() => true);
  }

  return (
    <ToolbarChip
      label={selectedAtMs === null ? 'Clear' : 'Delete'}
      icon={Trash}
      disabled={isEmpty}
      onPress={
        selectedAtMs === null
          ? clearTrack
          : () => actions.deleteItems(({ atMs }) => atMs === selectedAtMs)
      }
    />
  );
}

/** Accepts or dismisses the selected suggestion, or else all of them. */
function SuggestionChips({ editor: { store, actions } }: { editor: Editor }): ReactElement {
  const selectedMark = useStore(store, selectSelectedMark);
  const suffix = selectedMark ? '' : ' all';
  const isTarget = (mark: { isSuggested?: boolean }): boolean =>
    selectedMark ? mark === selectedMark : mark.isSuggested === true;
  return (
    <>
      <ToolbarChip
        label={`Accept${suffix}`}
        icon={Check}
        variant="accent"
        className="shrink"
        onPress={() => actions.acceptSuggestions(isTarget)}
      />
      <ToolbarChip
        label={`Dismiss${suffix}`}
        icon={X}
        className="mr-auto shrink"
        onPress={() => actions.deleteItems(isTarget)}
      />
    </>
  );
}

interface EditorToolbarProps {
  editor: Editor;
  analysis: EditorAnalysis;
}

export function EditorToolbar({ editor, analysis }: EditorToolbarProps): ReactElement {
  const { store, actions } = editor;
  const track = useStore(store, (state) => state.track);
  const isSnapEnabled = useStore(store, (state) => state.isSnapEnabled);
  const isReviewing = useStore(store, (state) => {
    const selectedMark = selectSelectedMark(state);
    return (
      state.track === 'chords' &&
      (selectedMark ? [selectedMark] : state.marks).some((mark) => mark.isSuggested)
    );
  });
  const { failure, analyzeTrack } = useAnalysisRequest(editor, analysis);
  const hasFrettedNotes = editor.tab.events.some(({ notes }) =>
    notes.some(({ fret }) => fret !== null),
  );

  if (analysis.progress) {
    const { label, fraction } = analysis.progress;
    return (
      <View className="flex-row items-center gap-4">
        <View className="flex-1 gap-1.5">
          <Text variant="caption" numberOfLines={1}>
            {label}
          </Text>
          <ProgressBar label={label} progress={fraction} />
        </View>
        <ToolbarChip label="Cancel" onPress={() => analysis.cancel()} />
      </View>
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-end gap-1.5">
        {isReviewing && <SuggestionChips editor={editor} />}
        {!isReviewing && (track === 'chords' || hasFrettedNotes) && (
          <ToolbarChip
            label={TRACK_TEXTS[track].analyzeLabel}
            icon={Sparkles}
            variant="accent"
            className="mr-auto shrink"
            onPress={() => analyzeTrack(track)}
          />
        )}
        {analysis.onsetTimesMs && (
          <ToolbarChip
            label="Snap"
            icon={Magnet}
            isSelected={isSnapEnabled}
            onPress={actions.toggleSnap}
          />
        )}
        {!isReviewing && <DeleteChip editor={editor} />}
      </View>
      <InlineError message={failure?.track === track ? failure.message : null} />
    </View>
  );
}
