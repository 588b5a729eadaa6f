import { lazyPart } from '../../ui/lazy';
import { loadPlacesCode } from './screens';

export { getListReady } from './get-ready';
export { PlacesSync } from './places-sync';
/** Shown under Home's search bar while it holds text. */
export { Suggestions as PlaceSuggestions } from './suggestions';
export { SERVICE_ICONS, useTerms } from './terms';

export const OnMyWay = lazyPart(async () => (await loadPlacesCode()).OnMyWay);
