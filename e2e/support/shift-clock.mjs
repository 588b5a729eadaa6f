// Preloaded into a server under test, so that a journey can skip hours. The product has no such switch.
import { readFileSync } from 'node:fs';
import { ServerResponse } from 'node:http';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) {
  const realNow = Date.now;
  const read = () => Number(readFileSync(process.env.CLOCK_SHIFT_FILE, 'utf8'));
  let shiftMs = read();
  Date.now = () => realNow() + shiftMs;
  // Phones read the server's clock from this header, which Node would write from the real one.
  const { writeHead } = ServerResponse.prototype;
  ServerResponse.prototype.writeHead = function (...args) {
    this.setHeader('date', new Date(Date.now()).toUTCString());
    return writeHead.apply(this, args);
  };
  process.on('SIGUSR2', () => {
    shiftMs = read();
    console.log(`clock shifted by ${shiftMs} ms`);
  });
}
