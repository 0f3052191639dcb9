import type { List } from '@library/domain/schemas/common';
import { useAnswer } from './useAnswer';
import { useStaff } from './useStaff';

export interface Choice {
  value: string;
  label: string;
}

interface LibraryChoices {
  loaded: boolean;
  all: Choice[];
  /** Those that the signed-in person works at. */
  own: Choice[];
  nameOf: (id: string | null) => string;
}

export function useLibraryChoices(): LibraryChoices {
  const { role, libraryIds } = useStaff();
  const { data } = useAnswer<List<{ id: string; name: string }>>('/libraries', undefined, { staleTime: 60_000 });
  const all = data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return {
    loaded: data !== undefined,
    all,
    own: all.filter(({ value }) => role === 'admin' || libraryIds.includes(value)),
    nameOf: (id) => all.find(({ value }) => value === id)?.label ?? '',
  };
}
