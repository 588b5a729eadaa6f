#!/usr/bin/env node
import { program } from './cli/program';
import { OperatorError } from './platform/operator-error';

process.setSourceMapsEnabled(true);
try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a missing file or a port in use, says all there is to say.
  const plain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(plain ? `carpool: ${error.message}` : error);
  process.exitCode = 1;
}
