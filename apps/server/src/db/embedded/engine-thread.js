// Starts the thread from source, for tests. The built package has a bundle under this name.
import { register } from 'tsx/esm/api';

register();
await import('./engine-worker.ts');
