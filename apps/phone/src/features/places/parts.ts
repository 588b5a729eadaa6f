import type { ComponentType } from 'react';

export { PlacesSync } from './places-sync';

/** Shown under Home's search bar while it holds text. Choosing one opens it. */
export const PlaceSuggestions: ComponentType<{ query: string }> = () => null;
