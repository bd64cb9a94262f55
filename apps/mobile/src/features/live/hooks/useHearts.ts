import { type HeartBatch, MAX_HEART_BATCH_COUNT } from '@riffcue/contracts';
import { useEffect, useReducer, useRef } from 'react';

import { getSocket } from '@/api';

import { sendLiveEvent } from '../api/send-live-event';

const BATCH_INTERVAL_MS = 500;
const MAX_DRAWN_HEART_COUNT = 24;
const MAX_DRAWN_PER_BATCH = 4;

export interface DrawnHeart {
  id: number;
  delayMs: number;
}

/** Spreads a batch over the interval in which it was tapped. */
function appendHearts(hearts: DrawnHeart[], count: number): DrawnHeart[] {
  const firstId = (hearts[hearts.length - 1]?.id ?? 0) + 1;
  const length = Math.min(count, MAX_DRAWN_PER_BATCH);
  const added = Array.from({ length }, (_, index) => ({
    id: firstId + index,
    delayMs: (index * BATCH_INTERVAL_MS) / length,
  }));
  return [...hearts, ...added].slice(-MAX_DRAWN_HEART_COUNT);
}

/** Draws the user's own hearts at once, and sends them in batches. */
export function useHearts(sessionId: string): { hearts: DrawnHeart[]; sendHeart(): void } {
  const [hearts, drawHearts] = useReducer(appendHearts, []);
  const unsentCountRef = useRef(0);

  useEffect(() => {
    function handleHearts(batch: HeartBatch): void {
      if (batch.sessionId === sessionId) drawHearts(batch.count);
    }
    getSocket().on('hearts', handleHearts);
    return () => void getSocket().off('hearts', handleHearts);
  }, [sessionId]);

  function sendBatch(): void {
    const count = Math.min(unsentCountRef.current, MAX_HEART_BATCH_COUNT);
    unsentCountRef.current = 0;
    // A heart belongs to its moment, so one that fails is not retried or reported.
    sendLiveEvent('hearts:send', { sessionId, count }).catch(() => undefined);
  }

  return {
    hearts,
    sendHeart() {
      drawHearts(1);
      unsentCountRef.current += 1;
      if (unsentCountRef.current === 1) setTimeout(sendBatch, BATCH_INTERVAL_MS);
    },
  };
}
