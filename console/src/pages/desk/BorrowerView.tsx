import { formatName } from '@library/domain/formats';
import type { Borrower } from '@library/domain/schemas/desk';
import type { Reservation } from '@library/domain/schemas/reservation';
import type { ReactElement } from 'react';
import { Badge } from '../../components/kit/Badge';
import { Button } from '../../components/kit/Button';
import { Notice } from '../../components/kit/States';
import { Table } from '../../components/kit/Table';
import { useDates } from '../../hooks/useDates';
import { spellDate } from './dates';

function ReservationState({ reservation }: { reservation: Reservation }): ReactElement {
  const { moment } = useDates();
  const { readyUntil, inTransit, position } = reservation;
  if (readyUntil) return <Badge tone="good">Ready until {moment(readyUntil)}</Badge>;
  return <Badge>{inTransit ? 'On its way' : `Waiting, position ${position}`}</Badge>;
}

export function BorrowerView({ borrower, onFinish }: { borrower: Borrower; onFinish: () => void }): ReactElement {
  const { name, memberNo, status, loans, reservations } = borrower;
  return (
    <section aria-label={name} className="flex flex-col gap-4">
      <div className="flex flex-wrap items-center gap-x-3 gap-y-2">
        <h2 aria-live="polite" className="min-w-0 text-lg font-semibold wrap-break-word">
          {name}
        </h2>
        <span className="flex-1 text-ink-soft">Member {memberNo}</span>
        <Button onClick={onFinish}>Finish (Esc)</Button>
      </div>
      {status === 'suspended' && <Notice>This membership is suspended, so it cannot borrow.</Notice>}
      {reservations.length > 0 && (
        <Table
          label="Reservations"
          rows={reservations}
          empty={null}
          columns={[
            { header: 'Reserved', cell: ({ title }) => title.title },
            { header: 'Pickup', cell: ({ pickupLibraryName }) => pickupLibraryName ?? 'In the app' },
            { header: 'State', right: true, cell: (reservation) => <ReservationState reservation={reservation} /> },
          ]}
        />
      )}
      <Table
        label="Loans"
        rows={loans}
        empty="Nothing on loan."
        columns={[
          { header: 'On loan', cell: ({ title }) => title.title },
          { header: 'Format', cell: ({ title }) => formatName(title.format, title.medium) },
          { header: 'From', cell: ({ libraryName }) => libraryName ?? 'E-library' },
          {
            header: 'Due',
            right: true,
            cell: ({ dueDate, state }) => (
              <>
                {state === 'overdue' && <Badge tone="bad">Overdue</Badge>} {spellDate(dueDate)}
              </>
            ),
          },
        ]}
      />
    </section>
  );
}
