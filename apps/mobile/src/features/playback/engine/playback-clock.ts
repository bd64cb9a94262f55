import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ClockAnchor,
  computeArrivalTimestampMs,
  computePositionMs,
  createStoppedAnchor,
} from './clock-anchor';

const FAST_POLL_INTERVAL_MS = 16;
const SLOW_POLL_INTERVAL_MS = 100;
/** A count, not a duration, so that a blocked JS thread is not mistaken for a stalled player. */
const FAST_POLL_COUNT = 30;
/** The audio pipeline's latency settles within these delays after a start or a rate change. */
const VERIFICATION_DELAYS_MS = [40, 60, 100, 150];
/** A starting player can advance by one audio buffer and wait, so this much is not extrapolated. */
const START_CONFIRMATION_MS = 25;
/**
 * Frames are displayed while the position waits, so the clock crosses that interval in steps, one
 * for each poll, and may lead the position.
 */
const START_STEP_MS = 9;
const MAX_START_LEAD_MS = 24;
const DRIFT_TOLERANCE_MS = 6;
/** A reported position further than this from the clock is a discontinuity, not drift. */
const DISCONTINUITY_THRESHOLD_MS = 400;

interface PlaybackClockOptions {
  /** Blocks on the main thread on Android, so steady playback does not call it. */
  readPlayerPositionMs: () => number;
  onAdvance: () => void;
  /** Called repeatedly while a started clock finds the player's position unchanged. */
  onStall: () => void;
  onEnd: () => void;
}

interface PlaybackClock {
  anchorStore: StoreApi<ClockAnchor>;
  getPositionMs: () => number;
  isRunning: () => boolean;
  /** Freezes the clock at positionMs, by default the current position. */
  stop: (positionMs?: number) => void;
  /** Runs the clock up to endMs, starting when the player's position is seen to advance. */
  start: (rate: number, endMs: number) => void;
  /** Corrects drift from the position in a periodic time event. */
  reportPosition: (positionMs: number) => void;
}

/**
 * Extrapolates a player's position between its sparse time events. No platform reports the instant
 * at which playback resumes after a start, seek or stall, so the clock polls until it does.
 */
export function createPlaybackClock(options: PlaybackClockOptions): PlaybackClock {
  const { readPlayerPositionMs, onAdvance, onStall, onEnd } = options;
  const anchorStore = createStore(() => createStoppedAnchor(0));
  let run = { rate: 1, endMs: 0 };
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  const getPositionMs = (): number => computePositionMs(anchorStore.getState(), Date.now());
  const isRunning = (): boolean => anchorStore.getState().rate > 0;
  const hasDrifted = (positionMs: number): boolean =>
    Math.abs(positionMs - getPositionMs()) > DRIFT_TOLERANCE_MS * run.rate;

  function anchorAt(positionMs: number): void {
    const previousMs = getPositionMs();
    const anchor: ClockAnchor = {
      positionMs,
      timestampMs: Date.now(),
      rate: run.rate,
      // A clock that is slightly ahead waits for the player instead of stepping back.
      minimumMs: previousMs - positionMs < DISCONTINUITY_THRESHOLD_MS ? previousMs : 0,
      // endMs is exclusive: a mark at the end of a loop range never becomes active.
      maximumMs: run.endMs - 1,
    };
    clearTimeout(endTimer);
    const remainingMs = computeArrivalTimestampMs(anchor, anchor.maximumMs) - anchor.timestampMs;
    endTimer = setTimeout(onEnd, Math.max(0, remainingMs));
    anchorStore.setState(anchor);
  }

  function correctDrift(): void {
    const positionMs = readPlayerPositionMs();
    if (hasDrifted(positionMs)) anchorAt(positionMs);
  }

  function scheduleVerification(delayIndex: number): void {
    const delayMs = VERIFICATION_DELAYS_MS[delayIndex];
    if (delayMs === undefined) return;
    pollTimer = setTimeout(() => {
      correctDrift();
      scheduleVerification(delayIndex + 1);
    }, delayMs);
  }

  function pollUntilAdvancing(previousMs: number, pollCount: number, startMs: number): void {
    const positionMs = readPlayerPositionMs();
    const isStalled = pollCount >= FAST_POLL_COUNT;
    const stepMs = positionMs - previousMs;
    // Until a seek or a native loop takes effect, the player still reports the old position.
    const isNearClock = Math.abs(positionMs - getPositionMs()) < DISCONTINUITY_THRESHOLD_MS;
    const isAdvancing = stepMs > 0 && stepMs < DISCONTINUITY_THRESHOLD_MS;
    const isStarting =
      positionMs > startMs && positionMs - startMs < START_CONFIRMATION_MS * run.rate;
    if (isAdvancing && !isStarting && (isNearClock || isStalled)) {
      anchorAt(positionMs);
      scheduleVerification(0);
      onAdvance();
      return;
    }
    pollTimer = setTimeout(
      () => pollUntilAdvancing(positionMs, pollCount + 1, startMs),
      isStalled ? SLOW_POLL_INTERVAL_MS : FAST_POLL_INTERVAL_MS,
    );
    if (isStarting && stepMs >= 0) {
      const steppedMs = getPositionMs() + START_STEP_MS * run.rate;
      const limitMs = positionMs + MAX_START_LEAD_MS * run.rate;
      anchorStore.setState(createStoppedAnchor(Math.min(steppedMs, limitMs)));
    }
    if (isStalled) onStall();
  }

  return {
    anchorStore,
    getPositionMs,
    isRunning,
    stop(positionMs = getPositionMs()) {
      clearTimeout(pollTimer);
      clearTimeout(endTimer);
      anchorStore.setState(createStoppedAnchor(positionMs));
    },
    start(rate, endMs) {
      run = { rate, endMs };
      clearTimeout(pollTimer);
      if (isRunning()) {
        anchorAt(readPlayerPositionMs());
        scheduleVerification(0);
      } else {
        pollUntilAdvancing(Infinity, 0, getPositionMs());
      }
    },
    reportPosition(positionMs) {
      // The event may have waited in the JS queue, so a fresh reading confirms the drift.
      if (isRunning() && hasDrifted(positionMs)) correctDrift();
    },
  };
}
