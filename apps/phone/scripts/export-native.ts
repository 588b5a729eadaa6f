// Bundles the app for Android and iOS, which catches imports that only the web accepts.
import { join } from 'node:path';
import { run } from '../../../scripts/run';

// Hermes's compiler has no build for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

void run(`expo export --platform android --platform ios ${bytecode} --output-dir .expo/native`, {
  cwd: join(__dirname, '..'),
});
