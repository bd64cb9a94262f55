import { startTransition, useCallback, useEffect, useRef, useState } from 'react';

/**
 * Like `useState`, but an update renders in time slices and yields to urgent updates. With delayMs
 * it also starts later, unless another update replaces it.
 */
export function useTransitionState<Value>(
  initialValue: Value | (() => Value),
): [Value, (value: Value, delayMs?: number) => void] {
  const [value, setValue] = useState(initialValue);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const scheduleUpdate = useCallback((nextValue: Value, delayMs = 0) => {
    const applyUpdate = (): void => startTransition(() => setValue(nextValue));
    clearTimeout(timer.current);
    if (delayMs > 0) timer.current = setTimeout(applyUpdate, delayMs);
    else applyUpdate();
  }, []);
  return [value, scheduleUpdate];
}
