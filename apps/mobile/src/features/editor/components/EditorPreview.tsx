import type { Instrument } from '@riffcue/contracts';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Chip,
  ChipGroup,
  type ChipOption,
  Icon,
  IconButton,
  PressableScale,
  Text,
} from '@/components/ui';
import { ChordOverlay, PlaybackTime, usePlaybackState, VideoSurface } from '@/features/playback';
import { formatClockTime } from '@/lib/format';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

import type { Editor } from '../hooks/useEditor';
import type { EditorTrack } from '../store/editor-store';

const HALF_SPEED = 0.5;
const TRACK_OPTIONS: ChipOption<EditorTrack>[] = [
  { value: 'chords', label: 'Chords' },
  { value: 'tab', label: 'Tab' },
];

export interface PreviewOptions {
  instrument: Instrument;
  tuning: string;
  /** The poster and the size of a published video. */
  media?: ComponentProps<typeof VideoSurface>['media'];
}

interface EditorPreviewProps extends PreviewOptions {
  editor: Editor;
  backdropFrame: ComponentProps<typeof VideoSurface>['backdropFrame'];
  /** Controls for the bottom right corner. */
  children: ReactNode;
}

export function PreviewButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <IconButton
      iconSize={15}
      hitSlop={{ top: 7, bottom: 7, left: 3, right: 3 }}
      className="h-[30px] w-[38px] shrink rounded-full border-white/15 bg-background/80"
      {...props}
    />
  );
}

/** The video as viewers will see it, with the transport controls and the track switch. */
export function EditorPreview({
  editor: { store, actions, playback, tab },
  instrument,
  tuning,
  media,
  backdropFrame,
  children,
}: EditorPreviewProps): ReactElement {
  const marks = useStore(store, (state) => state.marks);
  const track = useStore(store, (state) => state.track);
  const overlayScale = useIsCompactLayout() ? 0.8 : 1;
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const isHalfSpeed = usePlaybackState(playback, (state) => state.playbackRate === HALF_SPEED);

  return (
    <VideoSurface
      playback={playback}
      media={media}
      backdropFrame={backdropFrame}
      className="mx-4 min-h-[124px] flex-1 rounded-tile border border-border"
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={playback.togglePlay}
      />
      <View
        pointerEvents="none"
        className="absolute left-2 top-2"
        style={{ transformOrigin: 'top left', transform: [{ scale: overlayScale }] }}
      >
        <ChordOverlay
          playback={playback}
          chordMarks={marks}
          instrument={instrument}
          tuning={tuning}
          size="compact"
        />
      </View>
      {tab.events.length > 0 && (
        <ChipGroup
          label="Track"
          variant="overlay"
          size="small"
          className="absolute right-2 top-2 gap-0 rounded-full bg-card"
          options={TRACK_OPTIONS}
          value={track}
          onChange={actions.selectTrack}
        />
      )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-2 bottom-2 flex-row items-center gap-1"
      >
        <PreviewButton
          icon={SkipBack}
          label="Go to start"
          onPress={() => {
            playback.seekTo(0);
            actions.resetToPlayhead();
          }}
        />
        <PressableScale
          aria-label={isPlaying ? 'Pause' : 'Play'}
          hitSlop={7}
          className="min-h-[30px] flex-row items-center gap-1 rounded-full border border-white/15 bg-background/80 px-2.5"
          onPress={playback.togglePlay}
        >
          <Icon icon={isPlaying ? Pause : Play} size={13} isFilled />
          <PlaybackTime playback={playback} hasTenths variant="micro" className="text-[12px]" />
          <Text
            variant="micro"
            className="text-[12px]"
          >{`/ ${formatClockTime(playback.durationMs)}`}</Text>
        </PressableScale>
        <Chip
          label="½×"
          aria-label="Half speed"
          variant="outline"
          size="small"
          className="mr-auto bg-background/80"
          isSelected={isHalfSpeed}
          onPress={() => playback.setPlaybackRate(isHalfSpeed ? 1 : HALF_SPEED)}
        />
        {children}
      </View>
    </VideoSurface>
  );
}
