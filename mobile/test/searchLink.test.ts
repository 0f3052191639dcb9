import { NO_FILTERS, readSearchLink, writeSearchLink } from '../src/hooks/searchLink';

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
