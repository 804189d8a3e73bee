import fc from 'fast-check';
import joinLogPages from '../../src/utils/joinLogPages.js';
import { forAll } from '../support/property.js';

const PAGE_SIZE = 5;

/** The newest rows of a log whose ids count up from 1. */
function newest(count, total) {
  const length = Math.min(count, total);
  const logs = Array.from({ length }, (_, index) => ({ id: total - index }));
  return { logs, nextCursor: length < total ? logs.at(-1).id : null };
}

test('however many logins arrive, the rows have no gap and no repeat', () => {
  forAll(
    fc.nat(40),
    fc.integer({ min: 2, max: 6 }),
    fc.nat(12),
    (total, pages, arrived) => {
      const earlier = newest(pages * PAGE_SIZE, total);
      const joined = joinLogPages(newest(PAGE_SIZE, total + arrived), earlier);
      const kept =
        arrived < PAGE_SIZE ? earlier.logs.length + arrived : PAGE_SIZE;
      expect(joined).toEqual(newest(kept, total + arrived));
    },
  );
});
