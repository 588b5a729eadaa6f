import type { ImportProblem, ImportProblemCode } from '@carpool/contract/imports/schemas';

const MOST_QUOTED = 80;

/** Thrown for a cell, a row or a whole file; whoever catches it knows where. */
export class Problem extends Error {
  readonly detail: ImportProblem;

  constructor(code: ImportProblemCode, where: Omit<ImportProblem, 'code'> = {}) {
    // A bad file can raise hundreds of thousands of these, and none needs a stack.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(code);
    Error.stackTraceLimit = stackTraceLimit;
    this.detail = { code, ...where, value: where.value?.slice(0, MOST_QUOTED) };
  }
}

/** The problem that was thrown. Anything else is a fault of ours, and goes on its way. */
export function problemIn(error: unknown): ImportProblem {
  if (error instanceof Problem) return error.detail;
  throw error;
}
