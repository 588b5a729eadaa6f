import { expect, test } from 'vitest';
import { withFrenchSpacing } from './language';

test('French punctuation cannot be left alone on a line, at any depth', () => {
  expect(
    withFrenchSpacing({ close: { question: 'Fermer « {{name}} » ?' }, time: '06:00' }),
  ).toEqual({
    close: { question: 'Fermer «\u00a0{{name}}\u00a0»\u00a0?' },
    time: '06:00',
  });
});
