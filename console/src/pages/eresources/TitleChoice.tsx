import { formatName } from '@library/domain/formats';
import type { CatalogueRow } from '@library/domain/schemas/catalogue';
import type { Page } from '@library/domain/schemas/common';
import type { MediaUpload } from '@library/domain/schemas/eresource';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SelectField } from '../../components/kit/Fields';
import { SearchFilter } from '../../components/kit/Filters';
import { Notice } from '../../components/kit/States';
import { useAnswer } from '../../hooks/useAnswer';

const described = ({ title, author, format, medium, year }: CatalogueRow): string =>
  [title, author, formatName(format, medium), year].filter(Boolean).join(' · ');

/** Searches the catalogue for the form's `titleId`. */
export function TitleChoice({ upload, onSearch }: { upload: MediaUpload; onSearch: () => void }): ReactElement {
  const { match, fields, format } = upload;
  const [q, setQ] = useState(match?.title ?? fields.title.slice(0, 200));
  const found = useAnswer<Page<CatalogueRow>>('/staff/titles', { q }, { placeholderData: keepPreviousData });
  const others = (found.data?.items ?? []).filter(({ id }) => id !== match?.id);
  const choices = [
    ...(match ? [{ value: match.id, label: `${match.title} · ${formatName(format)} without a file` }] : []),
    ...others.map((title) => ({ value: title.id, label: described(title) })),
  ];
  const search = (_name: string, text: string): void => {
    setQ(text);
    onSearch();
  };
  return (
    <>
      <div className="flex" onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}>
        <SearchFilter list={{ filters: { q }, setFilter: search }} name="q" label="Search the catalogue" />
      </div>
      {found.error && <Notice>{found.error.message}</Notice>}
      <SelectField
        name="titleId"
        label="Catalogue title"
        required
        blank={choices.length ? 'Choose a title' : 'No matches'}
        choices={choices}
        hint={`A title in another format gains an ${formatName(format).toLowerCase()} edition, shown with it in search.`}
      />
    </>
  );
}
