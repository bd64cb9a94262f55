import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useReducer } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconButton, Screen, ScreenHeader } from '@/components/ui';
import type { EditorAnalysis } from '@/features/analysis';
import type { TimelineMarks } from '@/features/drafts';
import { clamp } from '@/lib/clamp';
import { cn } from '@/lib/class-names';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';
import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

import { ChordControls } from './ChordControls';
import { EditorPreview, PreviewButton, type PreviewOptions } from './EditorPreview';
import { EditorToolbar } from './EditorToolbar';
import { TabControls } from './TabControls';
import { Timeline } from './Timeline';
import type { TimelineMedia } from './TimelineBackground';
import { type EditorOptions, useEditor } from '../hooks/useEditor';
import { selectTimeline } from '../store/editor-store';

const MIN_PIXELS_PER_MS = 0.01;
const DEFAULT_PIXELS_PER_MS = 0.04;
const MAX_PIXELS_PER_MS = 0.32;

interface TimelineEditorProps extends EditorOptions, PreviewOptions, TimelineMedia {
  analysis: EditorAnalysis;
  stepIndicator?: ReactNode;
  submitLabel: string;
  onSubmit: (timeline: TimelineMarks) => void;
  onBack: () => void;
}

function applyZoom(pixelsPerMs: number, factor: number): number {
  return clamp(pixelsPerMs * factor, MIN_PIXELS_PER_MS, MAX_PIXELS_PER_MS);
}

/** The full-screen editor of a post's chord marks and tab sync points. */
export function TimelineEditor({
  instrument,
  tuning,
  media,
  filmstripFrames,
  waveformPeaks,
  analysis,
  stepIndicator,
  submitLabel,
  onSubmit,
  onBack,
  ...options
}: TimelineEditorProps): ReactElement {
  const editor = useEditor({ ...options, instrument }, analysis.onsetTimesMs ?? null);
  const { store } = editor;
  const track = useStore(store, (state) => state.track);
  const canUndo = useStore(store.temporal, (history) => history.pastStates.length > 0);
  const canRedo = useStore(store.temporal, (history) => history.futureStates.length > 0);
  const [pixelsPerMs, zoomBy] = useReducer(applyZoom, DEFAULT_PIXELS_PER_MS);
  const isCompact = useIsCompactLayout();
  // On the smallest screens, the submit button replaces the title so that the keypad fits.
  const isSubmitInHeader = useIsNarrowLayout() && isCompact;
  const title = track === 'chords' ? 'Add chords' : 'Time the tab';
  const submitButton = (
    <Button
      label={submitLabel}
      size={isCompact ? 'medium' : 'large'}
      className={isSubmitInHeader ? 'px-5' : 'mx-4'}
      onPress={() => onSubmit(selectTimeline(store.getState()))}
    />
  );

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader title={isSubmitInHeader ? undefined : title} onBack={onBack}>
        <IconButton
          icon={Undo2}
          label="Undo"
          disabled={!canUndo}
          onPress={() => store.temporal.getState().undo()}
        />
        <IconButton
          icon={Redo2}
          label="Redo"
          disabled={!canRedo}
          onPress={() => store.temporal.getState().redo()}
        />
        {isSubmitInHeader && submitButton}
      </ScreenHeader>
      {!isSubmitInHeader && stepIndicator}
      <View className={cn('flex-1', !isSubmitInHeader && (isCompact ? 'pb-2' : 'pb-4'))}>
        <EditorPreview
          editor={editor}
          instrument={instrument}
          tuning={tuning}
          media={media}
          backdropFrame={filmstripFrames?.[0]}
        >
          <PreviewButton
            icon={ZoomOut}
            label="Zoom out"
            disabled={pixelsPerMs <= MIN_PIXELS_PER_MS}
            onPress={() => zoomBy(0.5)}
          />
          <PreviewButton
            icon={ZoomIn}
            label="Zoom in"
            disabled={pixelsPerMs >= MAX_PIXELS_PER_MS}
            onPress={() => zoomBy(2)}
          />
        </EditorPreview>
        <View className={isCompact ? 'mt-2' : 'mt-3.5'}>
          <Timeline
            editor={editor}
            pixelsPerMs={pixelsPerMs}
            filmstripFrames={filmstripFrames}
            waveformPeaks={analysis.waveformPeaks ?? waveformPeaks}
            onZoom={zoomBy}
          />
        </View>
        <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0 }}>
          <View className={cn('px-4', isCompact ? 'gap-1.5 py-2' : 'gap-2.5 py-3')}>
            <EditorToolbar editor={editor} analysis={analysis} />
            {track === 'chords' ? (
              <ChordControls editor={editor} />
            ) : (
              <TabControls editor={editor} />
            )}
          </View>
        </ScrollView>
        {!isSubmitInHeader && submitButton}
      </View>
    </Screen>
  );
}
