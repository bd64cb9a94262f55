import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useModalStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as a modal while isOpen, and returns whether a later one covers it. */
export function useIsModalCovered(isOpen: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return;
    useModalStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useModalStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isOpen]);
  return useModalStack(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
}

export function useHasOpenModal(): boolean {
  return useModalStack(({ ids }) => ids.length > 0);
}
