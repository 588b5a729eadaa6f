import fc from 'fast-check';
import { expect, test } from 'vitest';
import { defuse, undefuse } from './formulas';

test('defused text starts no formula under any separator, and comes back as it was', () => {
  const unit = fc.constantFrom('=', '+', '-', '@', "'", '"', ',', ';', '\t', '\n', ' ', 'a');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      for (const cell of defuse(text).split(/[,;\t\n]/)) expect(cell).not.toMatch(/^["\s]*[=+\-@]/);
      expect(undefuse(defuse(text))).toBe(text);
    }),
    { numRuns: 1000 },
  );
});
