import { compactIsbn, hasIsbnLength } from '@library/domain/isbn';
import { prefilledYear } from '@library/domain/requests';
import type { IsbnMatch } from '@library/domain/schemas/request';
import { useQuery } from '@tanstack/react-query';
import type { FormikProps } from 'formik';
import { useEffect, useRef } from 'react';
import { failureCode } from '../api/http';
import { lookUpIsbn } from '../api/requests';
import type { RequestValues } from './useRequestForm';

const PREFILLED = ['title', 'author', 'publisher', 'year'] as const;

function textOf(match: IsbnMatch | undefined, name: (typeof PREFILLED)[number]): string {
  if (!match) return '';
  return name === 'year' ? prefilledYear(match.year) : match[name];
}

/**
 * Fills the form from the catalogue once its ISBN is whole, and takes that back when the ISBN changes. What the member
 * typed is never replaced.
 */
export function useIsbnPrefill({ values, setValues }: FormikProps<RequestValues>): { hint: string; match?: IsbnMatch } {
  const isbn = compactIsbn(values.isbn);
  const lookup = useQuery({ queryKey: ['isbn', isbn], queryFn: () => lookUpIsbn(isbn), enabled: hasIsbnLength(isbn) });
  const match = lookup.data;
  const applied = useRef<IsbnMatch>(undefined);

  useEffect(() => {
    const before = applied.current;
    if (match === before) return;
    applied.current = match;
    void setValues((current) => {
      const ours = PREFILLED.filter((name) => !current[name].trim() || current[name] === textOf(before, name));
      return { ...current, ...Object.fromEntries(ours.map((name) => [name, textOf(match, name)])) };
    });
  }, [match, setValues]);

  if (match) return { match, hint: 'Found in the catalogue' };
  if (lookup.isFetching) return { hint: 'Looking it up…' };
  if (!lookup.error) return { hint: 'If we know it, we fill in the rest' };
  const reason = failureCode(lookup.error) === 'not_found' ? 'Not in the catalogue' : 'It could not be looked up';
  return { hint: `${reason}. Please fill in the details.` };
}
