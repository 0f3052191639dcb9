import type { Desk } from '@library/domain/schemas/desk';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Navigate, Route, Routes, useNavigate } from 'react-router';
import { LinkButton } from '../../components/kit/Button';
import { Options } from '../../components/kit/Filters';
import { Page, Tabs } from '../../components/kit/Page';
import { Answered, Empty } from '../../components/kit/States';
import { useAnswer } from '../../hooks/useAnswer';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useIsAdmin } from '../../hooks/useStaff';
import { CheckInPanel } from './CheckInPanel';
import { LendPanel } from './LendPanel';
import { OverdueList } from './OverdueList';
import { TaskList } from './TaskList';

const REMEMBERED = 'desk-library';
const TABS = [
  { to: '/desk', label: 'Lend', key: 'F2' },
  { to: '/desk/check-in', label: 'Check in', key: 'F4' },
  { to: '/desk/to-fetch', label: 'To fetch' },
  { to: '/desk/ready', label: 'Ready' },
  { to: '/desk/to-clear', label: 'To clear' },
  { to: '/desk/overdue', label: 'Overdue' },
];

/** Function keys, because a scanner types every other key. */
function useModeKeys(): void {
  const navigate = useNavigate();
  useLayoutEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      const tab = TABS.find(({ key }) => key && key === event.key);
      if (!tab || event.altKey || event.ctrlKey) return;
      event.preventDefault();
      void navigate(tab.to);
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [navigate]);
}

function LibraryDesk({ libraryId }: { libraryId: string }): ReactElement {
  const path = `/staff/desk/${libraryId}`;
  const query = useAnswer<Desk>(path);
  useModeKeys();
  return (
    <>
      <Tabs label="Desk" tabs={TABS} />
      <Answered query={query}>
        {(desk) => (
          <Routes>
            <Route index element={<LendPanel path={path} desk={desk} />} />
            <Route path="check-in" element={<CheckInPanel path={path} />} />
            {(['to-fetch', 'ready', 'to-clear'] as const).map((list) => (
              <Route key={list} path={list} element={<TaskList key={list} path={path} list={list} />} />
            ))}
            <Route path="overdue" element={<OverdueList path={path} />} />
            <Route path="*" element={<Navigate to="/desk" replace />} />
          </Routes>
        )}
      </Answered>
    </>
  );
}

function NoLibrary(): ReactElement {
  if (!useIsAdmin()) return <Empty>You have no libraries yet. Ask an administrator to add yours.</Empty>;
  return (
    <Empty>
      <p>A desk belongs to a library, and the region has none yet.</p>
      <LinkButton to="/libraries">Add a library</LinkButton>
    </Empty>
  );
}

export default function DeskPage(): ReactElement {
  const { own, loaded } = useLibraryChoices();
  const [chosen, setChosen] = useState(() => localStorage.getItem(REMEMBERED));
  // A wrong library would send copies astray, so someone with several is asked once on each computer.
  const libraryId = (own.length === 1 ? own[0] : own.find(({ value }) => value === chosen))?.value;
  if (loaded && own.length === 0)
    return (
      <Page title="Desk">
        <NoLibrary />
      </Page>
    );
  return (
    <Page
      title="Desk"
      about="Works with a barcode scanner and the keyboard alone: F2 lends, F4 checks in."
      actions={
        <select
          aria-label="Library"
          value={libraryId ?? ''}
          onChange={({ target }) => {
            localStorage.setItem(REMEMBERED, target.value);
            setChosen(target.value);
          }}
          className="control w-auto max-w-72"
        >
          <Options blank={libraryId ? undefined : 'Choose a library'} choices={own} />
        </select>
      }
    >
      {libraryId ? (
        <LibraryDesk key={libraryId} libraryId={libraryId} />
      ) : (
        <Empty>Choose the library where you are working.</Empty>
      )}
    </Page>
  );
}
