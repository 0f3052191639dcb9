import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Panel } from '../../components/kit/Page';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';

const STEPS = [
  { to: '/region', action: 'Name the region', rest: 'and check its time zone and consent notice.' },
  { to: '/libraries', action: 'Add the libraries', rest: 'one by one, or import them from a spreadsheet.' },
  {
    to: '/imports',
    action: 'Import the catalogue and the members',
    rest: 'once the libraries and their codes are in.',
  },
  { to: '/staff', action: 'Add the librarians', rest: 'and choose where each one works.' },
];

/** Shown until the region has a library. */
export function FirstSteps(): ReactNode {
  const { all, loaded } = useLibraryChoices();
  if (!loaded || all.length > 0) return null;
  return (
    <Panel title="Set up your region">
      <ol className="flex list-decimal flex-col gap-2 pl-5">
        {STEPS.map(({ to, action, rest }) => (
          <li key={to}>
            <Link to={to} className="link">
              {action}
            </Link>{' '}
            {rest}
          </li>
        ))}
      </ol>
    </Panel>
  );
}
