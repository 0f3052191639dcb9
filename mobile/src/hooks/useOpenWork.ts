import type { SearchItem } from '@library/domain/schemas/search';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Filters } from '../api/catalogue';

type Wanted = Partial<Pick<Filters, 'format' | 'library'>>;

/** The title that a work opens at: a format that was asked for, then what can be had soonest. */
export function titleToOpen({ formats }: SearchItem, { format: asked = [], library = [] }: Wanted = {}): string {
  const merit = ({ format, held, available }: SearchItem['formats'][number]): number => {
    const wanted = asked.length ? asked.includes(format) : library.length > 0 && format === 'print';
    return (
      8 * Number(wanted) + 4 * Number(held) + 2 * Number(available) + Number(format === (held ? 'ebook' : 'print'))
    );
  };
  return formats.reduce((best, next) => (merit(next) > merit(best) ? next : best)).titleId;
}

export function useOpenWork(): (work: SearchItem, wanted?: Wanted) => void {
  const navigation = useNavigation();
  return useCallback(
    (work, wanted) => navigation.dispatch(StackActions.push('Title', { id: titleToOpen(work, wanted) })),
    [navigation],
  );
}
