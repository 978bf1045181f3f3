import fc from 'fast-check';
import { expect, it } from 'vitest';
import { expandShortPath, shortPath } from '../src/short-links.ts';

it('gives back any id from a path of 25 letters and digits', () => {
  fc.assert(
    fc.property(fc.uuid(), (id) => {
      expect(shortPath('post', id)).toMatch(/^\/p\/[0-9A-Za-z]{22}$/);
      expect(expandShortPath(shortPath('post', id))).toBe(`/posts/${id}`);
      expect(expandShortPath(`${shortPath('request', id)}?from=sms`)).toBe(`/requests/${id}`);
    }),
    { seed: 16 },
  );
});

it.each(['/app/inbox', '/p/short', `/p/${'z'.repeat(22)}`, `/p/${'1'.repeat(23)}`, `/x/${'1'.repeat(22)}`])(
  'makes nothing of %s',
  (path) => expect(expandShortPath(path)).toBeNull(),
);
