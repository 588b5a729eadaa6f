import type { ComponentType } from 'react';

/** Mounted at the root; applies live trip and booking events to the cache. */
export const CarpoolLive: ComponentType = () => null;
