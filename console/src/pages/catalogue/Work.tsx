import type { CatalogueRecord, CatalogueRow } from '@library/domain/schemas/catalogue';
import type { Page } from '@library/domain/schemas/common';
import { keepPreviousData } from '@tanstack/react-query';
import { Merge, Split } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { postJson } from '../../api/http';
import { Button } from '../../components/kit/Button';
import { SearchFilter } from '../../components/kit/Filters';
import { Confirm, Dialog } from '../../components/kit/Overlays';
import { Section } from '../../components/kit/Page';
import { Answered, Empty } from '../../components/kit/States';
import { useAction } from '../../hooks/useAction';
import { useAnswer } from '../../hooks/useAnswer';
import { editionLine, fullTitle } from './wording';

function TitleList({ rows, onPick }: { rows: CatalogueRow[]; onPick: (row: CatalogueRow) => void }): ReactElement {
  return (
    <ul className="-mx-2 max-h-80 overflow-y-auto empty:hidden">
      {rows.map((row) => (
        <li key={row.id}>
          <button
            type="button"
            onClick={() => onPick(row)}
            className="w-full rounded-lg p-2 text-left -outline-offset-2 hover:bg-parchment"
          >
            <span className="block font-medium wrap-break-word">{fullTitle(row)}</span>
            <span className="block text-xs text-ink-soft">{editionLine(row)}</span>
          </button>
        </li>
      ))}
    </ul>
  );
}

function JoinDialog({ title, onClose }: { title: CatalogueRecord; onClose: () => void }): ReactElement {
  const [q, setQ] = useState(title.title.slice(0, 200));
  const [chosen, setChosen] = useState<CatalogueRow>();
  const found = useAnswer<Page<CatalogueRow>>('/staff/titles', { q }, { placeholderData: keepPreviousData });
  return (
    <Dialog title="Join another work" onClose={onClose}>
      <div className="flex">
        <SearchFilter
          list={{ filters: { q }, setFilter: (_, text) => setQ(text) }}
          name="q"
          label="Find the other title"
        />
      </div>
      <Answered query={found}>
        {({ items }) => {
          const others = items.filter(({ workId }) => workId !== title.workId);
          return others.length ? (
            <TitleList rows={others} onPick={setChosen} />
          ) : (
            <Empty>No other work matches. Try other words.</Empty>
          );
        }}
      </Answered>
      {chosen && (
        <Confirm
          title="Show these as one work?"
          confirmLabel="Join"
          done="Works joined"
          onConfirm={() => postJson(`/staff/titles/${title.id}/join`, { titleId: chosen.id }).then(onClose)}
          onClose={() => setChosen(undefined)}
        >
          Members will get one search result for “{fullTitle(title)}” and “{fullTitle(chosen)}”, with all their
          editions.
        </Confirm>
      )}
    </Dialog>
  );
}

/** The titles that members see as one search result with this one. */
export function Work({ title, onOpen }: { title: CatalogueRecord; onOpen: (id: string) => void }): ReactElement {
  const [joining, setJoining] = useState(false);
  const split = useAction(() => postJson(`/staff/titles/${title.id}/split`), 'This title is now a work of its own');
  const grouped = title.grouped.length > 0;
  return (
    <Section
      title="Other formats and editions"
      about={
        grouped
          ? 'Members get one search result for this title and these.'
          : 'None. This title is a search result of its own.'
      }
    >
      <TitleList rows={title.grouped} onPick={({ id }) => onOpen(id)} />
      <div className="flex flex-wrap gap-2">
        <Button icon={Merge} onClick={() => setJoining(true)}>
          Join another work
        </Button>
        {grouped && (
          <Button icon={Split} busy={split.isPending} onClick={() => split.mutate()}>
            Split this title off
          </Button>
        )}
      </div>
      {joining && <JoinDialog title={title} onClose={() => setJoining(false)} />}
    </Section>
  );
}
