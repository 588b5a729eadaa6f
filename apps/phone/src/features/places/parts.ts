import type { ComponentType } from 'react';

/** Mounted at the root; keeps the phone's copy of the places current. */
export const PlacesSync: ComponentType = () => null;

/** Shown under Home's search bar while it holds text. Choosing one opens it. */
export const PlaceSuggestions: ComponentType<{ query: string }> = () => null;
