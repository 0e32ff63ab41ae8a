import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The open modals, from the bottom up. */
const useLayers = create<{ stack: string[] }>(() => ({ stack: [] }));

export function useHasLayers(): boolean {
  return useLayers(({ stack }) => stack.length > 0);
}

/** Joins the stack while mounted, and says whether this modal is on top. */
export function useIsTopLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ stack }) => ({ stack: [...stack, id] }));
    return (): void => useLayers.setState(({ stack }) => ({ stack: stack.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ stack }) => stack.at(-1) === id);
}
