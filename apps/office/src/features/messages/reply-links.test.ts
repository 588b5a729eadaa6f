import { expect, test } from 'vitest';
import { replyLinks } from './reply-links';

const sender = { id: '', phone: '+22890112345', displayName: null };

test.each([
  ['a@example.org', null, ['mailto:a@example.org?subject=Re%3A%20Prix%20%26%20cc%3Dx']],
  ['a@example.org?bcc=b@example.org', null, []],
  ['javascript:alert(1)', null, []],
  ['+229 97 12 34 56', sender, ['https://wa.me/2290197123456']],
  ['90 11 23 45', null, ['https://wa.me/2290190112345', 'https://wa.me/22890112345']],
  ['90 11 23 45', sender, ['https://wa.me/22890112345']],
  [null, sender, ['https://wa.me/22890112345']],
])('a reply to %j', (replyTo, sender, links) => {
  const found = replyLinks({ replyTo, sender, subject: 'Prix & cc=x' });
  expect(found.map(({ href }) => href)).toEqual(links);
});
