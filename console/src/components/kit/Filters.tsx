import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import type { Choice } from '../../hooks/useLibraryChoices';
import type { ListFilters } from '../../hooks/usePagedList';

const TYPING_PAUSE_MS = 200;

interface FilterProps {
  list: ListFilters;
  name: string;
  label: string;
}

/** The row of filters above a table. */
export function Filters({ children }: { children: ReactNode }): ReactElement {
  return (
    <div role="search" className="flex flex-wrap gap-3">
      {children}
    </div>
  );
}

export function SearchFilter({ list, name, label }: FilterProps): ReactElement {
  const applied = list.filters[name] ?? '';
  // What is being typed; otherwise the box follows the address.
  const [draft, setDraft] = useState<string>();
  if (draft === applied) setDraft(undefined);
  const apply = useEffectEvent((text: string) => list.setFilter(name, text));
  useEffect(() => {
    if (draft === undefined) return;
    const timer = setTimeout(() => apply(draft), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  return (
    <div className="relative max-w-md flex-1 basis-64">
      <Search aria-hidden size={16} className="absolute top-3 left-3 text-ink-soft" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={200}
        value={draft ?? applied}
        onChange={(event) => setDraft(event.target.value)}
        className="control pl-9"
      />
    </div>
  );
}

/** `any` is the wording for no choice, such as "All libraries". Without it one choice always applies. */
export function ChoiceFilter({
  list,
  name,
  label,
  any,
  choices,
}: FilterProps & { any?: string; choices: Choice[] }): ReactElement {
  return (
    <select
      aria-label={label}
      value={list.filters[name] ?? ''}
      onChange={(event) => list.setFilter(name, event.target.value)}
      className="control w-auto max-w-64"
    >
      <Options blank={any} choices={choices} />
    </select>
  );
}

export function DayFilter({ list, name, label }: FilterProps): ReactElement {
  return (
    <label className="flex items-center gap-2 whitespace-nowrap text-ink-soft">
      {label}
      <input
        type="date"
        max="9999-12-31"
        defaultValue={list.filters[name]}
        onChange={(event) => list.setFilter(name, event.target.value)}
        className="control text-ink"
      />
    </label>
  );
}

export function Options({ blank, choices }: { blank?: string; choices: Choice[] }): ReactElement[] {
  return [...(blank ? [{ value: '', label: blank }] : []), ...choices].map(({ value, label }) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}
