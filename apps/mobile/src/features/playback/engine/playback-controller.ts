import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { clamp } from '@/lib/clamp';

import { createPlaybackClock } from './playback-clock';
import {
  INITIAL_PLAYBACK_STATE,
  type LoopRange,
  type PlaybackController,
  type PlaybackSettings,
  type PlaybackState,
} from './playback-types';

const TIME_EVENT_INTERVAL_SECONDS = 0.5;
const SCRUB_SEEK_INTERVAL_MS = 80;
/** A file's duration differs from durationMs by up to a few frames. */
const DURATION_TOLERANCE_MS = 150;
/** Frames and audio already queued still play after a seek, so a loop range restarts this early. */
const OUTPUT_LATENCY_MS = 50;
/** After a seek closer to the end, a player loops before the clock sees its position advance. */
const MIN_LOOP_REMAINDER_MS = 80;

/** Holds the position and the requested state, which outlive any one attached player. */
export function createPlaybackController(initialSettings: PlaybackSettings): PlaybackController {
  const stateStore = createStore(() => INITIAL_PLAYBACK_STATE);
  const { getState, setState } = stateStore;
  let settings = initialSettings;
  let player: VideoPlayer | null = null;
  let subscriptions: { remove: () => void }[] = [];
  let isPlayerStarted = false;
  let scrubTimer: ReturnType<typeof setTimeout> | undefined;
  let frameLagMs = 0;

  const toPositionMs = (currentTime = 0): number =>
    currentTime * 1000 - settings.startMs - frameLagMs;
  const clock = createPlaybackClock({
    readPlayerPositionMs: () => toPositionMs(player?.currentTime),
    onAdvance: () => setState({ isBuffering: false }),
    onStall() {
      // The system refused or interrupted playback: autoplay policy, a call, unplugged headphones.
      const isInterrupted = player?.status === 'readyToPlay' && !player.playing;
      if (isInterrupted) pause();
      else setState({ isBuffering: true });
    },
    onEnd: handleRangeEnd,
  });

  function getRange(): LoopRange {
    return getState().loopRange ?? { startMs: 0, endMs: settings.durationMs };
  }

  function needsCountIn(): boolean {
    return settings.hasCountIn && getState().isPlaying && getState().loopRange !== null;
  }

  /** The player's own loop has the shortest gap, but can only repeat the whole file. */
  function canLoopNatively({ duration }: VideoPlayer): boolean {
    const isWholeFile =
      settings.startMs === 0 && duration * 1000 - settings.durationMs < DURATION_TOLERANCE_MS;
    return settings.isLoopEnabled && isWholeFile && getState().loopRange === null;
  }

  function setPlayerRate(targetPlayer: VideoPlayer, playbackRate: number): void {
    targetPlayer.playbackRate = playbackRate;
    if (Platform.OS !== 'web' || clock.getPositionMs() === 0) return;
    // Until a seek, Chromium paces frames by an average duration that includes the previous rate.
    clock.stop();
    commitSeek();
  }

  /** Merges changes into the state, then starts or halts the player and the clock to match it. */
  function applyState(changes: Partial<PlaybackState> = {}): void {
    setState(changes);
    if (!player) return;
    const { isPlaying, isScrubbing, isCountingIn, hasError, playbackRate, loopRange } = getState();
    const shouldRun =
      isPlaying && !isScrubbing && !isCountingIn && !hasError && !settings.isSuspended;
    player.loop = canLoopNatively(player);
    // Assigning playbackRate starts a paused player on iOS. Phones store it as a 32-bit float.
    const isRateChanged = Math.fround(player.playbackRate) !== Math.fround(playbackRate);
    if (shouldRun && isRateChanged) setPlayerRate(player, playbackRate);
    if (shouldRun !== isPlayerStarted) {
      isPlayerStarted = shouldRun;
      player.timeUpdateEventInterval = shouldRun ? TIME_EVENT_INTERVAL_SECONDS : 0;
      if (shouldRun) player.play();
      else player.pause();
    }
    if (shouldRun) {
      if (!clock.isRunning()) frameLagMs = 0;
      const leadMs = loopRange ? OUTPUT_LATENCY_MS * playbackRate + Math.max(0, frameLagMs) : 0;
      clock.start(playbackRate, getRange().endMs - leadMs);
    } else {
      clock.stop();
      setState({ isBuffering: false });
    }
  }

  function seekPlayerToClock(): void {
    clearTimeout(scrubTimer);
    scrubTimer = undefined;
    if (player) player.currentTime = (settings.startMs + clock.getPositionMs()) / 1000;
  }

  function moveClock(requestedMs: number): void {
    const positionMs = clamp(requestedMs, 0, settings.durationMs);
    const { startMs, endMs } = getRange();
    if (positionMs < startMs || positionMs >= endMs) setState({ loopRange: null });
    setState({ hasEnded: false });
    clock.stop(positionMs);
  }

  function commitSeek(): void {
    const isLooping = player !== null && canLoopNatively(player) && getState().isPlaying;
    const remainingMs = settings.durationMs - clock.getPositionMs();
    if (isLooping && remainingMs < MIN_LOOP_REMAINDER_MS) clock.stop(0);
    seekPlayerToClock();
  }

  function seekTo(positionMs: number, isCountingIn = false): void {
    moveClock(positionMs);
    commitSeek();
    applyState({ isCountingIn });
  }

  function restartRange(): void {
    seekTo(getRange().startMs, needsCountIn());
  }

  function handleRangeEnd(): void {
    if (player && canLoopNatively(player)) {
      clock.stop(0);
      applyState();
    } else if (settings.isLoopEnabled || getState().loopRange) {
      restartRange();
      // A player that reached the end of its file has paused itself.
      if (isPlayerStarted) player?.play();
    } else {
      clock.stop(settings.durationMs);
      applyState({ isPlaying: false, hasEnded: true });
    }
  }

  function isAtRangeEnd(): boolean {
    return getRange().endMs - clock.getPositionMs() < DURATION_TOLERANCE_MS;
  }

  /** A player that loops by seeking can do so just before the clock reaches the end. */
  function stopClockWithPlayer(stoppedPlayer: VideoPlayer): void {
    const hasLooped =
      clock.isRunning() &&
      isAtRangeEnd() &&
      stoppedPlayer.loop &&
      stoppedPlayer.currentTime * 1000 < DURATION_TOLERANCE_MS;
    clock.stop(hasLooped ? 0 : undefined);
  }

  function play(): void {
    if (getState().isPlaying) return;
    setState({ isPlaying: true });
    if (isAtRangeEnd()) restartRange();
    else applyState({ isCountingIn: needsCountIn() });
  }

  function pause(): void {
    applyState({ isPlaying: false, isCountingIn: false });
  }

  function attachPlayer(attachedPlayer: VideoPlayer): void {
    player = attachedPlayer;
    subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) => {
        clock.reportPosition(toPositionMs(currentTime));
      }),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'loading') stopClockWithPlayer(attachedPlayer);
        applyState({ hasError: status === 'error' });
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        if (!isPlaying) stopClockWithPlayer(attachedPlayer);
        // iOS restarts a looping player at the end of its file, even just after a pause.
        else if (!isPlayerStarted) attachedPlayer.pause();
        applyState();
      }),
      player.addListener('playToEnd', () => {
        if (isPlayerStarted && isAtRangeEnd()) handleRangeEnd();
      }),
    ];
    if (settings.startMs + clock.getPositionMs() > 0) seekPlayerToClock();
    applyState({ hasError: player.status === 'error' });
  }

  function detachPlayer(): void {
    if (!player) return;
    subscriptions.forEach((subscription) => subscription.remove());
    player.timeUpdateEventInterval = 0;
    player.pause();
    player = null;
    isPlayerStarted = false;
    clock.stop();
    setState({ isBuffering: false, hasError: false });
  }

  return {
    stateStore,
    anchorStore: clock.anchorStore,
    getPositionMs: clock.getPositionMs,
    attachPlayer,
    detachPlayer,
    setFrameLag(lagMs) {
      if (!clock.isRunning() || lagMs === frameLagMs) return;
      frameLagMs = lagMs;
      applyState();
    },
    play,
    pause,
    togglePlay: () => (getState().isPlaying ? pause() : play()),
    seekTo: (positionMs) => seekTo(positionMs),
    scrubTo(positionMs) {
      moveClock(positionMs);
      if (!getState().isScrubbing) applyState({ isScrubbing: true, isCountingIn: false });
      scrubTimer ??= setTimeout(seekPlayerToClock, SCRUB_SEEK_INTERVAL_MS);
    },
    endScrub() {
      if (!getState().isScrubbing) return;
      commitSeek();
      applyState({ isScrubbing: false });
    },
    setPlaybackRate: (playbackRate) => applyState({ playbackRate }),
    setLoopRange(loopRange) {
      setState({ loopRange });
      if (loopRange) restartRange();
      else applyState({ isCountingIn: false });
    },
    finishCountIn: () => applyState({ isCountingIn: false }),
    updateSettings(nextSettings) {
      const offsetMs = settings.startMs - nextSettings.startMs;
      const positionMs = clock.getPositionMs() + offsetMs;
      settings = nextSettings;
      if (positionMs < 0 || positionMs > settings.durationMs) return seekTo(0);
      if (offsetMs !== 0) clock.stop(positionMs);
      applyState({ isCountingIn: getState().isCountingIn && settings.hasCountIn });
    },
  };
}
