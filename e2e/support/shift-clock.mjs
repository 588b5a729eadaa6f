// Preloaded into a server under test, so that a journey can skip hours. The product has no such switch.
import { readFileSync } from 'node:fs';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) {
  const realNow = Date.now;
  const read = () => Number(readFileSync(process.env.CLOCK_SHIFT_FILE, 'utf8'));
  let shiftMs = read();
  Date.now = () => realNow() + shiftMs;
  process.on('SIGUSR2', () => {
    shiftMs = read();
    console.log(`clock shifted by ${shiftMs} ms`);
  });
}
