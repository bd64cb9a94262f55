import { useIsFocused } from '@react-navigation/native';
import type { Post } from '@riffcue/contracts';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Playback, usePlaybackState } from '@/features/playback';
import { useBackHandler } from '@/lib/useBackHandler';

import { useLoopGrid } from '../../hooks/useLoopGrid';
import { usePracticeChords } from '../../hooks/usePracticeChords';
import { createDefaultLoopRange } from '../../model/loop-grid';
import { ChordChangeNote } from '../ChordChangeNote';
import { KeyCapoSheet } from './KeyCapoSheet';
import { LoopControls } from './LoopControls';
import { PanelNotation } from './PanelNotation';
import { PanelSurface } from './PanelSurface';
import { SpeedControls } from './SpeedControls';
import { TransportBar } from './TransportBar';
import { WaveformScrubber } from './WaveformScrubber';

const MIN_BOTTOM_INSET_PX = 8;

/** A paused player lets the screen sleep, but a learner's hands are on the instrument. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface PracticePanelProps {
  post: Post;
  playback: Playback;
  onClose: () => void;
}

/** The chord and tab panel with the practice tools. It stands below the video, not over it. */
export const PracticePanel = memo(function PracticePanel({
  post,
  playback,
  onClose,
}: PracticePanelProps): ReactElement {
  const isFocused = useIsFocused();
  const bottomInset = Math.max(MIN_BOTTOM_INSET_PX, useSafeAreaInsets().bottom);
  const chords = usePracticeChords(post);
  const grid = useLoopGrid(post);
  const loopRange = usePlaybackState(playback, (state) => state.loopRange);
  const [openTool, setOpenTool] = useState<'speed' | 'key' | null>(null);
  useBackHandler(isFocused, onClose);

  function toggleLoopRange(): void {
    setOpenTool(null);
    playback.setLoopRange(
      loopRange ? null : createDefaultLoopRange(grid, playback.getPositionMs()),
    );
  }

  return (
    <PanelSurface onClose={onClose}>
      {isFocused && <KeepAwake />}
      <ChordChangeNote chords={chords} className="absolute -top-8 left-4" />
      <PanelNotation post={post} playback={playback} chords={chords} />
      <View className="px-4 pt-2.5" style={{ paddingBottom: bottomInset }}>
        <WaveformScrubber peaks={post.waveformPeaks} playback={playback} grid={grid} />
        {openTool === 'speed' ? (
          <SpeedControls postId={post.id} />
        ) : (
          loopRange && (
            <LoopControls grid={grid} loopRange={loopRange} onChange={playback.setLoopRange} />
          )
        )}
        <TransportBar
          playback={playback}
          chords={chords}
          canMirror={post.instrument !== 'piano' || chords.setup.instrument !== 'piano'}
          isSpeedOpen={openTool === 'speed'}
          onToggleSpeed={() => setOpenTool(openTool === 'speed' ? null : 'speed')}
          onToggleLoopRange={toggleLoopRange}
          onOpenKey={() => setOpenTool('key')}
        />
      </View>
      <KeyCapoSheet
        post={post}
        chords={chords}
        isOpen={openTool === 'key'}
        onClose={() => setOpenTool(null)}
      />
    </PanelSurface>
  );
});
