import { startTransition, useCallback, useState } from 'react';

/** Like `useState`, but an update renders in time slices and yields to urgent updates. */
export function useTransitionState<Value>(
  initialValue: Value | (() => Value),
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initialValue);
  return [value, useCallback((nextValue) => startTransition(() => setValue(nextValue)), [])];
}
