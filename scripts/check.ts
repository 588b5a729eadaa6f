import { run, runSteps } from './run';

await runSteps([
  ['Formatting', () => run('prettier --check --cache --log-level warn .')],
  ['Types: packages and server', () => run('tsc -p .')],
  ['Types: phone', () => run('tsc -p apps/phone')],
  ['Types: back office', () => run('tsc -p apps/office')],
  ['Lint', () => run('eslint .', { env: { NODE_OPTIONS: '--max-old-space-size=6144' } })],
  ['Import boundaries', () => run('depcruise apps packages')],
]);
