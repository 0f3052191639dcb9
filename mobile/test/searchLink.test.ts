import { NO_FILTERS, readSearchLink, writeSearchLink } from '../src/hooks/searchLink';
import { titleToOpen } from '../src/hooks/useOpenWork';

test('a search survives its link', () => {
  const request = {
    ...NO_FILTERS,
    q: 'c++ & "you"',
    sort: 'title',
    available: true,
    format: ['print', 'ebook'],
    category: ['Mind, body'],
  };
  expect(readSearchLink(writeSearchLink(request))).toEqual(request);
});

test('defaults stay out of the link, and unknown values out of the search', () => {
  expect(writeSearchLink(readSearchLink({ format: 'scroll', sort: 'height', available: 'no' }))).toEqual({});
});

test('a work opens at its e-book only if that is held', () => {
  const work = (held) => ({
    formats: ['ebook', 'print'].map((format) => ({ titleId: format, format, held, available: held })),
  });
  expect([titleToOpen(work(true)), titleToOpen(work(false))]).toEqual(['ebook', 'print']);
});
