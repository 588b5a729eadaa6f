import { useId, useLayoutEffect } from 'react';
import type { StoreApi, UseBoundStore } from 'zustand';

/** Lists the caller among the layers while it is mounted, and says whether it came last. */
export function useTopmost(useLayers: UseBoundStore<StoreApi<{ ids: string[] }>>): boolean {
  const id = useId();
  const { setState } = useLayers;
  useLayoutEffect(() => {
    setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [setState, id]);
  return useLayers(({ ids }) => ids.at(-1) === id);
}
