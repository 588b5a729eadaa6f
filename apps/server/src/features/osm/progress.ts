export type Say = (line: string) => void;

const EVERY_MS = 2000;

/** Announces a step, then how far it has come, in whole lines that also read well in a log. */
export function progressOf(say: Say, label: string): (done: number) => void {
  let saidAtMs = performance.now();
  say(`${label}…`);
  return (done) => {
    if (performance.now() - saidAtMs < EVERY_MS) return;
    saidAtMs = performance.now();
    say(`${label}… ${Math.floor(done * 100)}%`);
  };
}
