import { figure } from '@library/domain/counts';
import type { WaitingWork } from '@library/domain/schemas/desk';
import {
  ArchiveRestore,
  BookCheck,
  BookUp,
  ChevronRight,
  ClockAlert,
  MessageSquarePlus,
  ScanBarcode,
  type LucideIcon,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { LinkButton } from '../../components/kit/Button';
import { Page } from '../../components/kit/Page';
import { Answered, Notice } from '../../components/kit/States';
import { useAnswer } from '../../hooks/useAnswer';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useIsAdmin, useStaff } from '../../hooks/useStaff';
import { FirstSteps } from './FirstSteps';

interface Figure {
  count: keyof WaitingWork;
  label: string;
  about: string;
  icon: LucideIcon;
  to: string;
}

const FIGURES: Figure[] = [
  {
    count: 'toFetch',
    label: 'To fetch',
    about: 'Reservations that a copy on the shelf could fill',
    icon: BookUp,
    to: '/desk/to-fetch',
  },
  {
    count: 'ready',
    label: 'Ready for pickup',
    about: 'Set aside, waiting for their members',
    icon: BookCheck,
    to: '/desk/ready',
  },
  {
    count: 'toClear',
    label: 'To clear',
    about: 'Set aside, but lapsed or cancelled',
    icon: ArchiveRestore,
    to: '/desk/to-clear',
  },
  {
    count: 'undecidedRequests',
    label: 'Purchase requests',
    about: 'Waiting for a decision',
    icon: MessageSquarePlus,
    to: '/requests',
  },
  {
    count: 'overdue',
    label: 'Overdue loans',
    about: 'Past their due date and not yet back',
    icon: ClockAlert,
    to: '/desk/overdue',
  },
];

function FigureCard({
  figure: { label, about, icon: Icon, to },
  count,
}: {
  figure: Figure;
  count: number;
}): ReactElement {
  return (
    <Link
      to={to}
      className={`surface flex flex-col gap-1 border-l-4 p-5 transition-shadow hover:shadow-md ${count ? 'border-l-waiting' : ''}`}
    >
      <span className="flex items-center gap-2 font-medium">
        <Icon aria-hidden size={18} className="text-accent" />
        {label}
        <ChevronRight aria-hidden size={16} className="ml-auto text-ink-soft" />
      </span>
      <span className={`pt-2 text-4xl font-bold tabular-nums ${count ? '' : 'text-ink-soft'}`}>{figure(count)}</span>
      <span className="text-ink-soft">{about}</span>
    </Link>
  );
}

export default function DashboardPage(): ReactElement {
  const isAdmin = useIsAdmin();
  const unassigned = useStaff().libraryIds.length === 0;
  const names = useLibraryChoices().own.map(({ label }) => label);
  const work = useAnswer<WaitingWork>('/staff/waiting-work', undefined, { refetchInterval: 60_000 });
  return (
    <Page
      title="Dashboard"
      about={`Work that is waiting at ${isAdmin ? 'every library' : new Intl.ListFormat('en-GB').format(names) || 'your libraries'}.`}
      actions={
        <LinkButton to="/desk" look="filled" icon={ScanBarcode}>
          Open the desk
        </LinkButton>
      }
    >
      {isAdmin ? (
        <FirstSteps />
      ) : (
        unassigned && <Notice tone="caution">You have no libraries yet. Ask an administrator to add yours.</Notice>
      )}
      <Answered query={work}>
        {(counts) => (
          <div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-3">
            {FIGURES.map((figure) => (
              <FigureCard key={figure.count} figure={figure} count={counts[figure.count]} />
            ))}
          </div>
        )}
      </Answered>
    </Page>
  );
}
