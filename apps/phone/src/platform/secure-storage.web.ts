// A browser has no keychain; the page's own origin is the boundary.
export { smallStorage as secureStorage } from './small-storage';
