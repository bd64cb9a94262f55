import { findActiveMarkIndex } from '@riffcue/music';
import type { StoreApi } from 'zustand/vanilla';

import { type ClockAnchor, computeArrivalTimestampMs, computePositionMs } from './clock-anchor';

/** The measured mean delay from a timer, through a React render, to its pixels. */
const RENDER_LATENCY_MS = 32;
/** A running clock that is corrected by less than this keeps its active mark. */
const HYSTERESIS_MS = 50;

interface ActiveMarkTracker {
  getIndex: () => number;
  subscribe: (onChange: () => void) => () => void;
}

/** Tracks the last mark at or before the clock with one timer per mark and no work per frame. */
export function createActiveMarkTracker(
  anchorStore: StoreApi<ClockAnchor>,
  marks: readonly { atMs: number }[],
): ActiveMarkTracker {
  function findIndex(offsetMs = 0): number {
    const positionMs = computePositionMs(anchorStore.getState(), Date.now() + RENDER_LATENCY_MS);
    return findActiveMarkIndex(marks, positionMs + offsetMs);
  }
  let index = findIndex();

  function subscribe(onChange: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateIndex(): void {
      const anchor = anchorStore.getState();
      const latestIndex = findIndex(anchor.rate > 0 ? HYSTERESIS_MS : 0);
      index = Math.max(findIndex(), Math.min(index, latestIndex));
      const arrivalMs = computeArrivalTimestampMs(anchor, marks[index + 1]?.atMs ?? Infinity);
      clearTimeout(timer);
      if (Number.isFinite(arrivalMs)) {
        timer = setTimeout(updateIndex, Math.max(1, arrivalMs - RENDER_LATENCY_MS - Date.now()));
      }
      onChange();
    }

    updateIndex();
    const unsubscribe = anchorStore.subscribe(updateIndex);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return { getIndex: () => index, subscribe };
}
