import { MAX_LIVE_DURATION_MS } from '@riffcue/contracts';
import { type ReactElement, useEffect, useState } from 'react';

import { Text } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { formatClockTime } from '@/lib/format';

const COUNTDOWN_MS = 5 * 60_000;

/** Counts up, and counts down during the last minutes before the time limit. */
export function ElapsedTime({ startTimeMs }: { startTimeMs: number }): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  const elapsedMs = nowMs - startTimeMs;
  const remainingMs = MAX_LIVE_DURATION_MS - elapsedMs;
  const isCountingDown = remainingMs <= COUNTDOWN_MS;

  return (
    <Text
      role="timer"
      variant="label"
      className={cn(isCountingDown && 'text-primary')}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {isCountingDown ? `${formatClockTime(remainingMs)} left` : formatClockTime(elapsedMs)}
    </Text>
  );
}
